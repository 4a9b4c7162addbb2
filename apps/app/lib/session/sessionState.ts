import type { StoreApi } from "zustand/vanilla";

import type { Transport } from "../api/transport";
import type { Services } from "../platform/services";
import type { OpenUserScope } from "./userScope";

export type SessionStatus =
  | "loading"
  | "launchFailed"
  | "signedOut"
  | "pinSetup"
  | "biometricSetup"
  | "notificationSetup"
  | "locked"
  | "unlocked";

/** The error that explains a sign-out that the user did not ask for. */
export type SignedOutReason =
  "device_blocked" | "pin_attempts_exceeded" | "session_revoked";

export interface SessionState {
  status: SessionStatus;
  signedOutReason: SignedOutReason | null;
  /** Null until the first unlock. It stays open when the app locks again. */
  scope: OpenUserScope | null;
  isBiometricsEnabled: boolean;
}

/** What every session transition works on. */
export interface SessionContext {
  services: Services;
  transport: Transport;
  store: StoreApi<SessionState>;
  /**
   * Runs `task` after all earlier ones, so that no write to the secure store
   * interleaves with a wipe. A task must not wait for the network, the user or
   * another task.
   */
  runExclusive<Result>(task: () => Promise<Result>): Promise<Result>;
}

export function hasStatus(
  { store }: SessionContext,
  ...statuses: SessionStatus[]
): boolean {
  return statuses.includes(store.getState().status);
}

export function closeScope({ store }: SessionContext): void {
  store.getState().scope?.closeScope();
  store.setState({ scope: null });
}
