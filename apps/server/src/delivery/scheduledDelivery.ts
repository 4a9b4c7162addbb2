import type { Context } from "../context.js";
import { runInBatches } from "../db/batches.js";
import type { Database } from "../db/database.js";
import { getMailbox } from "../db/repositories/mailboxes.js";
import {
  claimDueMessages,
  deleteScheduledMessage,
  insertScheduledMessage,
} from "../db/repositories/scheduledMessages.js";
import { enqueueJob } from "../jobs/queue.js";
import { addDuration, HOUR_MS } from "../time.js";
import {
  type IncomingMessage,
  storeIncomingMessage,
} from "./storeIncomingMessage.js";

// The row stays until it is delivered, so even a job that is lost loses no message.
const REQUEUE_DELAY_MS = 6 * HOUR_MS;

export function scheduleMessage(
  transaction: Database,
  message: IncomingMessage,
  dueAt: Date,
): Promise<void> {
  return insertScheduledMessage(transaction, {
    messageId: message.id,
    dueAt,
    message: JSON.stringify(message),
  });
}

function parseMessage(json: string): IncomingMessage {
  // Its dates are strings until they are converted below.
  const message: IncomingMessage = JSON.parse(json);
  return {
    ...message,
    replyDeadline: message.replyDeadline && new Date(message.replyDeadline),
    appointments: message.appointments.map((appointment) => ({
      ...appointment,
      startsAt: new Date(appointment.startsAt),
      endsAt: new Date(appointment.endsAt),
    })),
  };
}

/** One job per message, so that a message that fails delays no other. */
export function enqueueScheduledMessages(context: Context): Promise<void> {
  const now = context.getCurrentTime();
  const retryAt = addDuration(now, REQUEUE_DELAY_MS);
  return runInBatches(context.db, async (transaction, limit) => {
    const messageIds = await claimDueMessages(transaction, {
      now,
      retryAt,
      limit,
    });
    for (const messageId of messageIds) {
      await enqueueJob(transaction, "deliverScheduledMessage", { messageId });
    }
    return messageIds.length;
  });
}

export function deliverScheduledMessage(
  context: Context,
  messageId: string,
): Promise<void> {
  return context.db.transaction().execute(async (transaction) => {
    const json = await deleteScheduledMessage(transaction, messageId);
    if (!json) return;
    const message = parseMessage(json);
    // A first sign-in may have named the mailbox in the meantime.
    const { ownerName } = await getMailbox(transaction, message.mailboxId);
    await storeIncomingMessage(
      transaction,
      {
        ...message,
        recipient: { ...message.recipient, displayName: ownerName },
      },
      context.getCurrentTime(),
    );
  });
}
