import { type Selectable, sql } from "kysely";

import type { Database } from "../database.js";
import type { DeliveryReceipts } from "../generated/schema.js";

export type DeliveryReceiptRow = Selectable<DeliveryReceipts>;

/**
 * Returns the stored receipt for this authority and UUID. The insert waits for
 * a concurrent delivery of the same UUID to commit or roll back.
 */
export async function insertOrGetReceipt(
  transaction: Database,
  receipt: DeliveryReceiptRow,
): Promise<DeliveryReceiptRow> {
  const { numInsertedOrUpdatedRows } = await transaction
    .insertInto("deliveryReceipts")
    .values(receipt)
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  if (numInsertedOrUpdatedRows) return receipt;
  return transaction
    .selectFrom("deliveryReceipts")
    .selectAll()
    .where("authorityId", "=", receipt.authorityId)
    .where("messageUuid", "=", receipt.messageUuid)
    .executeTakeFirstOrThrow();
}

/** The thread of the latest of `messageIds` that this mailbox sent to this authority. */
export async function findAnsweredThreadId(
  db: Database,
  query: { mailboxId: string; authorityId: string; messageIds: string[] },
): Promise<string | undefined> {
  if (query.messageIds.length === 0) return undefined;
  const receipt = await db
    .selectFrom("sendReceipts")
    .select("threadId")
    .where(sql<boolean>`message_id = any(${query.messageIds})`)
    .where("mailboxId", "=", query.mailboxId)
    .where("authorityId", "=", query.authorityId)
    .orderBy("sentAt", "desc")
    .executeTakeFirst();
  return receipt?.threadId;
}
