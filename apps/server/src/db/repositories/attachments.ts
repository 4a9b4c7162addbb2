import { randomUUID } from "node:crypto";

import { sql } from "kysely";

import type { Viewer } from "../../auth/access.js";
import type { Database } from "../database.js";
import type { AttachmentRole } from "../generated/schema.js";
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
  createdAt: Date;
}

const COLUMNS = [
  "attachments.id",
  "contentId",
  "fileName",
  "mimeType",
  "sizeBytes",
] as const;

/** Gives each file a new attachment id in the mailbox. */
export async function insertAttachments<File extends StoredFile>(
  db: Database,
  origin: AttachmentOrigin,
  files: File[],
): Promise<(File & { id: string })[]> {
  if (files.length === 0) return [];
  const attachments = files.map((file) => ({ ...file, id: randomUUID() }));
  const rows = attachments.map(
    ({ id, contentId, fileName, mimeType, sizeBytes }) => ({
      ...origin,
      id,
      contentId,
      fileName,
      mimeType,
      sizeBytes,
    }),
  );
  await db.insertInto("attachments").values(rows).execute();
  return attachments;
}

export async function linkAttachments(
  db: Database,
  messageId: string,
  attachments: MessageAttachmentRow[],
): Promise<void> {
  if (attachments.length === 0) return;
  const rows = attachments.map(({ id, role }, sortOrder) => ({
    messageId,
    attachmentId: id,
    role,
    sortOrder,
  }));
  await db.insertInto("messageAttachments").values(rows).execute();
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
export function selectVisibleAttachments(
  db: Database,
  messageId: string,
): Promise<MessageAttachmentRow[]> {
  return db
    .selectFrom("messageAttachments")
    .innerJoin("attachments", "attachments.id", "attachmentId")
    .select([...COLUMNS, "role"])
    .where("messageId", "=", messageId)
    .where("role", "<>", "technical")
    .orderBy("sortOrder")
    .execute();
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
