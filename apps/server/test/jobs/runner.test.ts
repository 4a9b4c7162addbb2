import { randomUUID } from "node:crypto";

import { sql } from "kysely";
import { expect, onTestFinished, test, vi } from "vitest";

import { enqueueJob } from "../../src/jobs/queue.js";
import { runDueJobs, startJobRunner } from "../../src/jobs/runner.js";
import { startTestServer } from "../support/testServer.js";

const server = await startTestServer();
const WAIT_OPTIONS = { timeout: 30_000 };

async function startRunner(config = {}) {
  const runner = await startJobRunner({
    ...server.context,
    config: { ...server.context.config, ...config },
  });
  onTestFinished(() => runner.stop());
}

const enqueueNotification = (messageId = randomUUID()) =>
  enqueueJob(server.db, "notifyRecipients", { messageId });

async function countJobs() {
  const { rows } =
    await sql`select from graphile_worker.jobs where task_identifier = 'notifyRecipients'`.execute(
      server.db,
    );
  return rows.length;
}

const waitUntilQueueEmpty = () => expect.poll(countJobs, WAIT_OPTIONS).toBe(0);

test("leaves signals to the caller", async () => {
  const listenerCount = process.listenerCount("SIGTERM");
  await startRunner();
  await enqueueNotification();
  await waitUntilQueueEmpty();
  expect(process.listenerCount("SIGTERM")).toBe(listenerCount);
});

test("starts once the database accepts connections", async () => {
  const role = `runner_${randomUUID().replaceAll("-", "")}`;
  const databaseUrl = Object.assign(
    new URL(server.context.config.databaseUrl),
    { username: role, password: role },
  ).href;
  onTestFinished(() => sql`drop role ${sql.id(role)}`.execute(server.db));
  await startRunner({ databaseUrl });
  await vi.waitFor(
    () => expect(server.logLines.join()).toContain("Job runner failed"),
    WAIT_OPTIONS,
  );

  await enqueueNotification();
  await sql`create role ${sql.id(role)} login password ${sql.lit(role)} in role current_user`.execute(
    server.db,
  );
  await waitUntilQueueEmpty();
});

test("continues after its connections are cut", async () => {
  const databaseUrl = new URL(server.context.config.databaseUrl);
  databaseUrl.searchParams.set("application_name", "runner");
  await startRunner({ databaseUrl: databaseUrl.href });
  await enqueueNotification();
  await waitUntilQueueEmpty();

  await sql`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'runner'`.execute(
    server.db,
  );
  await enqueueNotification();
  await waitUntilQueueEmpty();
});

test("takes over a job that a dead process locked minutes ago", async () => {
  await enqueueNotification();
  await sql`update graphile_worker._private_jobs set locked_by = 'dead', locked_at = now() - interval '4 minutes'`.execute(
    server.db,
  );
  await runDueJobs(server.context);
  expect(await countJobs()).toBe(0);
});

test("logs a failed job's task without the error's message", async () => {
  // PostgreSQL quotes the invalid id in its error message.
  await enqueueNotification("0102031234");
  await runDueJobs(server.context);
  const log = server.logLines.join();
  expect(log).toContain('"task":"notifyRecipients"');
  expect(log).not.toContain("0102031234");
});
