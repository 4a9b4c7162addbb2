import { type Insertable, type Selectable, sql } from "kysely";

import type { Sector } from "../../api/commonSchemas.js";
import type { Database } from "../database.js";
import type { AuthorityKeys } from "../generated/schema.js";

export interface AuthenticatedAuthority {
  id: string;
  name: string;
  sector: Sector;
  keyId: string;
}

export function findAuthorityByKeyHash(
  db: Database,
  keyHash: string,
): Promise<AuthenticatedAuthority | undefined> {
  return db
    .selectFrom("authorityKeys")
    .innerJoin("authorities", "authorities.id", "authorityKeys.authorityId")
    .select(["authorities.id", "name", "sector", "authorityKeys.id as keyId"])
    .where("keyHash", "=", keyHash)
    .where("revokedAt", "is", null)
    .where("disabledAt", "is", null)
    .executeTakeFirst();
}

/** Returns the key's id, also if the key is already stored. */
export async function upsertAuthorityKey(
  db: Database,
  key: Insertable<AuthorityKeys>,
): Promise<string> {
  const { id } = await db
    .insertInto("authorityKeys")
    .values(key)
    // An update that changes nothing, so that an existing row is returned too.
    .onConflict((conflict) =>
      conflict.column("keyHash").doUpdateSet({ keyHash: key.keyHash }),
    )
    .returning("id")
    .executeTakeFirstOrThrow();
  return id;
}

export function selectAuthorityKeys(
  db: Database,
  authorityId: string,
): Promise<
  Pick<Selectable<AuthorityKeys>, "id" | "createdAt" | "revokedAt">[]
> {
  return db
    .selectFrom("authorityKeys")
    .select(["id", "createdAt", "revokedAt"])
    .where("authorityId", "=", authorityId)
    .orderBy("createdAt")
    .execute();
}

/** Returns false if no key has this id. */
export async function revokeAuthorityKey(
  db: Database,
  keyId: string,
  now: Date,
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable("authorityKeys")
    .set({ revokedAt: sql`coalesce(revoked_at, ${now})` })
    .where("id", "=", keyId)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}
