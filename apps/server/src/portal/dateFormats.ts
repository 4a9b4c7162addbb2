import { DateTime } from "luxon";

import type { Language } from "../db/generated/schema.js";
import { toDanishTime } from "../time.js";
import { PORTAL_TEXT } from "./text/index.js";

export interface DateFormats {
  formatDate(date: Date): string;
  formatDateTime(date: Date): string;
  /** Says "today" or "yesterday", and leaves out the current year. */
  formatRecentTime(date: Date): string;
  formatIsoDate(date: Date): string;
}

export function createDateFormats(language: Language, now: Date): DateFormats {
  const { dates } = PORTAL_TEXT[language];
  const toLocalTime = (date: Date): DateTime =>
    toDanishTime(date).setLocale(language);
  const today = toLocalTime(now);

  function formatRecentDay(time: DateTime): string {
    if (time.hasSame(today, "day")) return dates.today;
    if (time.hasSame(today.minus({ days: 1 }), "day")) return dates.yesterday;
    return time.toFormat(
      time.hasSame(today, "year") ? dates.day : dates.dayWithYear,
    );
  }

  return {
    formatDate: (date) => toLocalTime(date).toFormat(dates.dayWithYear),
    formatDateTime: (date) =>
      toLocalTime(date).toFormat(dates.dayWithYear + dates.time),
    formatRecentTime: (date) =>
      formatRecentDay(toLocalTime(date)) +
      toLocalTime(date).toFormat(dates.time),
    formatIsoDate: (date) => toLocalTime(date).toFormat("yyyy-MM-dd"),
  };
}
