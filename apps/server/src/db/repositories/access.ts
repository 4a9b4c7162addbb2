import { type RawBuilder, sql } from "kysely";

import type { AccessLevel, AccessTarget } from "../../auth/access.js";
import type { Database } from "../database.js";

export interface AccessFacts {
  userId: string;
  userName: string;
  ownMailboxId: string;
  deviceId: string;
  deviceBlockedAt: Date | null;
  sessionRevokedAt: Date | null;
  /** The mailbox that holds the target, if the target exists for this user. */
  mailboxId: string | null;
  grantedLevel: AccessLevel | null;
}

/** The condition for a row of `access_grants` to be in force at `now`. */
export function isGrantActive(now: Date): RawBuilder<boolean> {
  return sql`(access_grants.revoked_at is null
    and (access_grants.expires_at is null or access_grants.expires_at > ${now}))`;
}

/** A draft, and an upload that no sent message uses, exist only for their author. */
function selectTargetMailbox({
  resource,
  id,
}: Omit<AccessTarget, "level">): RawBuilder<unknown> {
  switch (resource) {
    case "mailbox":
      return sql`select ${id}::uuid as mailbox_id`;
    case "folder":
      return sql`select mailbox_id from folders where id = ${id}`;
    case "message":
      return sql`select mailbox_id from messages
        where id = ${id} and (not is_draft or author_user_id = users.id)`;
    case "attachment":
      return sql`select mailbox_id from attachments
        where id = ${id} and (uploader_user_id = users.id or exists (
          select from message_attachments
          join messages on messages.id = message_id
          where attachment_id = attachments.id and not is_draft and role <> 'technical'))`;
  }
}

export async function findAccessFacts(
  db: Database,
  sessionId: string,
  target: Omit<AccessTarget, "level">,
  now: Date,
): Promise<AccessFacts | undefined> {
  const { rows } = await sql<AccessFacts>`
    select users.id as user_id, users.name as user_name, users.mailbox_id as own_mailbox_id,
      devices.id as device_id, devices.blocked_at as device_blocked_at,
      sessions.revoked_at as session_revoked_at, target.mailbox_id,
      (select max(access_level) from access_grants
        where grantee_user_id = users.id and access_grants.mailbox_id = target.mailbox_id
          and ${isGrantActive(now)}) as granted_level
    from sessions
    join devices on devices.id = sessions.device_id
    join users on users.id = devices.user_id
    left join lateral (${selectTargetMailbox(target)}) as target on true
    where sessions.id = ${sessionId}`.execute(db);
  return rows[0];
}
