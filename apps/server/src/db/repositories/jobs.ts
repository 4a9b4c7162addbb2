import { type RawBuilder, sql } from "kysely";

import type { Database } from "../database.js";

export interface JobSpec {
  identifier: string;
  payload: object;
  priority: number;
}

/** A `select`, so it must be a statement's main query: an unread `with` part is skipped. */
export function buildJobInsert(jobs: JobSpec[]): RawBuilder<unknown> {
  // add_jobs would wake the workers even for an empty list.
  if (jobs.length === 0) return sql`select`;
  return sql`select from graphile_worker.add_jobs(array(
    select json_populate_recordset(null::graphile_worker.job_spec, ${JSON.stringify(jobs)})))`;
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
