import { throwIfAborted } from "../api/abortSignals";
import {
  AppError,
  hasErrorCode,
  isAuthenticationError,
} from "../errors/AppError";
import type { DeviceCredentials } from "./deviceCredentials";
import { expireSession } from "./endSession";
import type { SessionContext } from "./sessionState";
import { SECURE_KEYS } from "./storageKeys";

/**
 * Rotates the refresh token and returns an access token. Only a refusal ends
 * the session: after a lost response the stored token is still valid.
 */
export async function renewToken(
  context: SessionContext,
  credentials: DeviceCredentials,
  sessionSignal: AbortSignal,
): Promise<string> {
  const { secureStorage } = context.services;

  /** A renewal that outlives its session must not touch the next one. */
  function runInSession<Result>(task: () => Promise<Result>): Promise<Result> {
    return context.runExclusive(() => {
      throwIfAborted(sessionSignal);
      return task();
    });
  }

  try {
    const refreshToken = await runInSession(() =>
      secureStorage.getItem(SECURE_KEYS.refreshToken),
    );
    if (!refreshToken) throw new AppError("unauthenticated");
    const tokens = await context.transport.publicApi.post("/auth/refresh", {
      body: { refreshToken, ...credentials },
      signal: sessionSignal,
    });
    await runInSession(() =>
      secureStorage.setItem(SECURE_KEYS.refreshToken, tokens.refreshToken),
    );
    return tokens.accessToken;
  } catch (error) {
    const isRefused =
      isAuthenticationError(error) || hasErrorCode(error, "device_not_found");
    if (isRefused) await runInSession(() => expireSession(context));
    throw error;
  }
}
