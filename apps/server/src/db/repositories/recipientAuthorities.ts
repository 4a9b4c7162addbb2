import type { Selectable } from "kysely";

import type { Database } from "../database.js";
import type { Authorities } from "../generated/schema.js";

export function findEnabledAuthority(
  db: Database,
  authorityId: string,
): Promise<Selectable<Authorities> | undefined> {
  return db
    .selectFrom("authorities")
    .selectAll()
    .where("id", "=", authorityId)
    .where("disabledAt", "is", null)
    .executeTakeFirst();
}
