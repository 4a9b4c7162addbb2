import type { Services } from "../platform/services";
import { SECURE_KEYS } from "./storageKeys";

type PinServices = Pick<Services, "secureStorage" | "crypto">;

/**
 * No hash is slow enough to protect four digits. The protection is the secure
 * store and the attempt limit; the verifier keeps the PIN itself out of both.
 */
async function createVerifier(
  { crypto }: PinServices,
  salt: string,
  pin: string,
): Promise<string> {
  return `${salt}:${await crypto.computeSha256(`${salt}:${pin}`)}`;
}

export async function savePinVerifier(
  services: PinServices,
  pin: string,
): Promise<void> {
  const salt = services.crypto.createUuid();
  const verifier = await createVerifier(services, salt, pin);
  await services.secureStorage.setItem(SECURE_KEYS.pinVerifier, verifier);
}

export async function matchesPinVerifier(
  services: PinServices,
  pin: string,
): Promise<boolean> {
  const stored = await services.secureStorage.getItem(SECURE_KEYS.pinVerifier);
  const salt = stored?.split(":")[0] ?? "";
  return stored === (await createVerifier(services, salt, pin));
}
