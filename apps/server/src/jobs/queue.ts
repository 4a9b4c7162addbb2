import { sql } from "kysely";

import type { Database } from "../db/database.js";

/** A job runs at least once, so each must be idempotent. */
export interface JobPayloads {
  extractText: { messageId: string };
  notifyRecipients: { messageId: string };
}

/** Pass the transaction that makes the job necessary, so that both commit together. */
export async function enqueueJob<Name extends keyof JobPayloads>(
  db: Database,
  name: Name,
  payload: JobPayloads[Name],
): Promise<void> {
  await sql`select graphile_worker.add_job(${name}, ${JSON.stringify(payload)})`.execute(
    db,
  );
}
