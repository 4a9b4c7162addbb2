import { type RawBuilder, sql } from "kysely";

import type { Viewer } from "../../auth/access.js";
import type { Database } from "../database.js";
import {
  isInFolder,
  matchesFilter,
  type PageRequest,
  selectHeaderColumns,
  type SortedHeader,
} from "./messageHeaders.js";

const RECENT_MESSAGE_COUNT = 300;

export interface SearchRequest extends PageRequest {
  /** Folded; every one must match. */
  words: string[];
}

export type SearchHit = SortedHeader & {
  /** The original line of a match, or null if every word is in the header. */
  matchedLine: string | null;
};

function isAfterCursor({ after }: SearchRequest): RawBuilder<boolean> {
  if (!after) return sql`true`;
  return sql`(received_at, sequence_number) < (${after.receivedAt}, ${after.sequenceNumber})`;
}

function containsWords(words: string[]): RawBuilder<boolean> {
  const patterns = words.map((word) => `%${word.replace(/[\\%_]/g, "\\$&")}%`);
  return sql`${sql.join(
    patterns.map((pattern) => sql`folded_text like ${pattern}`),
    sql` and `,
  )}`;
}

function selectNewestTexts(
  viewer: Viewer,
  search: SearchRequest,
): RawBuilder<unknown> {
  return sql`select * from search_texts
    where mailbox_id = ${viewer.mailboxId} and ${isAfterCursor(search)}
    order by received_at desc, sequence_number desc`;
}

function scanRecentTexts(
  viewer: Viewer,
  search: SearchRequest,
): RawBuilder<unknown> {
  return sql`select message_id, received_at, sequence_number
    from (${selectNewestTexts(viewer, search)} limit ${sql.lit(RECENT_MESSAGE_COUNT)}) as recent
    where ${containsWords(search.words)}`;
}

/** Empty for a mailbox that scanRecentTexts covers whole. */
function lookUpTrigrams(
  viewer: Viewer,
  search: SearchRequest,
): RawBuilder<unknown> {
  return sql`select message_id, received_at, sequence_number from search_texts
    where exists (${selectNewestTexts(viewer, search)} offset ${sql.lit(RECENT_MESSAGE_COUNT)})
      and mailbox_id::text = ${viewer.mailboxId} and ${containsWords(search.words)} and ${isAfterCursor(search)}
    order by received_at desc, sequence_number desc`;
}

/** Folding keeps line breaks, so a line number holds in the original text too. */
function selectMatchedLine(words: string[]): RawBuilder<string | null> {
  const lastMatchOffset = sql`greatest(${sql.join(words.map((word) => sql`strpos(folded_text, ${word})`))})`;
  const lineNumber = sql`cardinality(string_to_array(left(folded_text, ${lastMatchOffset}), chr(10)))`;
  return sql`(select split_part(original_text, chr(10), nullif(${lineNumber}, 1))
    from search_texts where message_id = page.id)`;
}

async function selectHits(
  db: Database,
  viewer: Viewer,
  search: SearchRequest,
  matches: RawBuilder<unknown>,
): Promise<SearchHit[]> {
  const { rows } = await sql<SearchHit>`
    select page.*, ${selectMatchedLine(search.words)} as matched_line from (
      select ${selectHeaderColumns(viewer)}, matches.sequence_number
      from (${matches}) as matches join messages on messages.id = matches.message_id
      where ${isInFolder(viewer, search.folder)} and ${matchesFilter(viewer, search.filter)}
      order by matches.received_at desc, matches.sequence_number desc
      limit ${sql.lit(search.limit)}
    ) as page order by received_at desc, sequence_number desc`.execute(db);
  return rows;
}

/**
 * A common word fills the page from the newest messages, where the trigram
 * index would read every match. A rare word needs the index.
 */
export async function selectSearchHits(
  db: Database,
  viewer: Viewer,
  search: SearchRequest,
): Promise<SearchHit[]> {
  const recentHits = await selectHits(
    db,
    viewer,
    search,
    scanRecentTexts(viewer, search),
  );
  if (recentHits.length === search.limit) return recentHits;
  const allHits = await selectHits(
    db,
    viewer,
    search,
    lookUpTrigrams(viewer, search),
  );
  return allHits.length > 0 ? allHits : recentHits;
}
