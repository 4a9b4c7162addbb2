import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["test/**/*.test.ts"],
    globalSetup: [
      "test/support/createTemplateDatabase.ts",
      "test/support/compileServer.ts",
    ],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000 } },
    // Each worker spends about ten CPU-seconds on loading and warming up the server.
    maxWorkers: 2,
    // Loading the server once per worker halves the run time.
    isolate: false,
    // No test stops PostgreSQL itself, so a commit need not wait for the disk.
    env: { PGOPTIONS: "-c synchronous_commit=off" },
  },
});
