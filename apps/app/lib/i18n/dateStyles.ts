import { type Language, LOCALES } from "./languages";

/** An ISO 8601 string, epoch milliseconds or a Date. */
export type DateInput = string | number | Date;

const DATE_STYLES = {
  time: { hour: "2-digit", minute: "2-digit", hourCycle: "h23" },
  day: { day: "numeric" },
  month: { month: "short" },
  weekday: { weekday: "long" },
  dayMonth: { day: "numeric", month: "short" },
  dayMonthYear: { day: "numeric", month: "short", year: "numeric" },
  monthYear: { month: "long", year: "numeric" },
  shortWeekdayDate: { weekday: "short", day: "numeric", month: "short" },
  longWeekdayDate: { weekday: "long", day: "numeric", month: "long" },
  fullDate: { weekday: "long", day: "numeric", month: "long", year: "numeric" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

/** `style` for a date in the year of `now`; any other date gets its year. */
export function selectDateStyle(
  style: DateStyle,
  date: DateInput,
  now: DateInput,
): DateStyle {
  const isSameYear =
    new Date(date).getFullYear() === new Date(now).getFullYear();
  return isSameYear ? style : "fullDate";
}

export interface FormatContext {
  language: Language;
  /** An IANA time zone name. */
  timeZone: string;
}

// Constructing an Intl.DateTimeFormat is too slow to repeat for each list row.
const formatCache = new Map<string, Intl.DateTimeFormat>();

export function formatWithStyle(
  { language, timeZone }: FormatContext,
  date: DateInput,
  style: DateStyle,
): string {
  const cacheKey = `${language} ${timeZone} ${style}`;
  let format = formatCache.get(cacheKey);
  if (!format) {
    format = new Intl.DateTimeFormat(LOCALES[language], {
      ...DATE_STYLES[style],
      timeZone,
    });
    formatCache.set(cacheKey, format);
  }
  return format.format(new Date(date));
}
