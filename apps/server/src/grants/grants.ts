import type { AccessLevel } from "../auth/access.js";
import type { Context } from "../context.js";
import { insertAuditEvent } from "../db/repositories/auditEvents.js";
import {
  type GrantRow,
  insertGrant,
  selectActiveGrants,
  updateGrant,
} from "../db/repositories/grants.js";
import { runWithMailboxLock } from "../db/repositories/mailboxes.js";
import { getUser } from "../db/repositories/users.js";
import { createFieldError } from "../errors/ApiError.js";

interface GrantChange {
  mailboxId: string;
  /** Null when an operator acts. */
  actorUserId: string | null;
}

interface NewGrant extends GrantChange {
  granteeUserId: string;
  accessLevel: AccessLevel;
  expiresAt: Date | null;
}

/**
 * Returns the grant's id. A second grant to the same person replaces the terms
 * of the first, so that one revocation always ends their access.
 */
export function grantAccess(
  context: Context,
  { actorUserId, ...grant }: NewGrant,
): Promise<string> {
  const { mailboxId, granteeUserId, accessLevel, expiresAt } = grant;
  const now = context.getCurrentTime();
  return runWithMailboxLock(context.db, mailboxId, async (transaction) => {
    const grantee = await getUser(transaction, granteeUserId);
    if (grantee.mailboxId === mailboxId) {
      throw createFieldError("grantee", "invalid", "is the mailbox's owner");
    }

    const grants = await selectActiveGrants(transaction, mailboxId, now);
    const existing = grants.find(
      (active) => active.granteeUserId === granteeUserId,
    );
    const isUnchanged =
      existing?.accessLevel === accessLevel &&
      existing.expiresAt?.getTime() === expiresAt?.getTime();
    if (isUnchanged) return existing.id;

    await insertAuditEvent(transaction, {
      mailboxId,
      type: "access_granted",
      actorUserId,
      details: { granteeName: grantee.name },
      createdAt: now,
    });
    if (!existing) {
      return insertGrant(transaction, { ...grant, createdAt: now });
    }
    await updateGrant(transaction, existing.id, { accessLevel, expiresAt });
    return existing.id;
  });
}

/** Returns undefined if the mailbox has no active grant with this id. */
export function revokeGrant(
  context: Context,
  grantId: string,
  { mailboxId, actorUserId }: GrantChange,
): Promise<GrantRow | undefined> {
  const now = context.getCurrentTime();
  return runWithMailboxLock(context.db, mailboxId, async (transaction) => {
    const grants = await selectActiveGrants(transaction, mailboxId, now);
    const grant = grants.find(({ id }) => id === grantId);
    if (!grant) return undefined;

    await updateGrant(transaction, grantId, { revokedAt: now });
    await insertAuditEvent(transaction, {
      mailboxId,
      type: "access_revoked",
      actorUserId,
      details: { granteeName: grant.granteeName },
      createdAt: now,
    });
    return grant;
  });
}
