const DAY_MS = 86_400_000;

const danishDateFormat = new Intl.DateTimeFormat("en-GB", {
  timeZone: "Europe/Copenhagen",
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
