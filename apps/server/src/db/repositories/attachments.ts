import { type RawBuilder, type SelectQueryBuilder, sql } from "kysely";

import type { Viewer } from "../../auth/access.js";
import type { Database } from "../database.js";
import type { AttachmentRole, DB } from "../generated/schema.js";
import { deleteUnusedContents, type StoredFile } from "./contents.js";

interface AttachmentRow extends StoredFile {
  id: string;
}

export interface MessageAttachmentRow extends AttachmentRow {
  role: AttachmentRole;
}

interface AttachmentOrigin {
  mailboxId: string;
  uploaderUserId: string | null;
  createdAt: Date | string;
}

const COLUMNS = [
  "attachments.id",
  "contentId",
  "fileName",
  "mimeType",
  "sizeBytes",
] as const;

/** The statement's text is the same for any number of rows, so it is prepared once. */
export function buildAttachmentInsert(
  origin: AttachmentOrigin,
  attachments: AttachmentRow[],
): RawBuilder<unknown> {
  const getColumn = (name: keyof AttachmentRow): unknown[] =>
    attachments.map((attachment) => attachment[name]);
  return sql`
    insert into attachments (mailbox_id, uploader_user_id, created_at, id, content_id, file_name, mime_type, size_bytes)
    select ${origin.mailboxId}, ${origin.uploaderUserId}, ${origin.createdAt}, *
    from unnest(${getColumn("id")}::uuid[], ${getColumn("contentId")}::uuid[], ${getColumn("fileName")}::text[],
      ${getColumn("mimeType")}::text[], ${getColumn("sizeBytes")}::integer[])`;
}

export async function insertAttachments(
  db: Database,
  origin: AttachmentOrigin,
  attachments: AttachmentRow[],
): Promise<void> {
  await buildAttachmentInsert(origin, attachments).execute(db);
}

export function buildLinkInsert(
  messageId: string,
  attachments: MessageAttachmentRow[],
): RawBuilder<unknown> {
  const ids = attachments.map(({ id }) => id);
  const roles = attachments.map(({ role }) => role);
  return sql`
    insert into message_attachments (message_id, attachment_id, role, sort_order)
    select ${messageId}, id, role, ordinality - 1
    from unnest(${ids}::uuid[], ${roles}::attachment_role[]) with ordinality as links (id, role)`;
}

export function findAttachment(
  db: Database,
  attachmentId: string,
): Promise<AttachmentRow | undefined> {
  return db
    .selectFrom("attachments")
    .select(COLUMNS)
    .where("id", "=", attachmentId)
    .executeTakeFirst();
}

/** The attachments that users see, in order: no technical documents. */
export function buildVisibleAttachmentsQuery(
  db: Database,
  messageId: string,
): SelectQueryBuilder<
  DB,
  "messageAttachments" | "attachments",
  MessageAttachmentRow
> {
  return db
    .selectFrom("messageAttachments")
    .innerJoin("attachments", "attachments.id", "attachmentId")
    .select([...COLUMNS, "role"])
    .where("messageId", "=", messageId)
    .where("role", "<>", "technical")
    .orderBy("sortOrder");
}

export function selectVisibleAttachments(
  db: Database,
  messageId: string,
): Promise<MessageAttachmentRow[]> {
  return buildVisibleAttachmentsQuery(db, messageId).execute();
}

/** Those of `attachmentIds` that the viewer uploaded to this mailbox. */
export function selectUploads(
  db: Database,
  viewer: Viewer,
  attachmentIds: string[],
): Promise<AttachmentRow[]> {
  return db
    .selectFrom("attachments")
    .select(COLUMNS)
    .where(sql<boolean>`id = any(${attachmentIds})`)
    .where("mailboxId", "=", viewer.mailboxId)
    .where("uploaderUserId", "=", viewer.userId)
    .execute();
}

const IS_UNUSED = sql<boolean>`not exists (select from message_attachments where attachment_id = attachments.id)`;

export function selectUnusedUploads(
  db: Database,
  createdBefore: Date,
): Promise<{ mailboxId: string; ids: string[] }[]> {
  return db
    .selectFrom("attachments")
    .select(["mailboxId", sql<string[]>`array_agg(id)`.as("ids")])
    .where("uploaderUserId", "is not", null)
    .where("createdAt", "<", createdBefore)
    .where(IS_UNUSED)
    .groupBy("mailboxId")
    .execute();
}

/** Deletes those of `attachmentIds` that no message uses. Needs the mailbox lock. */
export async function deleteUnusedAttachments(
  transaction: Database,
  attachmentIds: string[],
): Promise<void> {
  const deleted = await transaction
    .deleteFrom("attachments")
    .where(sql<boolean>`id = any(${attachmentIds})`)
    .where(IS_UNUSED)
    .returning("contentId")
    .execute();
  await deleteUnusedContents(
    transaction,
    deleted.map(({ contentId }) => contentId),
  );
}
