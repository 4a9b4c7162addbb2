// A token is `<session id>.<expiry in ms>.<HMAC>`. Only this server reads it, so
// it needs no JWT, whose asynchronous WebCrypto calls would slow every request.
import { sign, unsign } from "cookie-signature";

import type { Context } from "../context.js";
import { ApiError } from "../errors/ApiError.js";
import { addDuration, MINUTE_MS } from "../time.js";

const LIFETIME_MS = 15 * MINUTE_MS;

export interface AccessTokenClaims {
  sessionId: string;
  expiresAt: Date;
}

export function issueAccessToken(
  context: Context,
  sessionId: string,
): { accessToken: string; expiresAt: Date } {
  const expiresAt = addDuration(context.getCurrentTime(), LIFETIME_MS);
  const payload = `${sessionId}.${expiresAt.getTime()}`;
  return {
    accessToken: sign(payload, context.config.accessTokenKey),
    expiresAt,
  };
}

/**
 * Verifies the signature only. The access check judges `expiresAt`, because a
 * block must be reported even for an expired token.
 */
export function readAccessToken(
  context: Context,
  accessToken: string,
): AccessTokenClaims {
  const payload = unsign(accessToken, context.config.accessTokenKey);
  const [sessionId, expiryTime] = payload ? payload.split(".") : [];
  if (!sessionId || !expiryTime) {
    throw new ApiError(
      "unauthenticated",
      "The Authorization header has no valid bearer token.",
    );
  }
  return { sessionId, expiresAt: new Date(Number(expiryTime)) };
}
