import type { Database } from "../database.js";

/** Null until the PDF has been read. */
export async function findExtractedText(
  db: Database,
  contentId: string,
): Promise<string | null> {
  const row = await db
    .selectFrom("contents")
    .select("extractedText")
    .where("id", "=", contentId)
    .executeTakeFirst();
  return row?.extractedText ?? null;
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
