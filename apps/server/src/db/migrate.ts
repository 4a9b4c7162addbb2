import { readdir } from "node:fs/promises";
import { join, parse } from "node:path";
import { pathToFileURL } from "node:url";

import { runMigrations } from "graphile-worker";
import { Kysely, type Migration, Migrator, PostgresDialect } from "kysely";
import type { Pool } from "pg";

const MIGRATIONS_DIRECTORY = join(import.meta.dirname, "migrations");
const MIGRATION_LOCK_ID = 4_000_001;

/** Kysely's FileMigrationProvider imports by path, which fails on Windows. */
async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(MIGRATIONS_DIRECTORY)) {
    if (!/\.[jt]s$/.test(fileName)) continue;
    const { href } = pathToFileURL(join(MIGRATIONS_DIRECTORY, fileName));
    migrations[parse(fileName).name] = await import(href);
  }
  return migrations;
}

/** Returns the names of the migrations that it applied. Safe to run concurrently. */
export async function migrateDatabase(pool: Pool): Promise<string[]> {
  const lockClient = await pool.connect();
  try {
    await lockClient.query("select pg_advisory_lock($1)", [MIGRATION_LOCK_ID]);
    await runMigrations({ pgPool: pool });
    const db = new Kysely<unknown>({ dialect: new PostgresDialect({ pool }) });
    const { error, results = [] } = await new Migrator({
      db,
      provider: { getMigrations },
    }).migrateToLatest();
    if (error) throw error;
    return results.map(({ migrationName }) => migrationName);
  } finally {
    // Closing the connection releases the lock.
    lockClient.release(true);
  }
}
