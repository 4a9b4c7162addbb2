import { DANISH_TIME_ZONE, DAY_MS } from "../time/constants";

const danishDateFormat = new Intl.DateTimeFormat("en-GB", {
  timeZone: DANISH_TIME_ZONE,
  year: "numeric",
  month: "2-digit",
  day: "2-digit",
});

function getDanishDayNumber(time: number): number {
  const isoDate = danishDateFormat.format(time).split("/").reverse().join("-");
  return Date.parse(isoDate) / DAY_MS;
}

/** Calendar days in Danish time, which is how deadlines are shown: 1 is tomorrow. */
export function countDaysUntil(dueAt: string, now: number): number {
  return getDanishDayNumber(Date.parse(dueAt)) - getDanishDayNumber(now);
}
