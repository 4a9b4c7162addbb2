import { createStore, type StoreApi } from "zustand/vanilla";

import { createTransport, type Transport } from "../api/transport";
import { createTaskQueue } from "../async/taskQueue";
import { toAppError } from "../errors/AppError";
import type { BiometricOutcome, BiometricPrompt } from "../platform/biometrics";
import type { Services } from "../platform/services";
import type { Unsubscribe } from "../platform/subscription";
import { disableBiometrics, enableBiometrics } from "./biometricSettings";
import { checkPin, type PinCheck } from "./checkPin";
import { expireSession, signOut } from "./endSession";
import { launchSession, watchLifecycle } from "./lifecycle";
import type { SessionContext, SessionState } from "./sessionState";
import {
  changePin,
  completePinSetup,
  completeSetupStep,
  type OptionalSetupStep,
} from "./setup";
import { signIn, type SignInOptions } from "./signIn";
import { unlockWithBiometrics, unlockWithPin } from "./unlock";

/**
 * The state machine behind sign-in and the lock. It does not depend on React.
 *
 *   signedOut → pinSetup → biometricSetup → notificationSetup → unlocked
 *   unlocked ⇄ locked, and every status → signedOut
 */
export interface Session {
  store: StoreApi<SessionState>;
  transport: Transport;
  launchSession(): Promise<void>;
  watchLifecycle(): Unsubscribe;
  signIn(options: SignInOptions): Promise<void>;
  completePinSetup(pin: string): Promise<void>;
  completeSetupStep(step: OptionalSetupStep): Promise<void>;
  unlockWithPin(pin: string): Promise<PinCheck>;
  unlockWithBiometrics(
    prompt: BiometricPrompt,
  ): Promise<BiometricOutcome | "changed">;
  checkPin(pin: string): Promise<PinCheck>;
  changePin(pin: string): Promise<void>;
  enableBiometrics(prompt: BiometricPrompt): Promise<boolean>;
  disableBiometrics(): Promise<void>;
  expireSession(): Promise<void>;
  signOut(): Promise<void>;
}

export function createSession(services: Services): Session {
  const store = createStore<SessionState>(() => ({
    status: "loading",
    signedOutReason: null,
    scope: null,
    isBiometricsEnabled: false,
  }));
  const transport = createTransport(services);
  const enqueueTask = createTaskQueue();
  // The tasks only use the device's storage, so that is what a failure means.
  const runExclusive: SessionContext["runExclusive"] = (task) =>
    enqueueTask(task).catch((error: unknown) => {
      throw toAppError(error, "storage_failed");
    });
  const context: SessionContext = { services, transport, store, runExclusive };

  return {
    store,
    transport,
    launchSession: () => launchSession(context),
    watchLifecycle: () => watchLifecycle(context),
    signIn: (options) => signIn(context, options),
    completePinSetup: (pin) => completePinSetup(context, pin),
    completeSetupStep: (step) => completeSetupStep(context, step),
    unlockWithPin: (pin) => unlockWithPin(context, pin),
    unlockWithBiometrics: (prompt) => unlockWithBiometrics(context, prompt),
    checkPin: (pin) => runExclusive(() => checkPin(context, pin)),
    changePin: (pin) => changePin(context, pin),
    enableBiometrics: (prompt) => enableBiometrics(context, prompt),
    disableBiometrics: () => runExclusive(() => disableBiometrics(context)),
    expireSession: () => runExclusive(() => expireSession(context)),
    signOut: () => signOut(context),
  };
}
