import type { Database } from "../database.js";
import type { BodyFormat } from "../generated/schema.js";
import {
  buildVisibleAttachmentsQuery,
  type MessageAttachmentRow,
} from "./attachments.js";
import type { SearchableMessage } from "./searchTexts.js";

export interface AttachmentWithText extends MessageAttachmentRow {
  /** Null until the PDF has been read. */
  extractedText: string | null;
}

export function findMessageText(
  db: Database,
  messageId: string,
): Promise<(SearchableMessage & { bodyFormat: BodyFormat }) | undefined> {
  return db
    .selectFrom("messages")
    .innerJoin("messageDetails", "messageId", "id")
    .select([
      "id",
      "direction",
      "senderName",
      "recipientName",
      "fullSubject",
      "body",
      "bodyFormat",
      "forwardNote",
    ])
    .where("id", "=", messageId)
    .executeTakeFirst();
}

export function selectAttachmentsWithText(
  db: Database,
  messageId: string,
): Promise<AttachmentWithText[]> {
  return buildVisibleAttachmentsQuery(db, messageId)
    .innerJoin("contents", "contents.id", "contentId")
    .select("extractedText")
    .execute();
}

export async function saveExtractedText(
  db: Database,
  contentId: string,
  extractedText: string,
): Promise<void> {
  await db
    .updateTable("contents")
    .set({ extractedText })
    .where("id", "=", contentId)
    .execute();
}

export async function saveExtractedBody(
  db: Database,
  messageId: string,
  body: string,
): Promise<void> {
  await db
    .updateTable("messageDetails")
    .set({ body, bodyPending: false })
    .where("messageId", "=", messageId)
    .execute();
}
