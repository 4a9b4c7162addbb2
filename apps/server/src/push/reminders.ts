import { randomUUID } from "node:crypto";

import type { Context } from "../context.js";
import { runInBatches } from "../db/batches.js";
import { claimDueReminders } from "../db/repositories/notifications.js";
import { enqueueJob, type JobPayloads } from "../jobs/queue.js";
import { toDanishTime } from "../time.js";
import { sendNotification } from "./notifications.js";

const DAYTIME_START_HOUR = 8;
const DAYTIME_END_HOUR = 20;

function isDaytime(time: Date): boolean {
  const { hour } = toDanishTime(time);
  return hour >= DAYTIME_START_HOUR && hour < DAYTIME_END_HOUR;
}

/** Reminders that fall due together in one mailbox share a notification. */
export async function enqueueReminders(context: Context): Promise<void> {
  const now = context.getCurrentTime();
  if (!isDaytime(now)) return;
  await runInBatches(context.db, async (transaction, limit) => {
    const mailboxes = await claimDueReminders(transaction, now, limit);
    for (const { unopenedIds: messageIds } of mailboxes) {
      if (!messageIds) continue;
      await enqueueJob(transaction, "sendReminder", {
        notificationId: randomUUID(),
        messageIds,
      });
    }
    return mailboxes.reduce((sum, { claimedCount }) => sum + claimedCount, 0);
  });
}

export async function sendReminder(
  context: Context,
  { notificationId, messageIds }: JobPayloads["sendReminder"],
): Promise<void> {
  // A retry after a gateway outage can fall at night; failing postpones it.
  if (!isDaytime(context.getCurrentTime())) {
    throw new Error("A reminder is sent only in the Danish daytime.");
  }
  await sendNotification(context, {
    id: notificationId,
    messageIds,
    isReminder: true,
  });
}
