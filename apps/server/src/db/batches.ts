import type { Database } from "./database.js";

const BATCH_SIZE = 500;

/** Repeats `processBatch`, one transaction each, until it handles fewer than `limit` rows. */
export async function runInBatches(
  db: Database,
  processBatch: (transaction: Database, limit: number) => Promise<number>,
): Promise<void> {
  let rowCount: number;
  do {
    rowCount = await db
      .transaction()
      .execute((transaction) => processBatch(transaction, BATCH_SIZE));
  } while (rowCount === BATCH_SIZE);
}
