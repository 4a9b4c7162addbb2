import { DateTime } from "luxon";

export const DANISH_TIME_ZONE = "Europe/Copenhagen";

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function addDuration(time: Date, durationMs: number): Date {
  return new Date(time.getTime() + durationMs);
}

export function subtractDuration(time: Date, durationMs: number): Date {
  return new Date(time.getTime() - durationMs);
}

export function toDanishTime(time: Date): DateTime {
  return DateTime.fromJSDate(time, { zone: DANISH_TIME_ZONE });
}

/** Reads ISO 8601 text. Without an offset it is Danish time. */
export function parseDanishTime(text: string): Date {
  return DateTime.fromISO(text, { zone: DANISH_TIME_ZONE }).toJSDate();
}
