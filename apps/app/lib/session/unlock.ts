import type { User } from "../api/generated/schema";
import type { BiometricOutcome, BiometricPrompt } from "../platform/biometrics";
import { readJson } from "../storage/jsonStorage";
import { disableBiometrics } from "./biometricSettings";
import { checkPin, type PinCheck, resetPinAttempts } from "./checkPin";
import { readDeviceCredentials } from "./deviceCredentials";
import { expireSession } from "./endSession";
import { closeScope, hasStatus, type SessionContext } from "./sessionState";
import { USER_KEYS } from "./storageKeys";
import { openUserScope } from "./userScope";
import { openUserStorage } from "./userStorage";
import { enterSignedOut } from "./wipeLocalData";

async function enterUnlocked(context: SessionContext): Promise<void> {
  const { services, store } = context;
  if (store.getState().scope) return store.setState({ status: "unlocked" });

  const storage = await openUserStorage(services);
  const user = readJson<User>(storage, USER_KEYS.user);
  const credentials = await readDeviceCredentials(services.secureStorage);
  if (!user || !credentials) return expireSession(context);

  const options = { user, storage, credentials, accessToken: null };
  store.setState({
    status: "unlocked",
    scope: openUserScope(context, options),
  });
}

export function unlockWithPin(
  context: SessionContext,
  pin: string,
): Promise<PinCheck> {
  return context.runExclusive(async () => {
    const check = await checkPin(context, pin);
    if (check.outcome === "correct") await enterUnlocked(context);
    return check;
  });
}

/** "changed" turns biometric unlock off, so that only the PIN is left. */
export async function unlockWithBiometrics(
  context: SessionContext,
  prompt: BiometricPrompt,
): Promise<BiometricOutcome | "changed"> {
  const outcome = await context.services.biometrics.authenticateUser(prompt);
  await context.runExclusive(async () => {
    const { status, isBiometricsEnabled } = context.store.getState();
    if (status !== "locked" || !isBiometricsEnabled) return;
    if (outcome === "changed") await disableBiometrics(context);
    if (outcome !== "success") return;
    await resetPinAttempts(context);
    await enterUnlocked(context);
  });
  return outcome;
}

/** Synchronous, so that no frame after a resume shows post. */
export function lockSession(context: SessionContext): void {
  if (hasStatus(context, "unlocked")) {
    context.store.setState({ status: "locked" });
  } else if (hasStatus(context, "biometricSetup", "notificationSetup")) {
    closeScope(context);
    context.store.setState({ status: "locked" });
  } else if (hasStatus(context, "pinSetup")) {
    // Whoever finds the phone now must not get to choose the PIN.
    enterSignedOut(context, null);
  }
}
