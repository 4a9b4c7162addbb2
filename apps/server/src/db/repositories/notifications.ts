import { type Insertable, sql } from "kysely";

import type { Database } from "../database.js";
import type {
  DevicePlatform,
  Language,
  SentNotifications,
} from "../generated/schema.js";
import { isGrantActive } from "./access.js";

export interface Notification {
  id: string;
  /** All in one mailbox. */
  messageIds: string[];
  isReminder: boolean;
}

export interface PushRecipient {
  deviceId: string;
  pushToken: string;
  platform: DevicePlatform;
  language: Language;
  mailboxName: string;
}

/** The signed-in devices whose user may read one of the messages, has not, and wants to know. */
export async function selectPushRecipients(
  db: Database,
  { messageIds, isReminder }: Notification,
  now: Date,
): Promise<PushRecipient[]> {
  // The subquery hides the number of ids. Knowing it, PostgreSQL would plan the
  // statement on every call, which takes longer than running it.
  const { rows } = await sql<PushRecipient>`
    select distinct devices.id as device_id, push_token, platform, language,
      mailboxes.owner_name as mailbox_name
    from messages
    join mailboxes on mailboxes.id = messages.mailbox_id
    cross join lateral (
      select id as user_id, 'full'::access_level as access_level
      from users where mailbox_id = mailboxes.id
      union all
      select grantee_user_id, access_level from access_grants
      where mailbox_id = mailboxes.id and ${isGrantActive(now)}
    ) as viewers
    join devices on devices.user_id = viewers.user_id
    where messages.id = any(array(select unnest(${messageIds}::uuid[])))
      and opened_at is null and trashed_at is null
      and (viewers.access_level = 'full' or not exists (
        select from message_views where message_id = messages.id and user_id = viewers.user_id))
      and push_token is not null and blocked_at is null
      and exists (select from sessions where device_id = devices.id and revoked_at is null)
      and notifications_enabled and (reminders_enabled or not ${isReminder})
      and mailboxes.id <> all(muted_mailbox_ids)`.execute(db);
  return rows;
}

/** Returns false if this device already has this notification. */
export async function insertSentNotification(
  transaction: Database,
  row: Insertable<SentNotifications>,
): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await transaction
    .insertInto("sentNotifications")
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  return Boolean(numInsertedOrUpdatedRows);
}

export async function deleteSentNotifications(
  db: Database,
  sentBefore: Date,
): Promise<void> {
  await db
    .deleteFrom("sentNotifications")
    .where("sentAt", "<", sentBefore)
    .execute();
}

export async function removePushToken(
  db: Database,
  pushToken: string,
): Promise<void> {
  await db
    .updateTable("devices")
    .set({ pushToken: null })
    .where("pushToken", "=", pushToken)
    .execute();
}

interface ClaimedReminders {
  claimedCount: number;
  unopenedIds: string[] | null;
}

/** Clears up to `limit` due reminder times, and returns one row per mailbox. */
export async function claimDueReminders(
  transaction: Database,
  now: Date,
  limit: number,
): Promise<ClaimedReminders[]> {
  const { rows } = await sql<ClaimedReminders>`
    with claimed as (
      update messages set remind_at = null
      where id = any(array(
        select id from messages where remind_at <= ${now}
        order by remind_at limit ${limit} for no key update skip locked))
      returning id, mailbox_id, opened_at
    )
    select count(*)::integer as claimed_count,
      array_agg(id) filter (where opened_at is null) as unopened_ids
    from claimed group by mailbox_id`.execute(transaction);
  return rows;
}
