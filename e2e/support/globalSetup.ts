import { once } from "node:events";
import { mkdirSync, openSync } from "node:fs";
import path from "node:path";

import {
  prepareDatabase,
  startPreview,
  startStandIns,
  waitUntilServerReady,
} from "../../dev/backend/backend";
import { dropDatabase } from "../../dev/backend/database";
import { SERVER_ENTRY, spawnEntry } from "../../dev/backend/processes";
import type { BackendSettings } from "../../dev/backend/settings";
import { preparePreviewSource } from "./previewSource";
import { createRunSettings, getServerLogPath } from "./settings";

type Cleanup = () => Promise<void>;

function startServer(settings: BackendSettings): Cleanup {
  const logPath = getServerLogPath();
  mkdirSync(path.dirname(logPath), { recursive: true });
  const log = openSync(logPath, "w");
  console.log(`Server log: ${logPath}`);

  const server = spawnEntry(settings, [SERVER_ENTRY], ["ignore", log, log]);
  const exited = once(server, "exit");
  return async () => {
    server.kill();
    await exited;
  };
}

/** Starts the whole product for one run and returns its teardown. */
export default async function setUpRun(): Promise<Cleanup> {
  const source = await preparePreviewSource();
  const settings = await createRunSettings();

  const cleanups: Cleanup[] = [];
  async function tearDownRun(): Promise<void> {
    for (const cleanup of cleanups.reverse()) await cleanup();
  }

  try {
    const standIns = await startStandIns(settings);
    const preview = await startPreview(settings, source);
    cleanups.push(...[...standIns, preview].map(({ close }) => close));
    cleanups.push(() => dropDatabase(settings.databaseUrl));
    await prepareDatabase(settings, ["--authorities-only"]);
    cleanups.push(startServer(settings));
    await waitUntilServerReady(settings);
  } catch (error) {
    await tearDownRun();
    throw error;
  }
  return tearDownRun;
}
