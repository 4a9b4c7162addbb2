import { EventEmitter, once } from "node:events";
import { setTimeout } from "node:timers/promises";

import {
  Logger,
  run,
  type RunnerOptions,
  runOnce,
  type WorkerEvents,
} from "graphile-worker";

import type { Context } from "../context.js";
import { createDatabase } from "../db/database.js";
import { createPool } from "../db/pool.js";
import { unlockJobs } from "../db/repositories/jobs.js";
import {
  createCronItems,
  createTaskList,
  HOURLY_TASKS,
  MINUTELY_TASKS,
} from "./tasks.js";

const RESTART_DELAY_MS = 2000;
// Jobs that finish within this time are deleted in one commit.
const COMPLETION_BATCH_DELAY_MS = 250;
// One to listen for new jobs, one for the schedule.
const EXTRA_CONNECTION_COUNT = 2;

/** graphile-worker's messages quote error messages, which can quote a letter. */
function createJobLogger({ logger }: Context): Logger {
  return new Logger(() => (level, _message, meta) => {
    if (level !== "error") return;
    const job = meta?.job;
    const task =
      job instanceof Object && "task_identifier" in job
        ? job.task_identifier
        : undefined;
    logger.error(
      { task, error: meta?.error },
      task ? "Job failed" : "Job runner failed",
    );
  });
}

function getRunnerOptions(
  context: Context,
  completeJobBatchDelay: number,
): RunnerOptions {
  return {
    pgPool: context.pool,
    taskList: createTaskList(context),
    logger: createJobLogger(context),
    noHandleSignals: true,
    // Without batching nothing awaits a job's final update: its failure is an
    // unhandled rejection, and `runOnce` can return before it.
    preset: { worker: { completeJobBatchDelay, failJobBatchDelay: 0 } },
  };
}

/**
 * graphile-worker 0.17 does not recover from every lost connection: it caches a
 * failed first query, and after a failed job update it never finishes stopping.
 * So a runner that fails is abandoned, and its successor unlocks its jobs.
 */
async function runUntilAborted(
  context: Context,
  signal: AbortSignal,
): Promise<void> {
  const aborted = once(signal, "abort");
  const abandonedPoolIds: string[] = [];
  while (!signal.aborted) {
    const events: WorkerEvents = new EventEmitter();
    events.on("pool:create", ({ workerPool }) =>
      abandonedPoolIds.push(workerPool.id),
    );
    const failed = new Promise((_resolve, reject) => {
      events.on("worker:getJob:error", ({ error }) => reject(error));
      events.on("pool:fatalError", ({ error }) => reject(error));
    }).catch((error) => context.logger.error({ error }, "Job runner failed"));

    try {
      await unlockJobs(context.db, abandonedPoolIds);
      abandonedPoolIds.length = 0;
      const runner = await run({
        ...getRunnerOptions(context, COMPLETION_BATCH_DELAY_MS),
        concurrency: context.config.jobConcurrency,
        parsedCronItems: createCronItems(),
        events,
      });
      await Promise.race([runner.promise, failed, aborted]);
      await Promise.race([runner.stop(), failed]);
    } catch (error) {
      context.logger.error({ error }, "Job runner failed");
    }
    await Promise.race([
      setTimeout(RESTART_DELAY_MS, null, { ref: false }),
      aborted,
    ]);
  }
}

/** Processes jobs until `stopRunner`, which waits for those in progress. */
export async function startJobRunner(
  serverContext: Context,
): Promise<{ stopRunner(): Promise<void> }> {
  const { config, logger } = serverContext;
  if (config.jobConcurrency === 0) {
    return { stopRunner: () => Promise.resolve() };
  }

  // Its own connections, so that jobs and requests never wait for each other's.
  const pool = createPool(
    config.databaseUrl,
    config.jobConcurrency + EXTRA_CONNECTION_COUNT,
    logger,
  );
  const context = { ...serverContext, pool, db: createDatabase(pool) };
  const controller = new AbortController();
  const stopped = runUntilAborted(context, controller.signal);
  return {
    async stopRunner() {
      controller.abort();
      await stopped;
      await pool.end();
    },
  };
}

/** Runs every job that is due by the context's clock, and the hourly cleanup, once. */
export async function runDueJobs(context: Context): Promise<void> {
  for (const runTask of Object.values({ ...MINUTELY_TASKS, ...HOURLY_TASKS })) {
    await runTask(context);
  }
  await runOnce(getRunnerOptions(context, 0));
}
