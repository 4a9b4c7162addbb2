import type { InboxEntry } from "../api/integration/schemas.js";
import { decryptNationalId } from "../auth/nationalIds.js";
import type { Config } from "../config.js";
import type { Context } from "../context.js";
import { runInBatches } from "../db/batches.js";
import type { StoredFile } from "../db/repositories/contents.js";
import {
  deleteAcknowledgedEntries,
  findInboxAttachment,
  type InboxEntryRow,
  selectInboxAttachments,
  selectPendingEntries,
  setAcknowledgedAt,
} from "../db/repositories/inboxEntries.js";
import { ApiError, createNotFoundError } from "../errors/ApiError.js";
import { DAY_MS, subtractDuration } from "../time.js";

const RETENTION_DAYS = 30;

function getRepresentedOwner(
  config: Config,
  row: InboxEntryRow,
): InboxEntry["onBehalfOf"] {
  if (row.ownerUserId === row.userId) return null;
  if (row.ownerCiphertext === null) {
    return { type: "business", identifier: row.ownerKey, name: row.ownerName };
  }
  const identifier = decryptNationalId(config, row.ownerCiphertext);
  return { type: "person", identifier, name: row.ownerName };
}

export async function listInboxEntries(
  { db, config }: Context,
  authorityId: string,
  { cursor = "0", limit }: { cursor?: string; limit: number },
): Promise<{ items: InboxEntry[]; nextCursor: string | null }> {
  const rows = await selectPendingEntries(db, authorityId, {
    afterSequenceNumber: cursor,
    limit: limit + 1,
  });
  const pageRows = rows.slice(0, limit);
  const attachments = await selectInboxAttachments(
    db,
    pageRows.map(({ id }) => id),
  );

  const items = pageRows.map((row) => ({
    id: row.id,
    type: row.type,
    messageId: row.messageId,
    createdAt: row.createdAt,
    author: {
      name: row.authorName,
      nationalId: decryptNationalId(config, row.authorCiphertext),
    },
    onBehalfOf: getRepresentedOwner(config, row),
    ...row.payload,
    attachments: attachments
      .filter(({ entryId }) => entryId === row.id)
      .map(({ id, fileName, mimeType, sizeBytes }) => ({
        id,
        fileName,
        mimeType,
        sizeBytes,
      })),
  }));
  const lastRow = rows.length > limit ? pageRows.at(-1) : undefined;
  return { items, nextCursor: lastRow?.sequenceNumber ?? null };
}

export async function getInboxAttachment(
  { db }: Context,
  authorityId: string,
  attachmentId: string,
): Promise<StoredFile> {
  const file = await findInboxAttachment(db, authorityId, attachmentId);
  if (!file) throw createNotFoundError("attachment");
  return file;
}

/** Returns the time of the first acknowledgement. */
export async function acknowledgeInboxEntry(
  context: Context,
  authorityId: string,
  entryId: string,
): Promise<Date> {
  const acknowledgedAt = await setAcknowledgedAt(
    context.db,
    authorityId,
    entryId,
    context.getCurrentTime(),
  );
  if (!acknowledgedAt) {
    throw new ApiError("inbox_entry_not_found", "No inbox entry has this id.");
  }
  return acknowledgedAt;
}

/** An entry that is not acknowledged is never deleted. */
export function deleteExpiredInboxEntries(context: Context): Promise<void> {
  const acknowledgedBefore = subtractDuration(
    context.getCurrentTime(),
    RETENTION_DAYS * DAY_MS,
  );
  return runInBatches(context.db, (transaction, limit) =>
    deleteAcknowledgedEntries(transaction, acknowledgedBefore, limit),
  );
}
