import { DANISH_TIME_ZONE, HOUR_MS } from "../time/constants";
import {
  type DateInput,
  type DateStyle,
  type FormatContext,
  formatWithStyle,
} from "./dateStyles";
import { i18n } from "./i18n";

function isSameDay(
  context: FormatContext,
  first: DateInput,
  second: DateInput,
): boolean {
  return (
    formatWithStyle(context, first, "dayMonthYear") ===
    formatWithStyle(context, second, "dayMonthYear")
  );
}

function getPreviousDay(context: FormatContext, now: DateInput): number {
  // A day has 23 to 25 hours, so subtracting 24 can skip or repeat a date.
  let timestamp = new Date(now).getTime();
  while (isSameDay(context, timestamp, now)) timestamp -= 12 * HOUR_MS;
  return timestamp;
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function joinDateAndTime(
  context: FormatContext,
  date: string,
  time: string,
): string {
  return i18n.t("date.dateAndTime", { lng: context.language, date, time });
}

/** "08:12" on the day of `now`, otherwise "6 Jan". */
export function formatRowDate(
  context: FormatContext,
  date: DateInput,
  now: DateInput,
): string {
  const style = isSameDay(context, date, now) ? "time" : "dayMonth";
  return formatWithStyle(context, date, style);
}

/** "Today", "Yesterday", "Earlier this month" or "December 2026". */
export function formatDateGroup(
  context: FormatContext,
  date: DateInput,
  now: DateInput,
): string {
  const t = i18n.getFixedT(context.language);
  // `date` is later than `now` when the device clock is behind the server's.
  if (new Date(date) > new Date(now) || isSameDay(context, date, now)) {
    return t("date.today");
  }
  if (isSameDay(context, date, getPreviousDay(context, now))) {
    return t("date.yesterday");
  }
  const month = formatWithStyle(context, date, "monthYear");
  return month === formatWithStyle(context, now, "monthYear")
    ? t("date.earlierThisMonth")
    : capitalizeText(month);
}

/** "10 Jan 2027, 08:12" in the time zone of `context`. */
export function formatDateTime(
  context: FormatContext,
  date: DateInput,
): string {
  return joinDateAndTime(
    context,
    formatWithStyle(context, date, "dayMonthYear"),
    formatWithStyle(context, date, "time"),
  );
}

/** Formats `date` in Europe/Copenhagen, without a time zone label. */
export function formatDanishDate(
  context: FormatContext,
  date: DateInput,
  style: DateStyle,
): string {
  const danishContext = { ...context, timeZone: DANISH_TIME_ZONE };
  return formatWithStyle(danishContext, date, style);
}

/**
 * "Tue 26 Jan, 10:30" or, with `end`, "Tue 26 Jan, 10:30–11:15", in
 * Europe/Copenhagen. Labelled when the device's clock shows another time.
 */
export function formatDanishDateTime(
  context: FormatContext,
  start: DateInput,
  style: DateStyle,
  end?: DateInput | null,
): string {
  const startTime = formatDanishDate(context, start, "time");
  const time = end
    ? `${startTime}–${formatRangeEnd(context, start, end)}`
    : startTime;
  const labelledTime =
    startTime === formatWithStyle(context, start, "time")
      ? time
      : i18n.t("date.danishTime", { lng: context.language, time });
  const date = formatDanishDate(context, start, style);
  return joinDateAndTime(context, date, labelledTime);
}

function formatRangeEnd(
  context: FormatContext,
  start: DateInput,
  end: DateInput,
): string {
  const endTime = formatDanishDate(context, end, "time");
  const endDate = formatDanishDate(context, end, "dayMonth");
  return endDate === formatDanishDate(context, start, "dayMonth")
    ? endTime
    : joinDateAndTime(context, endDate, endTime);
}
