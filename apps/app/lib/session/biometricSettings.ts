import { AppError } from "../errors/AppError";
import type { BiometricPrompt } from "../platform/biometrics";
import { writeJson } from "../storage/jsonStorage";
import type { SessionContext } from "./sessionState";
import { PLAIN_KEYS } from "./storageKeys";

function setBiometricsEnabled(
  { services, store }: SessionContext,
  isBiometricsEnabled: boolean,
): void {
  const { plainStore } = services.cacheStorage;
  writeJson(plainStore, PLAIN_KEYS.isBiometricsEnabled, isBiometricsEnabled);
  store.setState({ isBiometricsEnabled });
}

export async function disableBiometrics(
  context: SessionContext,
): Promise<void> {
  setBiometricsEnabled(context, false);
  await context.services.biometrics.disableUnlock();
}

/** Resolves with false if the user cancels the prompt. */
export async function enableBiometrics(
  context: SessionContext,
  prompt: BiometricPrompt,
): Promise<boolean> {
  const { scope } = context.store.getState();
  const outcome = await context.services.biometrics.enableUnlock(prompt);
  if (outcome === "failed") throw new AppError("biometrics_failed");
  if (outcome === "cancelled") return false;
  if (!scope || scope.signal.aborted) {
    // The session ended while the prompt was open.
    await disableBiometrics(context);
    return false;
  }
  setBiometricsEnabled(context, true);
  return true;
}
