import type { Selectable, Updateable } from "kysely";

import type { Database } from "../database.js";
import type { Users } from "../generated/schema.js";

export type UserRow = Selectable<Users>;

export function upsertUser(
  db: Database,
  user: Pick<
    UserRow,
    "mailboxId" | "nationalIdHash" | "nationalIdCiphertext" | "name"
  >,
): Promise<UserRow> {
  return (
    db
      .insertInto("users")
      .values(user)
      // An update that changes nothing, so that an existing row is returned too.
      // Setting a unique column would block every insert that refers to the user.
      .onConflict((conflict) =>
        conflict
          .column("nationalIdHash")
          .doUpdateSet(({ ref }) => ({ name: ref("users.name") })),
      )
      .returningAll()
      .executeTakeFirstOrThrow()
  );
}

export function getUser(db: Database, userId: string): Promise<UserRow> {
  return db
    .selectFrom("users")
    .selectAll()
    .where("id", "=", userId)
    .executeTakeFirstOrThrow();
}

export function findUserByNationalIdHash(
  db: Database,
  nationalIdHash: string,
): Promise<UserRow | undefined> {
  return db
    .selectFrom("users")
    .selectAll()
    .where("nationalIdHash", "=", nationalIdHash)
    .executeTakeFirst();
}

export function updateUser(
  db: Database,
  userId: string,
  changes: Updateable<Users>,
): Promise<UserRow> {
  return db
    .updateTable("users")
    .set(changes)
    .where("id", "=", userId)
    .returningAll()
    .executeTakeFirstOrThrow();
}
