import type { Insertable } from "kysely";

import type { Database } from "../database.js";
import type { AuditEvents } from "../generated/schema.js";

export async function insertAuditEvent(
  db: Database,
  event: Insertable<AuditEvents>,
): Promise<void> {
  await db.insertInto("auditEvents").values(event).execute();
}
