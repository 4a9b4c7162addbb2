import { writeJson } from "../storage/jsonStorage";
import { savePinVerifier } from "./pinVerifier";
import {
  hasStatus,
  type SessionContext,
  type SessionStatus,
} from "./sessionState";
import { PLAIN_KEYS } from "./storageKeys";

export type OptionalSetupStep = "biometricSetup" | "notificationSetup";

/** Skips each optional step that has nothing to offer on this device. */
async function getNextStatus({
  services,
  store,
}: SessionContext): Promise<SessionStatus> {
  const { status } = store.getState();
  if (status === "pinSetup") {
    if (await services.biometrics.getAvailableKind()) return "biometricSetup";
  }
  if (status !== "notificationSetup") {
    const permissionStatus = await services.push.getPermissionStatus();
    if (permissionStatus === "undetermined") return "notificationSetup";
  }
  return "unlocked";
}

async function advanceSetup(
  context: SessionContext,
  finishedStep: SessionStatus,
): Promise<void> {
  const status = await getNextStatus(context);
  if (hasStatus(context, finishedStep)) context.store.setState({ status });
}

export function completePinSetup(
  context: SessionContext,
  pin: string,
): Promise<void> {
  return context.runExclusive(async () => {
    if (!hasStatus(context, "pinSetup")) return;
    await savePinVerifier(context.services, pin);
    const { plainStore } = context.services.cacheStorage;
    writeJson(plainStore, PLAIN_KEYS.hasSession, true);
    await advanceSetup(context, "pinSetup");
  });
}

export function completeSetupStep(
  context: SessionContext,
  step: OptionalSetupStep,
): Promise<void> {
  return context.runExclusive(() => advanceSetup(context, step));
}

/** The caller has verified the current PIN. */
export function changePin(context: SessionContext, pin: string): Promise<void> {
  return context.runExclusive(async () => {
    if (!hasStatus(context, "unlocked")) return;
    await savePinVerifier(context.services, pin);
  });
}
