import { randomUUID } from "node:crypto";

import { DateTime } from "luxon";

import { loadConfig } from "../../apps/server/src/config";
import { createContext } from "../../apps/server/src/context";
import { claimDueReminders } from "../../apps/server/src/db/repositories/notifications";
import { sendReminder } from "../../apps/server/src/push/reminders";
import { runScript } from "../../dev/scripts/runScript";

const MAX_CLAIM_COUNT = 10_000;

// Sends the reminder for the message id in the first argument, if one is due at
// noon in eight days. The server's job worker would refuse to do so at night.
runScript(async () => {
  const [, , messageId = ""] = process.argv;
  const noon = DateTime.now()
    .setZone("Europe/Copenhagen")
    .plus({ days: 8 })
    .set({ hour: 12 })
    .toJSDate();
  const context = {
    ...createContext(loadConfig(process.env)),
    getCurrentTime: () => noon,
  };
  const reminders = await claimDueReminders(context.db, noon, MAX_CLAIM_COUNT);
  for (const { unopenedIds: messageIds } of reminders) {
    if (!messageIds?.includes(messageId)) continue;
    await sendReminder(context, { notificationId: randomUUID(), messageIds });
  }
  await context.pool.end();
});
