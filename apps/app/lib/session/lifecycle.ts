import { reportError } from "../errors/reportError";
import type { AppStatus } from "../platform/appState";
import type { Unsubscribe } from "../platform/subscription";
import { readJson, writeJson } from "../storage/jsonStorage";
import { confirmWipes } from "./confirmWipes";
import { checkDeviceStatus } from "./endSession";
import { startLockTimer } from "./lockTimer";
import { closeScope, type SessionContext } from "./sessionState";
import { PLAIN_KEYS } from "./storageKeys";
import { lockSession } from "./unlock";
import { finishPendingWipe, readSignedOutReason } from "./wipeLocalData";

async function restoreState(context: SessionContext): Promise<void> {
  const { plainStore } = context.services.cacheStorage;
  const readFlag = (key: string): boolean => !!readJson(plainStore, key);

  // The iOS keychain survives a reinstall; the unencrypted store does not.
  if (!readFlag(PLAIN_KEYS.isInstalled)) {
    writeJson(plainStore, PLAIN_KEYS.wipePending, true);
    writeJson(plainStore, PLAIN_KEYS.isInstalled, true);
  }
  await finishPendingWipe(context);
  context.store.setState({
    status: readFlag(PLAIN_KEYS.hasSession) ? "locked" : "signedOut",
    signedOutReason: readSignedOutReason(context),
    isBiometricsEnabled: readFlag(PLAIN_KEYS.isBiometricsEnabled),
  });
}

async function syncDeviceState(context: SessionContext): Promise<void> {
  await Promise.all([checkDeviceStatus(context), confirmWipes(context)]);
}

/** Chooses the first screen without the network, then asks the server. */
export async function launchSession(context: SessionContext): Promise<void> {
  try {
    await context.runExclusive(() => restoreState(context));
  } catch (error) {
    reportError(context.services.crashReporter, error);
    context.store.setState({ status: "launchFailed" });
  }
  await syncDeviceState(context);
}

/** A wipe fails if iOS locks the keychain while it runs. */
async function resumeSession(context: SessionContext): Promise<void> {
  try {
    await context.runExclusive(() => finishPendingWipe(context));
  } catch (error) {
    reportError(context.services.crashReporter, error);
  }
  await syncDeviceState(context);
}

/** Locks, refetches and checks for a block on each resume and reconnect. */
export function watchLifecycle(context: SessionContext): Unsubscribe {
  const { services, transport, store } = context;
  let isLockDue: (() => boolean) | null = null;

  function handleAppStatus(appStatus: AppStatus): void {
    if (appStatus !== "active") {
      isLockDue ??= startLockTimer(services.clock);
      store.getState().scope?.flushCache();
      return;
    }
    if (isLockDue?.()) lockSession(context);
    isLockDue = null;
    store.getState().scope?.queryClient.getQueryCache().onFocus();
    void resumeSession(context);
  }

  function handleConnectivity(isOffline: boolean): void {
    if (isOffline) return;
    store.getState().scope?.queryClient.getQueryCache().onOnline();
    void syncDeviceState(context);
  }

  const subscriptions = [
    services.appState.subscribe(handleAppStatus),
    transport.connectivity.subscribe(handleConnectivity),
    transport.connectivity.startMonitoring(),
  ];
  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    closeScope(context);
  };
}
