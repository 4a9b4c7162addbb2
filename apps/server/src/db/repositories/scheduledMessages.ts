import { sql } from "kysely";

import type { Database } from "../database.js";

export async function insertScheduledMessage(
  db: Database,
  row: { messageId: string; dueAt: Date; message: string },
): Promise<void> {
  await db.insertInto("scheduledMessages").values(row).execute();
}

/** Returns the ids of up to `limit` due messages, and moves their due time to `retryAt`. */
export async function claimDueMessages(
  transaction: Database,
  { now, retryAt, limit }: { now: Date; retryAt: Date; limit: number },
): Promise<string[]> {
  const { rows } = await sql<{ messageId: string }>`
    update scheduled_messages set due_at = ${retryAt}
    where message_id = any(array(
      select message_id from scheduled_messages where due_at <= ${now}
      order by due_at limit ${limit} for update skip locked))
    returning message_id`.execute(transaction);
  return rows.map(({ messageId }) => messageId);
}

/** Returns the message as JSON text, or undefined if it is already delivered. */
export async function deleteScheduledMessage(
  transaction: Database,
  messageId: string,
): Promise<string | undefined> {
  const row = await transaction
    .deleteFrom("scheduledMessages")
    .where("messageId", "=", messageId)
    .returning(sql<string>`message::text`.as("json"))
    .executeTakeFirst();
  return row?.json;
}
