import type { MessageChange } from "../api/messages/requestSchemas.js";
import type { MessageHeader } from "../api/messages/schemas.js";
import { assertFullAccess, type Viewer } from "../auth/access.js";
import type { Context } from "../context.js";
import type { Database } from "../db/database.js";
import { runWithMailboxLock } from "../db/repositories/mailboxes.js";
import {
  updateFlag,
  updateMessageFolder,
  updateMessages,
} from "../db/repositories/messageChanges.js";
import { selectHeaders } from "../db/repositories/messageHeaders.js";
import { createFieldError, createNotFoundError } from "../errors/ApiError.js";
import { getFolder } from "../folders/folders.js";
import { openMessage } from "./openMessage.js";

/** Throws unless every id is a sent or received message of the viewer's mailbox. */
export async function getHeaders(
  db: Database,
  viewer: Viewer,
  messageIds: string[],
): Promise<MessageHeader[]> {
  const headers = await selectHeaders(db, viewer, messageIds);
  if (headers.length < new Set(messageIds).size) {
    throw createNotFoundError("message");
  }
  return headers;
}

async function moveMessages(
  transaction: Database,
  viewer: Viewer,
  headers: MessageHeader[],
  folderId: string,
  now: Date,
): Promise<void> {
  const folder = await getFolder(transaction, viewer.mailboxId, folderId);
  if (
    folder.kind === "sent" &&
    headers.some(({ direction }) => direction === "in")
  ) {
    throw createFieldError(
      "folderId",
      "invalid",
      "an incoming message cannot move to Sent",
    );
  }
  await updateMessageFolder(
    transaction,
    headers.map(({ id }) => id),
    folder,
    now,
  );
}

/** Flags or moves all of the messages, or none. */
export function changeMessages(
  context: Context,
  viewer: Viewer,
  messageIds: string[],
  { flagged, folderId }: Omit<MessageChange, "opened">,
): Promise<MessageHeader[]> {
  if (folderId) assertFullAccess(viewer.accessLevel);
  return runWithMailboxLock(
    context.db,
    viewer.mailboxId,
    async (transaction) => {
      const headers = await getHeaders(transaction, viewer, messageIds);
      if (folderId) {
        await moveMessages(
          transaction,
          viewer,
          headers,
          folderId,
          context.getCurrentTime(),
        );
      }
      if (flagged !== undefined) {
        await updateMessages(transaction, viewer.mailboxId, messageIds, {
          flagged,
        });
      }
      return selectHeaders(transaction, viewer, messageIds);
    },
  );
}

export async function changeMessage(
  context: Context,
  viewer: Viewer,
  messageId: string,
  change: MessageChange,
): Promise<MessageHeader> {
  const { opened, flagged, folderId } = change;
  if (folderId) {
    await changeMessages(context, viewer, [messageId], { folderId });
  }
  if (opened) await openMessage(context, viewer, messageId);

  // Flagging one row needs no mailbox lock.
  const header =
    flagged === undefined
      ? (await selectHeaders(context.db, viewer, [messageId]))[0]
      : await updateFlag(context.db, viewer, messageId, flagged);
  if (!header) throw createNotFoundError("message");
  return header;
}
