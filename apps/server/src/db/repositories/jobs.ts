import { sql } from "kysely";

import type { Database } from "../database.js";

export async function insertJob(
  db: Database,
  job: { name: string; payload: object; priority: number },
): Promise<void> {
  await sql`select id from graphile_worker.add_job(
    ${job.name}, ${JSON.stringify(job.payload)}, priority => ${job.priority})`.execute(
    db,
  );
}

/**
 * Frees the jobs of a process that died, which graphile-worker does only after
 * four hours. A job that is merely slow runs twice, which is harmless.
 */
export async function unlockStaleJobs(db: Database): Promise<void> {
  await sql`
    select graphile_worker.force_unlock_workers(array(
      select distinct locked_by from graphile_worker.jobs
      where locked_at < now() - interval '3 minutes'))`.execute(db);
}

export async function unlockJobs(
  db: Database,
  workerPoolIds: string[],
): Promise<void> {
  await sql`select graphile_worker.force_unlock_workers(${workerPoolIds})`.execute(
    db,
  );
}
