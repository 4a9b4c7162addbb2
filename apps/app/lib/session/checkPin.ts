import { confirmWipes } from "./confirmWipes";
import { matchesPinVerifier } from "./pinVerifier";
import { hasStatus, type SessionContext } from "./sessionState";
import { SECURE_KEYS } from "./storageKeys";
import { wipeLocalData } from "./wipeLocalData";

const MAX_PIN_ATTEMPTS = 5;

export type PinCheck =
  | { outcome: "correct" }
  | { outcome: "wrong"; remainingAttemptCount: number }
  | { outcome: "signedOut" };

export function resetPinAttempts({ services }: SessionContext): Promise<void> {
  return services.secureStorage.deleteItem(SECURE_KEYS.pinAttemptCount);
}

/** Call it inside `runExclusive`, so that concurrent attempts all count. */
export async function checkPin(
  context: SessionContext,
  pin: string,
): Promise<PinCheck> {
  if (!hasStatus(context, "locked", "unlocked")) {
    return { outcome: "signedOut" };
  }
  const { secureStorage } = context.services;
  const storedCount = await secureStorage.getItem(SECURE_KEYS.pinAttemptCount);
  const attemptCount = Number(storedCount ?? 0) + 1;
  // Saved before the check, so that killing the app gives no free attempt.
  await secureStorage.setItem(SECURE_KEYS.pinAttemptCount, `${attemptCount}`);

  const remainingAttemptCount = MAX_PIN_ATTEMPTS - attemptCount;
  if (
    remainingAttemptCount >= 0 &&
    (await matchesPinVerifier(context.services, pin))
  ) {
    await resetPinAttempts(context);
    return { outcome: "correct" };
  }
  if (remainingAttemptCount > 0) {
    return { outcome: "wrong", remainingAttemptCount };
  }
  await wipeLocalData(context, "pin_attempts_exceeded");
  void confirmWipes(context);
  return { outcome: "signedOut" };
}
