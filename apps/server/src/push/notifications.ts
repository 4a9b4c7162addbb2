import type { Context } from "../context.js";
import {
  deleteSentNotifications,
  insertSentNotification,
  type Notification,
  type PushRecipient,
  removePushToken,
  selectPushRecipients,
} from "../db/repositories/notifications.js";
import { DAY_MS, subtractDuration } from "../time.js";
import { postNotification } from "./gateway.js";

// Longer than the four days over which a job is retried.
const SENT_RETENTION_MS = 14 * DAY_MS;

/**
 * The record commits only after the gateway accepts. A concurrent run waits for
 * it, and a crash in between repeats the push instead of losing it.
 */
function pushOnce(
  context: Context,
  notificationId: string,
  recipient: PushRecipient,
): Promise<void> {
  return context.db.transaction().execute(async (transaction) => {
    const isFirst = await insertSentNotification(transaction, {
      notificationId,
      deviceId: recipient.deviceId,
      sentAt: context.getCurrentTime(),
    });
    if (!isFirst) return;
    const result = await postNotification(context.config, recipient);
    if (result === "invalid_token") {
      await removePushToken(transaction, recipient.pushToken);
    }
  });
}

/** Tries every recipient, then throws the first failure so that the job is retried. */
export async function sendNotification(
  context: Context,
  notification: Notification,
): Promise<void> {
  const recipients = await selectPushRecipients(
    context.db,
    notification,
    context.getCurrentTime(),
  );
  const errors: unknown[] = [];
  for (const recipient of recipients) {
    await pushOnce(context, notification.id, recipient).catch((error) =>
      errors.push(error),
    );
  }
  if (errors.length > 0) throw errors[0];
}

export function notifyRecipients(
  context: Context,
  messageId: string,
): Promise<void> {
  return sendNotification(context, {
    id: messageId,
    messageIds: [messageId],
    isReminder: false,
  });
}

export function deleteExpiredNotifications(context: Context): Promise<void> {
  const sentBefore = subtractDuration(
    context.getCurrentTime(),
    SENT_RETENTION_MS,
  );
  return deleteSentNotifications(context.db, sentBefore);
}
