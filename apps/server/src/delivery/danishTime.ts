import { DateTime } from "luxon";

export const DANISH_TIME_ZONE = "Europe/Copenhagen";

/** Reads ISO 8601 text. Without an offset it is Danish time. */
export function parseDanishTime(text: string): Date {
  return DateTime.fromISO(text, { zone: DANISH_TIME_ZONE }).toJSDate();
}

export function getDanishHour(time: Date): number {
  return DateTime.fromJSDate(time, { zone: DANISH_TIME_ZONE }).hour;
}
