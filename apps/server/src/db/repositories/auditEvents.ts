import { type Insertable, sql } from "kysely";

import type { Database } from "../database.js";
import type {
  AuditEvents,
  AuditEventType,
  EidMethod,
} from "../generated/schema.js";

/** Names as they were at the time. A sign-in without `deviceName` was in the portal. */
type AuditDetails = {
  deviceName?: string;
  eidMethod?: EidMethod;
  granteeName?: string;
};

export interface AuditEventRow {
  id: string;
  type: AuditEventType;
  /** Null when an operator acted. */
  actorName: string | null;
  details: AuditDetails;
  /** Of an opened message; null once it is purged. */
  subject: string | null;
  senderName: string | null;
  createdAt: Date;
}

export async function insertAuditEvent(
  db: Database,
  event: Omit<Insertable<AuditEvents>, "details"> & { details?: AuditDetails },
): Promise<void> {
  await db.insertInto("auditEvents").values(event).execute();
}

/** Newest first. */
export function selectAuditEvents(
  db: Database,
  mailboxId: string,
  { beforeId, limit }: { beforeId: string | undefined; limit: number },
): Promise<AuditEventRow[]> {
  const query = db
    .selectFrom("auditEvents")
    .leftJoin("users", "users.id", "actorUserId")
    .leftJoin("messages", "messages.id", "messageId")
    .select([
      "auditEvents.id",
      "type",
      "users.name as actorName",
      sql<AuditDetails>`details`.as("details"),
      "subject",
      "senderName",
      "createdAt",
    ])
    .where("auditEvents.mailboxId", "=", mailboxId)
    .orderBy("auditEvents.id", "desc")
    .limit(limit);
  return (
    beforeId ? query.where("auditEvents.id", "<", beforeId) : query
  ).execute();
}
