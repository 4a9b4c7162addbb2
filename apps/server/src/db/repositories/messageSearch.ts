import { type RawBuilder, sql } from "kysely";

import type { Viewer } from "../../auth/access.js";
import { createSignature } from "../../text/signature.js";
import type { Database } from "../database.js";
import {
  isInFolder,
  limitPage,
  matchesFilter,
  type PageRequest,
  selectHeaderColumns,
  type SortedHeader,
} from "./messageHeaders.js";

export interface SearchRequest extends PageRequest {
  /** Folded; every one must match. */
  words: string[];
}

export type SearchHit = SortedHeader & {
  /** The original line of a match, or null if every word is in the header. */
  matchedLine: string | null;
};

/** The messages that may match, newest first, read from the index alone. */
function selectCandidates(
  viewer: Viewer,
  { words, after }: SearchRequest,
): RawBuilder<unknown> {
  const signature = createSignature(words);
  const isAfterCursor = after
    ? sql`(received_at, sequence_number) < (${after.receivedAt}, ${after.sequenceNumber})`
    : sql`true`;
  return sql`select message_id, received_at, sequence_number from search_texts
    where mailbox_id = ${viewer.mailboxId} and ${isAfterCursor} and signature & ${signature} = ${signature}
    order by received_at desc, sequence_number desc`;
}

export async function selectSearchHits(
  db: Database,
  viewer: Viewer,
  search: SearchRequest,
): Promise<SearchHit[]> {
  const offsets = sql.join(
    search.words.map((word) => sql`strpos(folded_text, ${word})`),
  );
  // Folding keeps line breaks, so a line number holds in the original text too.
  const lineNumber = sql`cardinality(string_to_array(left(folded_text, greatest(${offsets})), chr(10)))`;
  const { rows } = await sql<SearchHit>`
    select ${selectHeaderColumns(viewer)}, candidates.sequence_number,
      split_part(original_text, chr(10), nullif(${lineNumber}, 1)) as matched_line
    from (${selectCandidates(viewer, search)}) as candidates
    join search_texts using (message_id)
    join messages on messages.id = message_id
    where least(${offsets}) > 0 and ${isInFolder(viewer, search.folder)} and ${matchesFilter(viewer, search.filter)}
    order by candidates.received_at desc, candidates.sequence_number desc
    ${limitPage(search)}`.execute(db);
  return rows;
}
