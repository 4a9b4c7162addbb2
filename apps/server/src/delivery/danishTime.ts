import { DateTime } from "luxon";

import { DANISH_TIME_ZONE } from "../time.js";

/** Reads ISO 8601 text. Without an offset it is Danish time. */
export function parseDanishTime(text: string): Date {
  return DateTime.fromISO(text, { zone: DANISH_TIME_ZONE }).toJSDate();
}

export function getDanishHour(time: Date): number {
  return DateTime.fromJSDate(time, { zone: DANISH_TIME_ZONE }).hour;
}
