import { startServerProcess } from "../../scripts/serverProcess.js";

/** Starts src/main.ts as its own process, on the test server's database. */
export function spawnServer(server, environment = {}) {
  return startServerProcess(["--import", "tsx", "src/main.ts"], {
    ...server.environment,
    ...environment,
  });
}
