import { type Selectable, sql } from "kysely";

import type { Database } from "../database.js";
import type { Authorities } from "../generated/schema.js";

export type AuthorityRow = Selectable<Authorities>;

export function selectAuthorities(db: Database): Promise<AuthorityRow[]> {
  return db.selectFrom("authorities").selectAll().execute();
}

export function findAuthority(
  db: Database,
  id: string,
): Promise<AuthorityRow | undefined> {
  return db
    .selectFrom("authorities")
    .selectAll()
    .where("id", "=", id)
    .executeTakeFirst();
}

export async function findEnabledAuthority(
  db: Database,
  id: string,
): Promise<AuthorityRow | undefined> {
  const authority = await findAuthority(db, id);
  return authority?.disabledAt ? undefined : authority;
}

/** The enabled authorities, with the time of the user's last message to each. */
export function selectDirectory(
  db: Database,
  userId: string,
): Promise<
  (Omit<AuthorityRow, "disabledAt"> & { lastContactedAt: Date | null })[]
> {
  return db
    .selectFrom("authorities")
    .leftJoin(
      db
        .selectFrom("sendReceipts")
        .select(["authorityId", sql<Date>`max(sent_at)`.as("lastContactedAt")])
        .where("authorUserId", "=", userId)
        .groupBy("authorityId")
        .as("contacts"),
      (join) => join.onRef("authorityId", "=", "id"),
    )
    .select([
      "id",
      "name",
      "sector",
      "topics",
      "acceptsMessages",
      "lastContactedAt",
    ])
    .where("disabledAt", "is", null)
    .execute();
}

/** An existing authority stays enabled or disabled. */
export async function upsertAuthority(
  db: Database,
  authority: Omit<AuthorityRow, "disabledAt">,
): Promise<void> {
  await db
    .insertInto("authorities")
    .values(authority)
    .onConflict((conflict) => conflict.column("id").doUpdateSet(authority))
    .execute();
}

export async function setDisabledAt(
  db: Database,
  id: string,
  disabledAt: Date | null,
): Promise<void> {
  await db
    .updateTable("authorities")
    .set({ disabledAt })
    .where("id", "=", id)
    .execute();
}
