// Builds and runs a copy of the server outside the checkout, as an operator
// would: without dev/ and without development packages.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { cp, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { basename, join } from "node:path";

import { TEST_ENVIRONMENT } from "../test/support/environment.js";
import { startServerProcess } from "./serverProcess.js";
import { createTemporaryDatabase } from "./temporaryDatabase.js";

const EXCLUDED_DIRECTORIES = ["node_modules", "dist", "test", "bench"];
const SERVED_PATHS = [
  "/health",
  "/ready",
  "/service-info",
  "/portal",
  "/portal/assets/mark.svg",
];

const directory = await mkdtemp(join(tmpdir(), "kuvert-server-"));
const database = await createTemporaryDatabase();
const environment = { ...TEST_ENVIRONMENT, DATABASE_URL: database.url };

function runNpm(...commandArguments: string[]): void {
  execFileSync("npm", commandArguments, {
    cwd: directory,
    env: { ...process.env, ...environment },
    stdio: "inherit",
  });
}

try {
  await cp(join(import.meta.dirname, ".."), directory, {
    recursive: true,
    filter: (path) => !EXCLUDED_DIRECTORIES.includes(basename(path)),
  });
  runNpm("ci");
  runNpm("run", "build");
  runNpm("ci", "--omit=dev");
  runNpm("run", "cli", "--", "migrate");

  const server = await startServerProcess(
    [join(directory, "dist/main.js")],
    environment,
  );
  try {
    for (const path of SERVED_PATHS) {
      const { status } = await fetch(server.url + path);
      assert.equal(status, 200, `GET ${path} returned ${status}.`);
    }
  } finally {
    assert.equal(
      await server.stopProcess(),
      0,
      "The server did not exit cleanly on SIGTERM.",
    );
  }
  console.log(`The standalone server served ${SERVED_PATHS.join(", ")}.`);
} finally {
  await database.dropDatabase();
  await rm(directory, { recursive: true });
}
