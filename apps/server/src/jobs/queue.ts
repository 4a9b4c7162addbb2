import type { Database } from "../db/database.js";
import { buildJobInsert, type JobSpec } from "../db/repositories/jobs.js";

/** A job runs at least once, so each must be idempotent. */
export interface JobPayloads {
  deliverScheduledMessage: { messageId: string };
  extractText: { messageId: string };
  notifyRecipients: { messageId: string };
  sendReminder: { notificationId: string; messageIds: string[] };
}

// Lower runs first: a backlog of pushes to a gateway that is down delays no letter.
const JOB_PRIORITIES: Record<keyof JobPayloads, number> = {
  deliverScheduledMessage: 1,
  extractText: 2,
  notifyRecipients: 2,
  sendReminder: 3,
};

export function createJob<Name extends keyof JobPayloads>(
  name: Name,
  payload: JobPayloads[Name],
): JobSpec {
  return { identifier: name, payload, priority: JOB_PRIORITIES[name] };
}

/** Pass the transaction that makes the job necessary, so that both commit together. */
export async function enqueueJob<Name extends keyof JobPayloads>(
  db: Database,
  name: Name,
  payload: JobPayloads[Name],
): Promise<void> {
  await buildJobInsert([createJob(name, payload)]).execute(db);
}
