import { reportError } from "../errors/reportError";
import type { Services } from "../platform/services";
import { readJson, writeJson } from "../storage/jsonStorage";
import { addUnconfirmedWipe, readDeviceCredentials } from "./deviceCredentials";
import {
  closeScope,
  type SessionContext,
  type SignedOutReason,
} from "./sessionState";
import { PLAIN_KEYS, SECURE_KEYS } from "./storageKeys";

async function deleteSecrets({ secureStorage }: Services): Promise<void> {
  try {
    const credentials = await readDeviceCredentials(secureStorage);
    if (credentials) await addUnconfirmedWipe(secureStorage, credentials);
  } finally {
    // Deleting the secrets matters more than confirming it.
    await Promise.all(
      Object.values(SECURE_KEYS).map((key) => secureStorage.deleteItem(key)),
    );
  }
}

async function clearNotifications({
  push,
  crashReporter,
}: Services): Promise<void> {
  try {
    await Promise.all([push.dismissAll(), push.setBadgeCount(0)]);
  } catch (error) {
    // They hold no post, so a failure must not keep the wipe pending.
    reportError(crashReporter, error);
  }
}

/** Leaves the signed-in state and cancels its requests. It deletes nothing. */
export function enterSignedOut(
  context: SessionContext,
  reason: SignedOutReason | null,
): void {
  const { plainStore } = context.services.cacheStorage;
  plainStore.deleteItem(PLAIN_KEYS.hasSession);
  writeJson(plainStore, PLAIN_KEYS.signedOutReason, reason);
  context.store.setState({ status: "signedOut", signedOutReason: reason });
  closeScope(context);
}

export function readSignedOutReason({
  services,
}: SessionContext): SignedOutReason | null {
  const { plainStore } = services.cacheStorage;
  return readJson<SignedOutReason>(plainStore, PLAIN_KEYS.signedOutReason);
}

export function isWipePending({ services }: SessionContext): boolean {
  const { plainStore } = services.cacheStorage;
  return plainStore.getItem(PLAIN_KEYS.wipePending) !== null;
}

/**
 * Deletes everything of the user's, and keeps only the device credentials that
 * `confirmWipes` needs. If it is interrupted or fails, `wipePending` stays set
 * and the next launch, resume or sign-in repeats it. Call it inside `runExclusive`.
 */
export async function wipeLocalData(
  context: SessionContext,
  reason: SignedOutReason | null,
): Promise<void> {
  const { services, store } = context;
  const { plainStore } = services.cacheStorage;
  writeJson(plainStore, PLAIN_KEYS.wipePending, true);
  enterSignedOut(context, reason);
  plainStore.deleteItem(PLAIN_KEYS.isBiometricsEnabled);
  store.setState({ isBiometricsEnabled: false });

  // A step that fails must not stop the others.
  const results = await Promise.allSettled([
    (async () => services.cacheStorage.deleteEncryptedStore())(),
    deleteSecrets(services),
    services.files.deleteAll(),
    services.biometrics.disableUnlock(),
    clearNotifications(services),
  ]);
  const failure = results.find((result) => result.status === "rejected");
  if (failure) throw failure.reason;
  plainStore.deleteItem(PLAIN_KEYS.wipePending);
}

/** Call it inside `runExclusive`. */
export async function finishPendingWipe(
  context: SessionContext,
): Promise<void> {
  if (!isWipePending(context)) return;
  await wipeLocalData(context, readSignedOutReason(context));
}
