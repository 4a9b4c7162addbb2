import { sql } from "kysely";
import { test } from "vitest";

import { createUser } from "../support/accounts.js";
import { startTestServer } from "../support/testServer.js";

const server = await startTestServer();

test("recovers without a restart when a migration adds a column", async () => {
  const user = await createUser(server);
  await user.get("/me").expect(200);

  await sql`alter table users add column nickname text`.execute(server.db);

  await user.get("/me").expect(503);
  await user.get("/me").expect(200);
});
