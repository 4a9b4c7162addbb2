import { once } from "node:events";
import { createServer } from "node:http";

import { afterAll, beforeEach, inject } from "vitest";

import { createTemporaryDatabase } from "../../scripts/temporaryDatabase.js";
import { createApp } from "../../src/app.js";
import { loadConfig } from "../../src/config.js";
import { createContext } from "../../src/context.js";
import { createLogger } from "../../src/logger.js";
import { addDuration } from "../../src/time.js";
import { TEST_ENVIRONMENT } from "./environment.js";

export const START_TIME = new Date("2027-01-10T09:00:00Z");

function createClock() {
  let time = START_TIME;
  return {
    getTime: () => time,
    setTime(newTime) {
      time = new Date(newTime);
    },
    advanceTime(durationMs) {
      time = addDuration(time, durationMs);
    },
  };
}

/**
 * Starts the app on its own database for one test file. The clock returns to
 * START_TIME before each test. `getEnvironment(url)` overrides configuration.
 */
export async function startTestServer(getEnvironment = async (_url) => ({})) {
  const database = await createTemporaryDatabase(
    inject("templateDatabaseName"),
  );
  // Closing an idle connection could race with the next request on it.
  const httpServer = createServer({ keepAliveTimeout: 0 }).listen(
    0,
    "127.0.0.1",
  );
  await once(httpServer, "listening");
  const url = `http://127.0.0.1:${httpServer.address().port}`;

  const environment = {
    ...TEST_ENVIRONMENT,
    DATABASE_URL: database.url,
    PUBLIC_URL: url,
    ...(await getEnvironment(url)),
  };
  const logLines = [];
  const logger = createLogger("info", { write: (line) => logLines.push(line) });
  const clock = createClock();
  const context = {
    ...createContext(loadConfig(environment), logger),
    getCurrentTime: clock.getTime,
  };
  httpServer.on("request", createApp(context));

  beforeEach(() => clock.setTime(START_TIME));
  afterAll(async () => {
    httpServer.close().closeAllConnections();
    await context.pool.end();
    await database.dropDatabase();
  });
  return { url, context, db: context.db, clock, environment, logLines };
}
