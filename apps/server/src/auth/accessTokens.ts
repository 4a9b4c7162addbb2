import { compactVerify, SignJWT } from "jose";

import type { Context } from "../context.js";
import { ApiError } from "../errors/ApiError.js";

const ALGORITHM = "HS256";
const LIFETIME_MS = 15 * 60 * 1000;

export interface AccessTokenClaims {
  sessionId: string;
  expiresAt: Date;
}

export async function issueAccessToken(
  context: Context,
  sessionId: string,
): Promise<{ accessToken: string; expiresAt: Date }> {
  const expiresAt = new Date(context.getCurrentTime().getTime() + LIFETIME_MS);
  const accessToken = await new SignJWT()
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(sessionId)
    .setExpirationTime(expiresAt)
    .sign(context.config.accessTokenKey);
  return { accessToken, expiresAt };
}

/**
 * Verifies the signature only. The access check judges `expiresAt`, because a
 * block must be reported even for an expired token.
 */
export async function readAccessToken(
  context: Context,
  accessToken: string,
): Promise<AccessTokenClaims> {
  try {
    const { payload } = await compactVerify(
      accessToken,
      context.config.accessTokenKey,
      { algorithms: [ALGORITHM] },
    );
    // The signature proves that issueAccessToken wrote this payload.
    const { sub, exp } = JSON.parse(Buffer.from(payload).toString()) as {
      sub: string;
      exp: number;
    };
    return { sessionId: sub, expiresAt: new Date(exp * 1000) };
  } catch {
    throw new ApiError(
      "unauthenticated",
      "The Authorization header has no valid bearer token.",
    );
  }
}
