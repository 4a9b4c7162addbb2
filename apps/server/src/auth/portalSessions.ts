import type { Context } from "../context.js";
import {
  deleteOldPortalSessions,
  deletePortalSession,
  insertPortalSession,
  type PortalSessionCutoffs,
  type PortalUser,
  touchPortalSession,
} from "../db/repositories/portalSessions.js";
import { HOUR_MS, MINUTE_MS, subtractDuration } from "../time.js";
import { generateSecret, hashSecret } from "./secrets.js";
import { redeemSignInCode } from "./signInCodes.js";

// Short, because the portal is used on borrowed phones.
const IDLE_TIMEOUT_MS = 15 * MINUTE_MS;
const LIFETIME_MS = HOUR_MS;

function getCutoffs(now: Date): PortalSessionCutoffs {
  return {
    createdAt: subtractDuration(now, LIFETIME_MS),
    lastUsedAt: subtractDuration(now, IDLE_TIMEOUT_MS),
  };
}

/** Returns the session token. */
export async function createPortalSession(
  context: Context,
  code: string,
  codeVerifier: string,
): Promise<string> {
  const now = context.getCurrentTime();
  const token = generateSecret();
  await context.db.transaction().execute(async (transaction) => {
    const user = await redeemSignInCode(
      transaction,
      { client: "portal", code, codeVerifier },
      now,
    );
    await insertPortalSession(transaction, {
      tokenHash: hashSecret(token),
      userId: user.id,
      createdAt: now,
      lastUsedAt: now,
    });
  });
  return token;
}

export function findPortalUser(
  context: Context,
  token: string,
): Promise<PortalUser | undefined> {
  const now = context.getCurrentTime();
  return touchPortalSession(
    context.db,
    hashSecret(token),
    getCutoffs(now),
    now,
  );
}

export function endPortalSession(
  { db }: Context,
  token: string,
): Promise<void> {
  return deletePortalSession(db, hashSecret(token));
}

export function deleteExpiredPortalSessions(context: Context): Promise<void> {
  return deleteOldPortalSessions(
    context.db,
    getCutoffs(context.getCurrentTime()),
  );
}
