import type { QueryClient } from "@tanstack/react-query";

import { createAccessTokens } from "../api/accessTokens";
import { type Api, createApi } from "../api/api";
import type { Connectivity } from "../api/connectivity";
import type { User } from "../api/generated/schema";
import { toAppError } from "../errors/AppError";
import { reportError } from "../errors/reportError";
import type { KeyValueStore } from "../platform/cacheStorage";
import { createQueryClient } from "../query/queryClient";
import { startQueryPersister } from "../query/queryPersister";
import type { DeviceCredentials } from "./deviceCredentials";
import { wipeBlockedDevice } from "./endSession";
import { renewToken } from "./renewToken";
import { hasStatus, type SessionContext } from "./sessionState";

/** Everything that belongs to one signed-in user, and ends with the session. */
export interface UserScope {
  user: User;
  deviceId: string;
  api: Api;
  /** Encrypted. After a wipe it reads as empty and ignores writes. */
  storage: KeyValueStore;
  queryClient: QueryClient;
  connectivity: Connectivity;
  /** Aborts when the session ends. */
  signal: AbortSignal;
}

export interface OpenUserScope extends UserScope {
  /** Differs between sessions, also of the same user. */
  id: string;
  flushCache(): void;
  closeScope(): void;
}

interface UserScopeOptions {
  user: User;
  storage: KeyValueStore;
  credentials: DeviceCredentials;
  /** Null after a cold start, when the first request renews. */
  accessToken: string | null;
}

async function waitUntilUnlocked(context: SessionContext): Promise<void> {
  if (hasStatus(context, "unlocked")) return;
  await new Promise<void>((resolve) => {
    const unsubscribe = context.store.subscribe(({ status }) => {
      if (status !== "unlocked") return;
      unsubscribe();
      resolve();
    });
  });
}

export function openUserScope(
  context: SessionContext,
  { user, storage, credentials, accessToken }: UserScopeOptions,
): OpenUserScope {
  const { services, transport } = context;
  const controller = new AbortController();
  const reportDefect = (error: unknown): void =>
    reportError(services.crashReporter, error);
  const queryClient = createQueryClient(reportDefect);
  const persister = startQueryPersister(queryClient, storage, (error) =>
    reportDefect(toAppError(error, "storage_failed")),
  );

  const api = createApi({
    services,
    transport,
    accessTokens: createAccessTokens(
      services.clock,
      () => renewToken(context, credentials, controller.signal),
      accessToken,
    ),
    sessionSignal: controller.signal,
    waitUntilUnlocked: () => waitUntilUnlocked(context),
    onDeviceBlocked: () =>
      void wipeBlockedDevice(context, credentials.deviceId).catch(reportDefect),
  });

  return {
    id: services.crypto.createUuid(),
    deviceId: credentials.deviceId,
    user,
    api,
    storage,
    queryClient,
    connectivity: transport.connectivity,
    signal: controller.signal,
    flushCache: persister.flushChanges,
    closeScope() {
      controller.abort();
      persister.stopPersisting();
      queryClient.clear();
    },
  };
}
