import { countDaysUntil } from "./countDaysUntil";

test.each([
  ["2027-01-10T00:00:00+01:00", "2027-01-10T23:59:00+01:00", 0],
  ["2027-01-10T23:59:00+01:00", "2027-01-11T00:01:00+01:00", 1],
  ["2027-03-27T23:30:00+01:00", "2027-03-29T00:10:00+02:00", 2],
  ["2026-12-31T12:00:00+01:00", "2027-01-26T10:30:00+01:00", 26],
])("counts from %s to %s as %i days", (now, dueAt, expected) => {
  expect(countDaysUntil(dueAt, Date.parse(now))).toBe(expected);
});
