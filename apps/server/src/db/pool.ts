import { DatabaseError, Pool, TypeOverrides, types } from "pg";
import type { Logger } from "pino";

import { ApiError } from "../errors/ApiError.js";

// Also the wait for a free connection. Shorter than the app's 15-second timeout.
const CONNECTION_TIMEOUT_MS = 10_000;

// Connection failure, insufficient resources, operator intervention, and a
// prepared `select *` whose table a migration has changed.
const UNAVAILABLE_STATES = /^(08|53|57|0A000)/;

export function createPool(
  connectionString: string,
  size: number,
  logger: Logger,
): Pool {
  const typeParsers = new TypeOverrides();
  // A birth date has no time zone, so it stays a YYYY-MM-DD string.
  typeParsers.setTypeParser(types.builtins.DATE, (text) => text);

  const pool = new Pool({
    connectionString,
    max: size,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // An open connection keeps its prepared statements.
    idleTimeoutMillis: 0,
    keepAlive: true,
    types: typeParsers,
  });
  // Without both listeners a lost connection would end the process.
  const logError = (error: Error): void =>
    logger.warn({ error }, "Database connection lost");
  pool.on("error", logError);
  pool.on("connect", (client) => client.on("error", logError));
  return pool;
}

export function isConnectionUnusable(error: unknown): boolean {
  return (
    !(error instanceof DatabaseError) ||
    UNAVAILABLE_STATES.test(error.code ?? "")
  );
}

/** Rethrows a driver error; a lost or refused connection becomes a 503. */
export function throwDatabaseError(error: unknown): never {
  if (!isConnectionUnusable(error)) throw error;
  const unavailable = new ApiError(
    "service_unavailable",
    "The database is unavailable.",
  );
  unavailable.cause = error;
  throw unavailable;
}
