import { sql } from "kysely";

import type { Mailbox } from "../../api/mailboxes/schemas.js";
import type { Database } from "../database.js";
import type { MailboxKind } from "../generated/schema.js";
import { isGrantActive } from "./access.js";
import { insertSystemFolders } from "./folders.js";
import { countUnreadMessages } from "./unreadCounts.js";

interface MailboxOwner {
  kind: MailboxKind;
  /** The HMAC of a national ID, or a business number. */
  ownerKey: string;
  ownerName: string;
}

export interface MailboxRow extends MailboxOwner {
  id: string;
}

export function findMailboxByOwnerKey(
  db: Database,
  ownerKey: string,
): Promise<MailboxRow | undefined> {
  return db
    .selectFrom("mailboxes")
    .selectAll()
    .where("ownerKey", "=", ownerKey)
    .executeTakeFirst();
}

export function getMailbox(
  db: Database,
  mailboxId: string,
): Promise<MailboxRow> {
  return db
    .selectFrom("mailboxes")
    .selectAll()
    .where("id", "=", mailboxId)
    .executeTakeFirstOrThrow();
}

/** Creates the mailbox with its system folders, unless it exists. Its name is kept. */
export async function ensureMailbox(
  transaction: Database,
  owner: MailboxOwner,
): Promise<MailboxRow> {
  const existing = await findMailboxByOwnerKey(transaction, owner.ownerKey);
  if (existing) return existing;

  const created = await transaction
    .insertInto("mailboxes")
    .values(owner)
    .onConflict((conflict) => conflict.column("ownerKey").doNothing())
    .returningAll()
    .executeTakeFirst();
  // A concurrent transaction created it, and has now committed.
  if (!created) return ensureMailbox(transaction, owner);

  await insertSystemFolders(transaction, created.id);
  return created;
}

export async function renameMailbox(
  db: Database,
  mailboxId: string,
  ownerName: string,
): Promise<void> {
  await db
    .updateTable("mailboxes")
    .set({ ownerName })
    .where("id", "=", mailboxId)
    .execute();
}

/**
 * Runs `action` in a transaction that excludes other moves, sends, purges and
 * folder changes in this mailbox. Reads and deliveries do not wait for it.
 */
export function runWithMailboxLock<Result>(
  db: Database,
  mailboxId: string,
  action: (transaction: Database, mailbox: MailboxRow) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (transaction) => {
    const mailbox = await transaction
      .selectFrom("mailboxes")
      .selectAll()
      .where("id", "=", mailboxId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    return action(transaction, mailbox);
  });
}

export async function selectAccessibleMailboxes(
  db: Database,
  userId: string,
  now: Date,
): Promise<Mailbox[]> {
  const { rows } = await sql<Mailbox>`
    with access as (
      select mailbox_id, true as is_owner, 'full'::access_level as access_level from users where id = ${userId}
      union all
      select mailbox_id, false, max(access_level) from access_grants
      where grantee_user_id = ${userId} and ${isGrantActive(now)} group by mailbox_id
    )
    select mailboxes.id, owner_name, access_level,
      case when is_owner then 'self' when kind = 'person' then 'delegated' else 'organisation' end as owner_type,
      (select sum(${countUnreadMessages(userId, sql`access_level = 'read'`)})::integer
        from folders where folders.mailbox_id = mailboxes.id and folders.kind <> 'trash') as unread_count
    from access join mailboxes on mailboxes.id = access.mailbox_id
    order by is_owner desc, kind, owner_name`.execute(db);
  return rows;
}
