import type { Pool } from "pg";
import type { Logger } from "pino";

import type { Config } from "./config.js";
import { createDatabase, type Database } from "./db/database.js";
import { createPool } from "./db/pool.js";
import { createLogger } from "./logger.js";

/** The dependencies of every router, job and command. */
export interface Context {
  config: Config;
  logger: Logger;
  pool: Pool;
  db: Database;
  getCurrentTime(): Date;
}

/** Release it with `context.pool.end()`. */
export function createContext(
  config: Config,
  logger: Logger = createLogger(config.logLevel),
): Context {
  const pool = createPool(config.databaseUrl, config.databasePoolSize, logger);
  return {
    config,
    logger,
    pool,
    db: createDatabase(pool),
    getCurrentTime: () => new Date(),
  };
}
