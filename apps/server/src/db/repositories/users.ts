import type { Selectable } from "kysely";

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
      .onConflict((conflict) =>
        conflict
          .column("nationalIdHash")
          .doUpdateSet({ mailboxId: user.mailboxId }),
      )
      .returningAll()
      .executeTakeFirstOrThrow()
  );
}
