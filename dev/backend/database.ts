import { Client, escapeIdentifier } from "pg";

const CONNECTION_TIMEOUT_MS = 5000;

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

async function connectToMaintenanceDatabase(
  databaseUrl: string,
): Promise<Client> {
  const client = new Client({
    connectionString: replaceDatabaseName(databaseUrl, "postgres"),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return client;
  } catch (error) {
    const { username, host } = new URL(databaseUrl);
    const reason = error instanceof Error ? error.message : "";
    throw new Error(
      `Cannot connect to PostgreSQL at ${host} as user "${username}": ${reason || "connection refused"}.\n` +
        "Start PostgreSQL, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/kuvert_dev.",
    );
  }
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const client = await connectToMaintenanceDatabase(databaseUrl);
  try {
    const { rowCount } = await client.query(
      "select from pg_database where datname = $1",
      [name],
    );
    if (rowCount === 0) {
      await client.query(`create database ${escapeIdentifier(name)}`);
    }
  } finally {
    await client.end();
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  const client = await connectToMaintenanceDatabase(databaseUrl);
  try {
    await client.query(`drop database if exists ${name} with (force)`);
  } finally {
    await client.end();
  }
}
