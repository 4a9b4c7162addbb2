import type { Viewer } from "../auth/access.js";
import type { Context } from "../context.js";
import type { Database } from "../db/database.js";
import { insertAuditEvent } from "../db/repositories/auditEvents.js";
import { insertInboxEntry } from "../db/repositories/inboxEntries.js";
import {
  insertViewOnce,
  setOpenedOnce,
} from "../db/repositories/messageChanges.js";
import { findMessageRow } from "../db/repositories/messageRows.js";
import { describeOriginal } from "./originalMessage.js";

async function reportService(
  transaction: Database,
  viewer: Viewer,
  messageId: string,
  servedAt: Date,
): Promise<void> {
  const message = await findMessageRow(transaction, messageId);
  if (!message?.legalNotification || !message.authorityId) return;
  await insertInboxEntry(
    transaction,
    {
      type: "service",
      authorityId: message.authorityId,
      messageId,
      mailboxId: viewer.mailboxId,
      userId: viewer.userId,
      createdAt: servedAt,
      payload: {
        threadId: message.threadId,
        subject: message.fullSubject,
        body: "",
        topic: message.topic,
        quote: null,
        original: describeOriginal(message),
      },
    },
    [],
  );
}

/**
 * Only full access opens a message for everyone and serves a legal notice.
 * The opened state never reverts, so a delegate could otherwise hide a letter.
 */
export async function openMessage(
  context: Context,
  viewer: Viewer,
  messageId: string,
): Promise<void> {
  const now = context.getCurrentTime();
  const hasFullAccess = viewer.accessLevel === "full";
  await context.db.transaction().execute(async (transaction) => {
    const isFirstView = hasFullAccess
      ? await setOpenedOnce(transaction, messageId, now)
      : await insertViewOnce(transaction, viewer, messageId, now);
    if (!isFirstView) return;
    if (hasFullAccess) await reportService(transaction, viewer, messageId, now);
    if (viewer.isOwner) return;
    await insertAuditEvent(transaction, {
      type: "message_opened",
      mailboxId: viewer.mailboxId,
      actorUserId: viewer.userId,
      messageId,
      createdAt: now,
    });
  });
}
