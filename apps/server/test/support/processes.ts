import { inject } from "vitest";

import { startServerProcess } from "../../scripts/serverProcess.js";

/** Starts the server as its own process, on the test server's database. */
export function spawnServer(server, environment = {}) {
  return startServerProcess([inject("serverEntryPath")], {
    ...server.environment,
    ...environment,
  });
}
