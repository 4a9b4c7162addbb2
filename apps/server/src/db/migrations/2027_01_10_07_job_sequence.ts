import { type Kysely, sql } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- graphile-worker draws from this 32-bit sequence for every job, and keeps a
    -- value only for a new task name. At its end no job, and so no message, could
    -- be added.
    alter sequence graphile_worker.tasks_id_seq cycle;
  `.execute(db);
}
