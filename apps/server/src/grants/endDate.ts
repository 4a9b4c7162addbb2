import { DateTime } from "luxon";

import { DANISH_TIME_ZONE } from "../time.js";

const DATE_FORMATS = ["yyyy-M-d", "d-M-yyyy"];

/**
 * Returns when a grant with the last day `endDate` expires: the following
 * midnight in Danish time. Returns null unless `endDate` is today or later.
 */
export function parseEndDate(endDate: string, now: Date): Date | null {
  const text = endDate.trim().replace(/[./ ]+/g, "-");
  const lastDay = DATE_FORMATS.map((format) =>
    DateTime.fromFormat(text, format, { zone: DANISH_TIME_ZONE }),
  ).find((date) => date.isValid);
  const expiresAt = lastDay?.plus({ days: 1 }).toJSDate();
  return expiresAt && expiresAt > now ? expiresAt : null;
}

/** A time within the last day of a grant. */
export function getLastDay(expiresAt: Date): Date {
  return new Date(expiresAt.getTime() - 1);
}
