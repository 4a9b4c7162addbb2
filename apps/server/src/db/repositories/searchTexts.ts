import { type RawBuilder, sql } from "kysely";

import { getCorrespondentName } from "../../messages/correspondent.js";
import { foldText } from "../../text/folding.js";
import { createSignature } from "../../text/signature.js";
import type { Database } from "../database.js";
import type { MessageDirection } from "../generated/schema.js";

const MAX_SEARCHED_CHARACTERS = 500_000;

/** What search finds a message by, apart from its attachments. */
export interface SearchableMessage {
  id: string;
  direction: MessageDirection;
  senderName: string;
  recipientName: string;
  fullSubject: string;
  body: string;
  forwardNote?: string | null;
}

/** `table` holds the message's row. A draft gets no search text. */
export function buildSearchTextUpsert(
  table: string,
  message: SearchableMessage,
  attachmentTexts: string[] = [],
): RawBuilder<unknown> {
  // Search takes the first line for the header, and gives no excerpt from it.
  const header = `${message.fullSubject} ${getCorrespondentName(message)}`;
  const originalText = [
    header,
    message.body,
    message.forwardNote ?? "",
    ...attachmentTexts,
  ]
    .join("\n")
    .slice(0, MAX_SEARCHED_CHARACTERS);
  const foldedText = foldText(originalText);
  const signature = createSignature(foldedText.split(/\s+/));
  return sql`
    insert into search_texts (message_id, mailbox_id, received_at, sequence_number, signature, folded_text, original_text)
    select id, mailbox_id, received_at, sequence_number, ${signature}, ${foldedText}, ${originalText}
    from ${sql.table(table)} where id = ${message.id} and not is_draft
    on conflict (message_id) do update
    set signature = excluded.signature, folded_text = excluded.folded_text, original_text = excluded.original_text`;
}

export async function saveSearchText(
  db: Database,
  message: SearchableMessage,
  attachmentTexts: string[],
): Promise<void> {
  await buildSearchTextUpsert("messages", message, attachmentTexts).execute(db);
}
