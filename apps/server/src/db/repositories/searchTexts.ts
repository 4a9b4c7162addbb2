import { sql } from "kysely";

import { foldText } from "../../text/folding.js";
import { createSignature } from "../../text/signature.js";
import type { Database } from "../database.js";

const MAX_SEARCHED_CHARACTERS = 500_000;

export interface SearchableText {
  subject: string;
  /** The sender of an incoming message, the recipient of an outgoing one. */
  correspondentName: string;
  /** The body, a forwarder's note, the text of each PDF. */
  texts: string[];
}

/** Sets everything that search finds the message by. */
export async function saveSearchText(
  db: Database,
  messageId: string,
  searchable: SearchableText,
): Promise<void> {
  // Search takes the first line for the header, and gives no excerpt from it.
  const header = `${searchable.subject} ${searchable.correspondentName}`;
  const originalText = [header, ...searchable.texts]
    .join("\n")
    .slice(0, MAX_SEARCHED_CHARACTERS);
  const foldedText = foldText(originalText);
  const signature = createSignature(foldedText.split(/\s+/));
  await sql`
    insert into search_texts (message_id, mailbox_id, received_at, sequence_number, signature, folded_text, original_text)
    select id, mailbox_id, received_at, sequence_number, ${signature}, ${foldedText}, ${originalText}
    from messages where id = ${messageId}
    on conflict (message_id) do update
    set signature = excluded.signature, folded_text = excluded.folded_text, original_text = excluded.original_text`.execute(
    db,
  );
}
