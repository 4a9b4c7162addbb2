import { hasErrorCode } from "../errors/AppError";
import { reportError } from "../errors/reportError";
import {
  createDeviceRequest,
  type DeviceCredentials,
  readUnconfirmedWipes,
  removeUnconfirmedWipe,
} from "./deviceCredentials";
import type { SessionContext } from "./sessionState";
import { isWipePending } from "./wipeLocalData";

async function confirmWipe(
  { services, transport, runExclusive }: SessionContext,
  credentials: DeviceCredentials,
): Promise<void> {
  try {
    await transport.publicApi.post(
      "/devices/{id}/wipe-confirmation",
      createDeviceRequest(credentials),
    );
  } catch (error) {
    if (!hasErrorCode(error, "device_not_found")) throw error;
  }
  await runExclusive(() =>
    removeUnconfirmedWipe(services.secureStorage, credentials.deviceId),
  );
}

/**
 * Tells the server of each finished wipe, which revokes that session and
 * removes its push token. Never rejects: the next launch, resume, reconnect or
 * sign-in tries again.
 */
export async function confirmWipes(context: SessionContext): Promise<void> {
  const { secureStorage, crashReporter } = context.services;
  try {
    const wipes = await context.runExclusive(async () =>
      isWipePending(context) ? [] : readUnconfirmedWipes(secureStorage),
    );
    await Promise.all(wipes.map((wipe) => confirmWipe(context, wipe)));
  } catch (error) {
    reportError(crashReporter, error);
  }
}
