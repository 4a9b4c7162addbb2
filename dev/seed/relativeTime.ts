import { DateTime } from "luxon";

import type { Context } from "../../apps/server/src/context";

/** A Danish wall-clock time, `day` days from the seeding day. */
export interface RelativeTime {
  day: number;
  time: string;
}

export function resolveTime({ day, time }: RelativeTime): Date {
  return DateTime.fromISO(time, { zone: "Europe/Copenhagen" })
    .plus({ days: day })
    .toJSDate();
}

/**
 * Resolves the time of an event that has happened. One that is still ahead
 * moves before the present, and such events keep their order.
 */
export function resolvePastTime(relativeTime: RelativeTime): Date {
  const time = resolveTime(relativeTime);
  if (time.getTime() <= Date.now()) return time;
  const endOfDay = resolveTime({ day: 1, time: "00:00" });
  const remainingMs = endOfDay.getTime() - time.getTime();
  return new Date(Date.now() - remainingMs / 60);
}

/** Returns a context whose clock is fixed at `time`. */
export function backdateContext(context: Context, time: Date): Context {
  return { ...context, getCurrentTime: () => time };
}
