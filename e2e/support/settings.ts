import { randomBytes } from "node:crypto";
import { createServer } from "node:http";
import path from "node:path";

import { replaceDatabaseName } from "../../dev/backend/database";
import {
  type BackendSettings,
  DEV_SETTINGS,
  getLocalUrl,
  ROOT_DIRECTORY,
} from "../../dev/backend/settings";
import { listenOnLoopback } from "../../dev/http/listen";

/** Keeps every port bound until all are known, so that they are distinct. */
async function findFreePorts(): Promise<BackendSettings["ports"]> {
  const server = await listenOnLoopback(createServer(), 0);
  const eidProvider = await listenOnLoopback(createServer(), 0);
  const pushGateway = await listenOnLoopback(createServer(), 0);
  const preview = await listenOnLoopback(createServer(), 0);
  await Promise.all(
    [server, eidProvider, pushGateway, preview].map(({ close }) => close()),
  );
  return {
    server: server.port,
    eidProvider: eidProvider.port,
    pushGateway: pushGateway.port,
    preview: preview.port,
  };
}

/** Chooses this run's database and ports. Workers inherit them by environment. */
export async function createRunSettings(): Promise<BackendSettings> {
  const databaseName = `kuvert_e2e_${randomBytes(6).toString("hex")}`;
  const settings = {
    databaseUrl: replaceDatabaseName(DEV_SETTINGS.databaseUrl, databaseName),
    ports: await findFreePorts(),
  };
  process.env.E2E_SETTINGS = JSON.stringify(settings);
  return settings;
}

export function getRunSettings(): BackendSettings {
  if (!process.env.E2E_SETTINGS) {
    throw new Error("E2E_SETTINGS is not set: the global setup has not run.");
  }
  return JSON.parse(process.env.E2E_SETTINGS);
}

export function getServiceUrl(service: keyof BackendSettings["ports"]): string {
  return getLocalUrl(getRunSettings().ports[service]);
}

/** Each run has its own file, named after its server's port. */
export function getServerLogPath(): string {
  return path.join(
    ROOT_DIRECTORY,
    "e2e/.cache",
    `server-${getRunSettings().ports.server}.log`,
  );
}
