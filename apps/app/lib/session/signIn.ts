import type { EidMethod, Session } from "../api/generated/schema";
import { AppError, toAppError } from "../errors/AppError";
import { isAppErrorCode } from "../errors/errorTable";
import { writeJson } from "../storage/jsonStorage";
import { disableBiometrics } from "./biometricSettings";
import { resetPinAttempts } from "./checkPin";
import { confirmWipes } from "./confirmWipes";
import {
  readDeviceCredentials,
  saveDeviceCredentials,
} from "./deviceCredentials";
import { hasStatus, type SessionContext } from "./sessionState";
import { PLAIN_KEYS, SECURE_KEYS, USER_KEYS } from "./storageKeys";
import { openUserScope } from "./userScope";
import { openUserStorage } from "./userStorage";
import {
  enterSignedOut,
  finishPendingWipe,
  isWipePending,
  wipeLocalData,
} from "./wipeLocalData";

export interface SignInOptions {
  method: EidMethod;
  /** The language of the eID provider's pages. */
  language: string;
}

/** Resolves with null if the user cancels. */
async function requestSession(
  context: SessionContext,
  { method, language }: SignInOptions,
): Promise<Session | null> {
  const { settings, signInBrowser, secureStorage, device, network } =
    context.services;
  if (!network.isOnline()) throw new AppError("no_connection");
  const result = await signInBrowser.requestAuthorization({
    authorizeUrl: `${settings.apiUrl}/auth/authorize`,
    extraParameters: { method, ui_locales: language },
  });
  if (result.status === "cancelled") return null;
  if (result.status === "error") {
    const { errorCode } = result;
    throw new AppError(
      isAppErrorCode(errorCode) ? errorCode : "sign_in_failed",
    );
  }

  // A wiped device's credentials must not be reused: confirming the wipe later
  // would revoke the new session.
  await context.runExclusive(() => finishPendingWipe(context));
  await confirmWipes(context);
  const { name, platform, formFactor } = device;
  return context.transport.publicApi.post("/auth/session", {
    body: {
      code: result.code,
      codeVerifier: result.codeVerifier,
      device: { name, platform, formFactor },
      ...(await readDeviceCredentials(secureStorage)),
    },
  });
}

/** The server issues a new device id if the old device has been blocked. */
async function canKeepLocalData(
  context: SessionContext,
  session: Session,
): Promise<boolean> {
  const { secureStorage } = context.services;
  const credentials = await readDeviceCredentials(secureStorage);
  return (
    !isWipePending(context) &&
    credentials?.deviceId === session.deviceId &&
    (await secureStorage.getItem(SECURE_KEYS.userId)) === session.user.id
  );
}

async function startSession(
  context: SessionContext,
  session: Session,
): Promise<void> {
  const { services, store } = context;
  const { secureStorage, cacheStorage } = services;
  const { user, accessToken, deviceId, deviceSecret } = session;
  const isPinForgotten = hasStatus(context, "locked");
  if (await canKeepLocalData(context, session)) enterSignedOut(context, null);
  else await wipeLocalData(context, null);

  if (isPinForgotten) {
    await secureStorage.deleteItem(SECURE_KEYS.pinVerifier);
    await disableBiometrics(context);
  }
  await resetPinAttempts(context);
  await secureStorage.setItem(SECURE_KEYS.userId, user.id);
  await saveDeviceCredentials(secureStorage, session);
  await secureStorage.setItem(SECURE_KEYS.refreshToken, session.refreshToken);
  const storage = await openUserStorage(services);
  writeJson(storage, USER_KEYS.user, user);
  storage.deleteItem(USER_KEYS.hasSeenMinorNotice);

  // Without a PIN, a restart must lead to Sign-in and not to PIN setup.
  const hasPin = !!(await secureStorage.getItem(SECURE_KEYS.pinVerifier));
  writeJson(cacheStorage.plainStore, PLAIN_KEYS.hasSession, hasPin);
  const credentials = { deviceId, deviceSecret };
  store.setState({
    status: hasPin ? "unlocked" : "pinSetup",
    scope: openUserScope(context, { user, storage, credentials, accessToken }),
  });
}

/** From the Unlock screen this is "Forgot your PIN?", and ends in a new PIN. */
export async function signIn(
  context: SessionContext,
  options: SignInOptions,
): Promise<void> {
  try {
    const session = await requestSession(context, options);
    if (!session) return;
    await context.runExclusive(() => startSession(context, session));
    void confirmWipes(context);
  } catch (error) {
    throw toAppError(error, "sign_in_failed");
  }
}
