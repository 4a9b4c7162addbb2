import { type Insertable, type Selectable, sql } from "kysely";

import type { Database } from "../database.js";
import type { InboxEntries } from "../generated/schema.js";
import { deleteUnusedContents, type StoredFile } from "./contents.js";

export interface InboxEntryRow extends Selectable<InboxEntries> {
  authorName: string;
  authorCiphertext: string;
  ownerKey: string;
  ownerName: string;
  /** Both are null for an organisation. */
  ownerUserId: string | null;
  ownerCiphertext: string | null;
}

export async function insertInboxEntry(
  transaction: Database,
  entry: Insertable<InboxEntries>,
  files: StoredFile[],
): Promise<void> {
  const { id: entryId } = await transaction
    .insertInto("inboxEntries")
    .values(entry)
    .returning("id")
    .executeTakeFirstOrThrow();
  if (files.length === 0) return;
  const rows = files.map(
    ({ contentId, fileName, mimeType, sizeBytes }, sortOrder) => ({
      entryId,
      contentId,
      fileName,
      mimeType,
      sizeBytes,
      sortOrder,
    }),
  );
  await transaction.insertInto("inboxAttachments").values(rows).execute();
}

export function selectPendingEntries(
  db: Database,
  authorityId: string,
  {
    afterSequenceNumber,
    limit,
  }: { afterSequenceNumber: string; limit: number },
): Promise<InboxEntryRow[]> {
  return db
    .selectFrom("inboxEntries")
    .innerJoin("users as author", "author.id", "userId")
    .innerJoin("mailboxes", "mailboxes.id", "inboxEntries.mailboxId")
    .leftJoin("users as owner", "owner.mailboxId", "mailboxes.id")
    .selectAll("inboxEntries")
    .select([
      "author.name as authorName",
      "author.nationalIdCiphertext as authorCiphertext",
      "ownerKey",
      "ownerName",
      "owner.id as ownerUserId",
      "owner.nationalIdCiphertext as ownerCiphertext",
    ])
    .where("authorityId", "=", authorityId)
    .where("acknowledgedAt", "is", null)
    .where("sequenceNumber", ">", afterSequenceNumber)
    .orderBy("sequenceNumber")
    .limit(limit)
    .execute();
}

export function selectInboxAttachments(
  db: Database,
  entryIds: string[],
): Promise<(StoredFile & { id: string; entryId: string })[]> {
  return db
    .selectFrom("inboxAttachments")
    .selectAll()
    .where(sql<boolean>`entry_id = any(${entryIds})`)
    .orderBy("sortOrder")
    .execute();
}

export function findInboxAttachment(
  db: Database,
  authorityId: string,
  attachmentId: string,
): Promise<StoredFile | undefined> {
  return db
    .selectFrom("inboxAttachments")
    .innerJoin("inboxEntries", "inboxEntries.id", "entryId")
    .select(["contentId", "fileName", "mimeType", "sizeBytes"])
    .where("inboxAttachments.id", "=", attachmentId)
    .where("authorityId", "=", authorityId)
    .executeTakeFirst();
}

/** Records the first acknowledgement on the entry and the user's copy, and returns its time. */
export async function setAcknowledgedAt(
  db: Database,
  authorityId: string,
  entryId: string,
  now: Date,
): Promise<Date | undefined> {
  const { rows } = await sql<{ acknowledgedAt: Date }>`
    with entry as (
      update inbox_entries set acknowledged_at = coalesce(acknowledged_at, ${now})
      where id = ${entryId} and authority_id = ${authorityId}
      returning type, message_id, acknowledged_at
    ), message as (
      update messages set acknowledged_at = entry.acknowledged_at
      from entry where messages.id = entry.message_id and entry.type = 'message'
    )
    select acknowledged_at from entry`.execute(db);
  return rows[0]?.acknowledgedAt;
}

/** Deletes up to `limit` entries with the content that only they use, and returns their count. */
export async function deleteAcknowledgedEntries(
  transaction: Database,
  acknowledgedBefore: Date,
  limit: number,
): Promise<number> {
  const entries = await transaction
    .selectFrom("inboxEntries")
    .select("id")
    .where("acknowledgedAt", "<", acknowledgedBefore)
    .limit(limit)
    .forUpdate()
    .skipLocked()
    .execute();
  const entryIds = entries.map(({ id }) => id);
  const attachments = await selectInboxAttachments(transaction, entryIds);
  await transaction
    .deleteFrom("inboxEntries")
    .where(sql<boolean>`id = any(${entryIds})`)
    .execute();
  await deleteUnusedContents(
    transaction,
    attachments.map(({ contentId }) => contentId),
  );
  return entries.length;
}
