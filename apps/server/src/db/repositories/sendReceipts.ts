import type { Selectable } from "kysely";

import type { Database } from "../database.js";
import type { SendReceipts } from "../generated/schema.js";

export type SendReceipt = Selectable<SendReceipts>;

export function findSendReceipt(
  db: Database,
  messageId: string,
): Promise<SendReceipt | undefined> {
  return db
    .selectFrom("sendReceipts")
    .selectAll()
    .where("messageId", "=", messageId)
    .executeTakeFirst();
}

export async function insertSendReceipt(
  db: Database,
  receipt: SendReceipt,
): Promise<void> {
  await db.insertInto("sendReceipts").values(receipt).execute();
}
