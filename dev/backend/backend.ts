import { setTimeout } from "node:timers/promises";

import { startEidProvider } from "../eid-provider/startEidProvider";
import type { RunningService } from "../http/listen";
import {
  type PreviewSource,
  startPreviewProxy,
} from "../preview-proxy/startPreviewProxy";
import { startPushGateway } from "../push-gateway/startPushGateway";
import { TEST_LOGINS } from "../seed/testLogins";
import { createDatabaseIfMissing } from "./database";
import { CLI_ENTRY, SEED_ENTRY, spawnEntry, waitForSuccess } from "./processes";
import { type BackendSettings, getEidClient, getLocalUrl } from "./settings";

const READY_TIMEOUT_MS = 120_000;
const READY_POLL_INTERVAL_MS = 200;

/** Creates, migrates and seeds the database. Safe to repeat. */
export async function prepareDatabase(
  settings: BackendSettings,
  seedArguments: string[] = [],
): Promise<void> {
  await createDatabaseIfMissing(settings.databaseUrl);
  await waitForSuccess(spawnEntry(settings, [CLI_ENTRY, "migrate"]));
  await waitForSuccess(spawnEntry(settings, [SEED_ENTRY, ...seedArguments]));
}

export function startStandIns(
  settings: BackendSettings,
): Promise<RunningService[]> {
  return Promise.all([
    startEidProvider({
      port: settings.ports.eidProvider,
      client: getEidClient(settings),
      accounts: TEST_LOGINS,
    }),
    startPushGateway(settings.ports.pushGateway),
  ]);
}

export function startPreview(
  { ports }: BackendSettings,
  source: PreviewSource,
): Promise<RunningService> {
  return startPreviewProxy({
    port: ports.preview,
    serverUrl: getLocalUrl(ports.server),
    pushGatewayUrl: getLocalUrl(ports.pushGateway),
    source,
  });
}

export function waitUntilServerReady({
  ports,
}: BackendSettings): Promise<void> {
  return waitUntilReady(`${getLocalUrl(ports.server)}/ready`);
}

export async function waitUntilReady(readyUrl: string): Promise<void> {
  const deadline = Date.now() + READY_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const response = await fetch(readyUrl).catch(() => undefined);
    if (response?.ok) return;
    await setTimeout(READY_POLL_INTERVAL_MS);
  }
  throw new Error(`${readyUrl} did not return 200 in ${READY_TIMEOUT_MS} ms.`);
}
