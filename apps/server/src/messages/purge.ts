import type { Viewer } from "../auth/access.js";
import type { Context } from "../context.js";
import type { Database } from "../db/database.js";
import { runWithMailboxLock } from "../db/repositories/mailboxes.js";
import {
  selectMailboxesWithTrash,
  selectTrashedMessageIds,
} from "../db/repositories/messageChanges.js";
import {
  deleteDraftRows,
  deleteMessageRows,
} from "../db/repositories/messageRows.js";
import { ApiError } from "../errors/ApiError.js";
import { LIMITS } from "../limits.js";
import { DAY_MS, subtractDuration } from "../time.js";
import { getHeaders } from "./changeMessages.js";

async function deleteFromTrash(
  transaction: Database,
  viewer: Viewer,
  messageIds: string[],
): Promise<void> {
  const headers = await getHeaders(transaction, viewer, messageIds);
  if (headers.some(({ trashedAt }) => !trashedAt)) {
    throw new ApiError(
      "message_not_in_trash",
      "Only a draft or a message in Trash can be deleted permanently.",
    );
  }
  await deleteMessageRows(transaction, messageIds);
}

export function purgeMessages(
  db: Database,
  viewer: Viewer,
  messageIds: string[],
): Promise<void> {
  return runWithMailboxLock(db, viewer.mailboxId, (transaction) =>
    deleteFromTrash(transaction, viewer, messageIds),
  );
}

/** Discards a draft, or purges a message from Trash. */
export function deleteMessage(
  db: Database,
  viewer: Viewer,
  messageId: string,
): Promise<void> {
  return runWithMailboxLock(db, viewer.mailboxId, async (transaction) => {
    const wasDraft = await deleteDraftRows(transaction, messageId);
    if (!wasDraft) await deleteFromTrash(transaction, viewer, [messageId]);
  });
}

export async function purgeExpiredTrash(context: Context): Promise<void> {
  const trashedBefore = subtractDuration(
    context.getCurrentTime(),
    LIMITS.trashRetentionDays * DAY_MS,
  );
  for (const mailboxId of await selectMailboxesWithTrash(
    context.db,
    trashedBefore,
  )) {
    // Selected under the lock, so that a message restored meanwhile is spared.
    await runWithMailboxLock(context.db, mailboxId, async (transaction) => {
      const messageIds = await selectTrashedMessageIds(
        transaction,
        mailboxId,
        trashedBefore,
      );
      await deleteMessageRows(transaction, messageIds);
    });
  }
}
