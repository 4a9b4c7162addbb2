import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["test/**/*.test.ts"],
    globalSetup: "test/support/globalSetup.ts",
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Each worker holds a connection pool; PostgreSQL allows 100 by default.
    maxWorkers: 3,
    // Loading the server once per worker halves the run time.
    isolate: false,
    // No test stops PostgreSQL itself, so a commit need not wait for the disk.
    env: { PGOPTIONS: "-c synchronous_commit=off" },
  },
});
