import type { Insertable, Updateable } from "kysely";

import type { Database } from "../database.js";
import type { AccessGrants, AccessLevel } from "../generated/schema.js";
import { isGrantActive } from "./access.js";

export interface GrantRow {
  id: string;
  mailboxId: string;
  granteeUserId: string;
  granteeName: string;
  accessLevel: AccessLevel;
  createdAt: Date;
  expiresAt: Date | null;
}

export async function insertGrant(
  db: Database,
  grant: Insertable<AccessGrants>,
): Promise<string> {
  const { id } = await db
    .insertInto("accessGrants")
    .values(grant)
    .returning("id")
    .executeTakeFirstOrThrow();
  return id;
}

export async function updateGrant(
  db: Database,
  grantId: string,
  changes: Updateable<AccessGrants>,
): Promise<void> {
  await db
    .updateTable("accessGrants")
    .set(changes)
    .where("id", "=", grantId)
    .execute();
}

export async function findGrantMailboxId(
  db: Database,
  grantId: string,
): Promise<string | undefined> {
  const grant = await db
    .selectFrom("accessGrants")
    .select("mailboxId")
    .where("id", "=", grantId)
    .executeTakeFirst();
  return grant?.mailboxId;
}

export function selectActiveGrants(
  db: Database,
  mailboxId: string,
  now: Date,
): Promise<GrantRow[]> {
  return db
    .selectFrom("accessGrants")
    .innerJoin("users", "users.id", "granteeUserId")
    .select([
      "accessGrants.id",
      "accessGrants.mailboxId",
      "granteeUserId",
      "users.name as granteeName",
      "accessLevel",
      "createdAt",
      "expiresAt",
    ])
    .where("accessGrants.mailboxId", "=", mailboxId)
    .where(isGrantActive(now))
    .orderBy("users.name")
    .execute();
}
