import { randomUUID } from "node:crypto";

import type { Upload } from "../api/attachments/schemas.js";
import type { Viewer } from "../auth/access.js";
import type { Context } from "../context.js";
import type { Database } from "../db/database.js";
import {
  deleteUnusedAttachments,
  insertAttachments,
  type MessageAttachmentRow,
  selectUnusedUploads,
  selectUploads,
} from "../db/repositories/attachments.js";
import { insertContent } from "../db/repositories/contents.js";
import { runWithMailboxLock } from "../db/repositories/mailboxes.js";
import { ApiError, createFieldError } from "../errors/ApiError.js";
import { LIMITS } from "../limits.js";
import { DAY_MS, subtractDuration } from "../time.js";
import { sanitizeFileName } from "./fileName.js";
import { detectAllowedType, ensureExtension } from "./fileType.js";

const UNUSED_UPLOAD_LIFETIME_MS = DAY_MS;

export async function storeUpload(
  context: Context,
  uploader: Viewer,
  fileName: string,
  bytes: Buffer,
): Promise<Upload> {
  const type = await detectAllowedType(bytes);
  const upload = {
    id: randomUUID(),
    fileName: ensureExtension(sanitizeFileName(fileName), type),
    mimeType: type.mime,
    sizeBytes: bytes.length,
  };
  const origin = {
    mailboxId: uploader.mailboxId,
    uploaderUserId: uploader.userId,
    createdAt: context.getCurrentTime(),
  };
  await context.db.transaction().execute(async (transaction) => {
    const contentId = await insertContent(transaction, bytes);
    await insertAttachments(transaction, origin, [{ ...upload, contentId }]);
  });
  return upload;
}

/** Returns the author's uploads in the order of `attachmentIds`, within the total limit. */
export async function getUploads(
  db: Database,
  author: Viewer,
  attachmentIds: string[],
): Promise<MessageAttachmentRow[]> {
  if (attachmentIds.length === 0) return [];
  const uploads = await selectUploads(db, author, attachmentIds);

  const missingIds = attachmentIds.filter(
    (id) => !uploads.some((upload) => upload.id === id),
  );
  if (missingIds.length > 0) {
    throw new ApiError(
      "attachment_not_found",
      "attachmentIds has ids that are not uploads to this mailbox.",
      { missingIds },
    );
  }
  const totalBytes = uploads.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  if (totalBytes > LIMITS.attachmentsMaxTotalBytes) {
    throw createFieldError(
      "attachmentIds",
      "too_large",
      `the files total ${totalBytes} bytes; the limit is ${LIMITS.attachmentsMaxTotalBytes}`,
    );
  }
  return uploads
    .sort(
      (first, second) =>
        attachmentIds.indexOf(first.id) - attachmentIds.indexOf(second.id),
    )
    .map((upload) => ({ ...upload, role: "additional" }));
}

export async function deleteAbandonedUploads(context: Context): Promise<void> {
  const createdBefore = subtractDuration(
    context.getCurrentTime(),
    UNUSED_UPLOAD_LIFETIME_MS,
  );
  for (const { mailboxId, ids } of await selectUnusedUploads(
    context.db,
    createdBefore,
  )) {
    await runWithMailboxLock(context.db, mailboxId, (transaction) =>
      deleteUnusedAttachments(transaction, ids),
    );
  }
}
