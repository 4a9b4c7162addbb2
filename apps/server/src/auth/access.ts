import type { Context } from "../context.js";
import {
  type AccessFacts,
  findAccessFacts,
} from "../db/repositories/access.js";
import { ApiError, createNotFoundError } from "../errors/ApiError.js";
import type { AccessTokenClaims } from "./accessTokens.js";

export type AccessLevel = "read" | "full";

export interface AccessTarget {
  resource: "mailbox" | "folder" | "message" | "attachment";
  id: string | null;
  level: AccessLevel;
}

/** A signed-in user on one device. */
export interface Caller extends AccessTokenClaims {
  userId: string;
  userName: string;
  deviceId: string;
}

/** A caller with access to one mailbox. */
export interface Viewer extends Caller {
  mailboxId: string;
  accessLevel: AccessLevel;
  isOwner: boolean;
}

function assertSessionActive(
  facts: AccessFacts | undefined,
  claims: AccessTokenClaims,
  now: Date,
): asserts facts is AccessFacts {
  if (facts?.deviceBlockedAt) {
    throw new ApiError("device_blocked", "This device is blocked.");
  }
  if (!facts || facts.sessionRevokedAt) {
    throw new ApiError("session_revoked", "The session has ended.");
  }
  if (claims.expiresAt <= now) {
    throw new ApiError("token_expired", "The access token has expired.");
  }
}

function createCaller(
  claims: AccessTokenClaims,
  { userId, userName, deviceId }: AccessFacts,
): Caller {
  return {
    sessionId: claims.sessionId,
    expiresAt: claims.expiresAt,
    userId,
    userName,
    deviceId,
  };
}

export function assertFullAccess(accessLevel: AccessLevel): void {
  if (accessLevel !== "full") {
    throw new ApiError(
      "read_only_access",
      'This action needs accessLevel "full"; the caller has "read".',
    );
  }
}

/** The access check for a request that concerns no particular mailbox. */
export async function checkSession(
  context: Context,
  claims: AccessTokenClaims,
): Promise<Caller> {
  const now = context.getCurrentTime();
  const facts = await findAccessFacts(
    context.db,
    claims.sessionId,
    { resource: "mailbox", id: null },
    now,
  );
  assertSessionActive(facts, claims, now);
  return createCaller(claims, facts);
}

/**
 * The access check. It reads the device, session and grants on every request,
 * so a block or revocation holds at once on every server process. A resource
 * outside the caller's mailboxes is indistinguishable from a missing one.
 */
export async function checkAccess(
  context: Context,
  claims: AccessTokenClaims,
  target: AccessTarget,
): Promise<Viewer> {
  const now = context.getCurrentTime();
  const facts = await findAccessFacts(
    context.db,
    claims.sessionId,
    target,
    now,
  );
  assertSessionActive(facts, claims, now);

  const { mailboxId } = facts;
  const isOwner = mailboxId === facts.ownMailboxId;
  const accessLevel = isOwner ? "full" : facts.grantedLevel;
  if (!mailboxId || !accessLevel) throw createNotFoundError(target.resource);
  if (target.level === "full") assertFullAccess(accessLevel);
  return { ...createCaller(claims, facts), mailboxId, accessLevel, isOwner };
}
