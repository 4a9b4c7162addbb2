import { randomBytes } from "node:crypto";

import { Client } from "pg";

const SERVER_URL =
  process.env.DATABASE_URL ??
  "postgres://postgres:postgres@localhost:5432/postgres";

interface TemporaryDatabase {
  name: string;
  url: string;
  dropDatabase(): Promise<void>;
}

export function getDatabaseUrl(name: string): string {
  const url = new URL(SERVER_URL);
  url.pathname = name;
  return url.href;
}

/** Runs a statement on the `postgres` database of the server at DATABASE_URL. */
export async function runAdminStatement(statement: string): Promise<void> {
  const client = new Client(getDatabaseUrl("postgres"));
  await client.connect().catch((cause: unknown) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${new URL(SERVER_URL).host}. Start it, or set DATABASE_URL.`,
      { cause },
    );
  });
  await client.query(statement).finally(() => client.end());
}

export async function createTemporaryDatabase(
  templateName = "template0",
): Promise<TemporaryDatabase> {
  const name = `kuvert_test_${randomBytes(6).toString("hex")}`;
  await runAdminStatement(
    `create database ${name} template ${templateName} encoding 'UTF8'`,
  );
  return {
    name,
    url: getDatabaseUrl(name),
    dropDatabase: () => runAdminStatement(`drop database ${name} with (force)`),
  };
}
