import { once } from "node:events";
import { setTimeout } from "node:timers/promises";

import { Logger, run, type RunnerOptions, runOnce } from "graphile-worker";

import type { Context } from "../context.js";
import { createDatabase } from "../db/database.js";
import { createPool } from "../db/pool.js";
import {
  createCronItems,
  createTaskList,
  HOURLY_TASKS,
  MINUTELY_TASKS,
} from "./tasks.js";

const RESTART_DELAY_MS = 2000;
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

function getRunnerOptions(context: Context): RunnerOptions {
  return {
    pgPool: context.pool,
    taskList: createTaskList(context),
    logger: createJobLogger(context),
    noHandleSignals: true,
  };
}

/** graphile-worker stops when it cannot reach the database at start or after a job. */
async function runUntilAborted(
  context: Context,
  signal: AbortSignal,
): Promise<void> {
  const aborted = once(signal, "abort");
  while (!signal.aborted) {
    try {
      const runner = await run({
        ...getRunnerOptions(context),
        concurrency: context.config.jobConcurrency,
        parsedCronItems: createCronItems(),
      });
      await Promise.race([runner.promise, aborted.then(() => runner.stop())]);
    } catch (error) {
      context.logger.error({ error }, "Job runner failed");
    }
    await Promise.race([
      setTimeout(RESTART_DELAY_MS, null, { ref: false }),
      aborted,
    ]);
  }
}

/** Processes jobs until `stop`, which waits for those in progress. */
export async function startJobRunner(
  serverContext: Context,
): Promise<{ stop(): Promise<void> }> {
  const { config, logger } = serverContext;
  if (config.jobConcurrency === 0) return { stop: () => Promise.resolve() };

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
    async stop() {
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
  await runOnce(getRunnerOptions(context));
}
