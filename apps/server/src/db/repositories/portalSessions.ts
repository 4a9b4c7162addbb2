import type { Insertable } from "kysely";

import type { Database } from "../database.js";
import type { PortalSessions } from "../generated/schema.js";

export interface PortalUser {
  id: string;
  name: string;
  mailboxId: string;
}

/** A session is valid while both of its times are later than these. */
export interface PortalSessionCutoffs {
  createdAt: Date;
  lastUsedAt: Date;
}

export async function insertPortalSession(
  db: Database,
  session: Insertable<PortalSessions>,
): Promise<void> {
  await db.insertInto("portalSessions").values(session).execute();
}

/** Records a use of the session and returns its user, if it is still valid. */
export function touchPortalSession(
  db: Database,
  tokenHash: string,
  cutoffs: PortalSessionCutoffs,
  now: Date,
): Promise<PortalUser | undefined> {
  return db
    .updateTable("portalSessions")
    .from("users")
    .set({ lastUsedAt: now })
    .whereRef("users.id", "=", "userId")
    .where("tokenHash", "=", tokenHash)
    .where("createdAt", ">", cutoffs.createdAt)
    .where("lastUsedAt", ">", cutoffs.lastUsedAt)
    .returning(["users.id", "users.name", "users.mailboxId"])
    .executeTakeFirst();
}

export async function deletePortalSession(
  db: Database,
  tokenHash: string,
): Promise<void> {
  await db
    .deleteFrom("portalSessions")
    .where("tokenHash", "=", tokenHash)
    .execute();
}

export async function deleteOldPortalSessions(
  db: Database,
  cutoffs: PortalSessionCutoffs,
): Promise<void> {
  await db
    .deleteFrom("portalSessions")
    .where("lastUsedAt", "<=", cutoffs.lastUsedAt)
    .execute();
}
