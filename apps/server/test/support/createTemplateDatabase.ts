import { createTemporaryDatabase } from "../../scripts/temporaryDatabase.js";
import { migrateDatabase } from "../../src/db/migrate.js";
import { createPool } from "../../src/db/pool.js";
import { createLogger } from "../../src/logger.js";

/** Migrates one template database, which each test file copies. */
export default async function createTemplateDatabase(project) {
  const template = await createTemporaryDatabase();
  const pool = createPool(template.url, 2, createLogger("silent"));
  await migrateDatabase(pool).finally(() => pool.end());
  project.provide("templateDatabaseName", template.name);
  return template.dropDatabase;
}
