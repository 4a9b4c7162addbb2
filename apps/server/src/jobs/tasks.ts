import {
  parseCronItems,
  type ParsedCronItem,
  type TaskList,
} from "graphile-worker";

import { deleteAbandonedUploads } from "../attachments/uploads.js";
import { deleteExpiredSignIns } from "../auth/cleanup.js";
import { deleteExpiredInboxEntries } from "../authorities/inbox.js";
import type { Context } from "../context.js";
import { unlockStaleJobs } from "../db/repositories/jobs.js";
import { deleteExpiredRateLimits } from "../db/repositories/rateLimits.js";
import {
  deliverScheduledMessage,
  enqueueScheduledMessages,
} from "../delivery/scheduledDelivery.js";
import { purgeExpiredTrash } from "../messages/purge.js";
import {
  deleteExpiredNotifications,
  notifyRecipients,
} from "../push/notifications.js";
import { enqueueReminders, sendReminder } from "../push/reminders.js";
import { extractText } from "./extractText.js";
import type { JobPayloads } from "./queue.js";

type PeriodicTasks = Record<string, (context: Context) => Promise<void>>;

export const MINUTELY_TASKS: PeriodicTasks = {
  unlockStaleJobs: ({ db }) => unlockStaleJobs(db),
  enqueueScheduledMessages,
  enqueueReminders,
};

export const HOURLY_TASKS: PeriodicTasks = {
  purgeExpiredTrash,
  deleteAbandonedUploads,
  deleteExpiredInboxEntries,
  deleteExpiredSignIns,
  deleteExpiredNotifications,
  deleteExpiredRateLimits: ({ db }) => deleteExpiredRateLimits(db),
};

export function createTaskList(context: Context): TaskList {
  const queuedTasks: {
    [Name in keyof JobPayloads]: (payload: JobPayloads[Name]) => Promise<void>;
  } = {
    deliverScheduledMessage: ({ messageId }) =>
      deliverScheduledMessage(context, messageId),
    extractText: ({ messageId }) => extractText(context, messageId),
    notifyRecipients: ({ messageId }) => notifyRecipients(context, messageId),
    sendReminder: (payload) => sendReminder(context, payload),
  };
  const periodicTasks = Object.entries({
    ...MINUTELY_TASKS,
    ...HOURLY_TASKS,
  }).map(([name, runTask]) => [name, () => runTask(context)]);
  // Only createJob writes payloads, so they need no validation.
  return { ...queuedTasks, ...Object.fromEntries(periodicTasks) };
}

export function createCronItems(): ParsedCronItem[] {
  const schedules = [
    { match: "* * * * *", tasks: MINUTELY_TASKS },
    { match: "17 * * * *", tasks: HOURLY_TASKS },
  ];
  // The key keeps at most one waiting job per task.
  return parseCronItems(
    schedules.flatMap(({ match, tasks }) =>
      Object.keys(tasks).map((task) => ({
        task,
        match,
        options: { jobKey: task },
      })),
    ),
  );
}
