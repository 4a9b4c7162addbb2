import { randomUUID } from "node:crypto";

import { sql } from "kysely";
import { afterAll, beforeEach, expect, onTestFinished, test } from "vitest";

import { enqueueJob } from "../../src/jobs/queue.js";
import { runDueJobs, startJobRunner } from "../../src/jobs/runner.js";
import { startDatabaseProxy } from "../support/databaseProxy.js";
import { startTestServer } from "../support/testServer.js";

const server = await startTestServer();
const proxy = await startDatabaseProxy(server.environment.DATABASE_URL);

beforeEach(() => {
  server.logLines.length = 0;
  proxy.acceptConnections();
});
afterAll(() => proxy.close());

async function startRunner() {
  const runner = await startJobRunner({
    ...server.context,
    config: { ...server.context.config, databaseUrl: proxy.url },
  });
  onTestFinished(() => runner.stopRunner());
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

async function countBlockedQueries() {
  const { rows } = await sql`select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`.execute(
    server.db,
  );
  return rows.length;
}

async function reconnectAfterFailure() {
  await expect
    .poll(() => server.logLines.join())
    .toContain("Job runner failed");
  proxy.acceptConnections();
}

const waitUntilQueueEmpty = () => expect.poll(countJobs).toBe(0);

test("leaves signals to the caller", async () => {
  const listenerCount = process.listenerCount("SIGTERM");
  await startRunner();
  await enqueueNotification();
  await waitUntilQueueEmpty();
  expect(process.listenerCount("SIGTERM")).toBe(listenerCount);
});

test("does not connect with a concurrency of 0", async () => {
  const config = {
    ...server.context.config,
    databaseUrl: proxy.url,
    jobConcurrency: 0,
  };
  proxy.cutConnections();
  await (await startJobRunner({ ...server.context, config })).stopRunner();
  expect(server.logLines).toEqual([]);
});

test("starts once the database is reachable", async () => {
  proxy.cutConnections();
  await startRunner();
  await enqueueNotification();
  await reconnectAfterFailure();
  await waitUntilQueueEmpty();
});

test.each([
  ["during its first query", "graphile_worker._private_tasks"],
  ["in the middle of a job", "devices"],
])("recovers from an outage %s", async (_name, tableName) => {
  await enqueueNotification();
  await server.db.transaction().execute(async (transaction) => {
    await sql`lock table ${sql.table(tableName)}`.execute(transaction);
    await startRunner();
    await expect.poll(countBlockedQueries).toBeGreaterThan(0);
    proxy.cutConnections();
  });
  await reconnectAfterFailure();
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

test("adds jobs past the end of the task sequence", async () => {
  await enqueueNotification();
  const jobCount = await countJobs();
  await sql`select setval('graphile_worker.tasks_id_seq', 2147483647)`.execute(
    server.db,
  );

  await enqueueNotification();

  expect(await countJobs()).toBe(jobCount + 1);
});
