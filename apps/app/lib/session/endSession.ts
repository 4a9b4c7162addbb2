import { reportError } from "../errors/reportError";
import { confirmWipes } from "./confirmWipes";
import {
  createDeviceRequest,
  readDeviceCredentials,
} from "./deviceCredentials";
import type { SessionContext } from "./sessionState";
import { SECURE_KEYS } from "./storageKeys";
import { enterSignedOut, wipeLocalData } from "./wipeLocalData";

/** Works offline: the wipe confirmation revokes the session when it arrives. */
export async function signOut(context: SessionContext): Promise<void> {
  await context.runExclusive(() => wipeLocalData(context, null));
  await confirmWipes(context);
}

/** Returns to Sign-in, where the same user keeps PIN and drafts. */
export async function expireSession(context: SessionContext): Promise<void> {
  enterSignedOut(context, "session_revoked");
  await context.services.secureStorage.deleteItem(SECURE_KEYS.refreshToken);
}

/** Does nothing if the device has been wiped since the server answered. */
export async function wipeBlockedDevice(
  context: SessionContext,
  blockedDeviceId: string,
): Promise<void> {
  await context.runExclusive(async () => {
    const current = await readDeviceCredentials(context.services.secureStorage);
    if (current?.deviceId !== blockedDeviceId) return;
    await wipeLocalData(context, "device_blocked");
  });
  await confirmWipes(context);
}

/** Needs no unlock, so a thief triggers the wipe just by opening the app. */
export async function checkDeviceStatus(
  context: SessionContext,
): Promise<void> {
  const { secureStorage, crashReporter } = context.services;
  try {
    const credentials = await context.runExclusive(() =>
      readDeviceCredentials(secureStorage),
    );
    if (!credentials) return;
    const { blocked } = await context.transport.publicApi.get(
      "/devices/{id}/status",
      createDeviceRequest(credentials),
    );
    if (blocked) await wipeBlockedDevice(context, credentials.deviceId);
  } catch (error) {
    reportError(crashReporter, error);
  }
}
