import { expect } from "@playwright/test";
import { Client } from "pg";

import { getRunSettings } from "../../support/settings";

/** Drops the database connection of the request that `action` sends for a device. */
export async function failDeviceUpdate(
  deviceId: string,
  action: () => Promise<void>,
): Promise<void> {
  const client = new Client(getRunSettings().databaseUrl);
  await client.connect();
  await client.query("begin");
  await client.query("select from devices where id = $1 for update", [
    deviceId,
  ]);

  async function terminateWaitingConnections(): Promise<number | null> {
    const { rowCount } = await client.query(`
      select pg_terminate_backend(pid) from pg_locks
      where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`);
    return rowCount;
  }

  try {
    await Promise.all([
      action(),
      expect.poll(terminateWaitingConnections).toBeGreaterThan(0),
    ]);
  } finally {
    await client.end();
  }
}
