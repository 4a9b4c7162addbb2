import type { SecureStorage } from "../platform/secureStorage";
import { SECURE_KEYS, UNCONFIRMED_WIPES_KEY } from "./storageKeys";

export interface DeviceCredentials {
  deviceId: string;
  deviceSecret: string;
}

export async function readDeviceCredentials(
  secureStorage: SecureStorage,
): Promise<DeviceCredentials | null> {
  const text = await secureStorage.getItem(SECURE_KEYS.deviceCredentials);
  return JSON.parse(text ?? "null");
}

export function saveDeviceCredentials(
  secureStorage: SecureStorage,
  { deviceId, deviceSecret }: DeviceCredentials,
): Promise<void> {
  return secureStorage.setItem(
    SECURE_KEYS.deviceCredentials,
    JSON.stringify({ deviceId, deviceSecret }),
  );
}

export async function readUnconfirmedWipes(
  secureStorage: SecureStorage,
): Promise<DeviceCredentials[]> {
  const text = await secureStorage.getItem(UNCONFIRMED_WIPES_KEY);
  return JSON.parse(text ?? "[]");
}

export async function addUnconfirmedWipe(
  secureStorage: SecureStorage,
  credentials: DeviceCredentials,
): Promise<void> {
  const wipes = await readUnconfirmedWipes(secureStorage);
  if (wipes.some(({ deviceId }) => deviceId === credentials.deviceId)) return;
  await secureStorage.setItem(
    UNCONFIRMED_WIPES_KEY,
    JSON.stringify([...wipes, credentials]),
  );
}

export async function removeUnconfirmedWipe(
  secureStorage: SecureStorage,
  deviceId: string,
): Promise<void> {
  const wipes = await readUnconfirmedWipes(secureStorage);
  const remainingWipes = wipes.filter((wipe) => wipe.deviceId !== deviceId);
  await (remainingWipes.length > 0
    ? secureStorage.setItem(
        UNCONFIRMED_WIPES_KEY,
        JSON.stringify(remainingWipes),
      )
    : secureStorage.deleteItem(UNCONFIRMED_WIPES_KEY));
}

/** The request options for the routes that need only the device's secret. */
export function createDeviceRequest({
  deviceId,
  deviceSecret,
}: DeviceCredentials): {
  path: { id: string };
  headers: Record<string, string>;
} {
  return {
    path: { id: deviceId },
    headers: { "X-Device-Secret": deviceSecret },
  };
}
