import { DAY_MS, HOUR_MS } from "../time.js";

const UNOPENED_DELAY_MS = 7 * DAY_MS;
const DUE_LEAD_TIME_MS = 2 * DAY_MS;
// A letter at short notice is not announced twice in the same minute.
const MIN_DELAY_MS = 4 * HOUR_MS;

/** Seven days after delivery, or two days before a future due time if that is earlier. */
export function getReminderTime(
  receivedAt: Date,
  dueTimes: (Date | null)[],
): Date {
  const receivedMs = receivedAt.getTime();
  const leadTimes = dueTimes.flatMap((dueAt) =>
    dueAt && dueAt > receivedAt ? [dueAt.getTime() - DUE_LEAD_TIME_MS] : [],
  );
  const earliestMs = Math.min(receivedMs + UNOPENED_DELAY_MS, ...leadTimes);
  return new Date(Math.max(earliestMs, receivedMs + MIN_DELAY_MS));
}
