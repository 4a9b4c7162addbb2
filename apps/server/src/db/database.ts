import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type PostgresPoolClient,
} from "kysely";
import type { Pool, PoolClient, QueryResult } from "pg";

import type { DB } from "./generated/schema.js";
import { isConnectionUnusable, throwDatabaseError } from "./pool.js";

/** The database, or a transaction on it. */
export type Database = Kysely<DB>;

const MAX_PREPARED_STATEMENTS = 300;

const statementNames = new Map<string, string>();

function getStatementName(text: string): string | undefined {
  if (
    !statementNames.has(text) &&
    statementNames.size < MAX_PREPARED_STATEMENTS
  ) {
    statementNames.set(text, `statement_${statementNames.size}`);
  }
  return statementNames.get(text);
}

/**
 * Under load V8 allocates the driver's `rows` arrays in old space, where each
 * keeps its rows alive until a full collection. Emptying it frees them early.
 */
function detachRows(result: QueryResult): QueryResult {
  return { ...result, rows: result.rows.splice(0) };
}

/**
 * Kysely sends unnamed statements, which PostgreSQL plans on every call, and
 * planning costs more than running most of our queries. A name keeps the plan.
 */
function createPreparingClient(client: PoolClient): PostgresPoolClient {
  let isUnusable = false;
  const query = (text: string, values: unknown[]): Promise<unknown> =>
    client
      .query({
        text,
        values,
        name: values.length > 0 ? getStatementName(text) : undefined,
      })
      .then(detachRows)
      .catch((error: unknown) => {
        isUnusable ||= isConnectionUnusable(error);
        throwDatabaseError(error);
      });
  // The cast drops the cursor overload, which needs a `cursor` dialect option.
  return {
    query,
    release: () => client.release(isUnusable),
  } as PostgresPoolClient;
}

export function createDatabase(pool: Pool): Database {
  return new Kysely<DB>({
    dialect: new PostgresDialect({
      pool: {
        connect: () =>
          pool.connect().then(createPreparingClient, throwDatabaseError),
        end: () => pool.end(),
      },
    }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
