import { selectDateStyle } from "./dateStyles";

test.each([
  ["2027-11-10", "weekday"],
  ["2018-11-10", "fullDate"],
  ["2028-11-10", "fullDate"],
])("in 2027, %s is shown in the style %s", (date, expected) => {
  expect(selectDateStyle("weekday", date, "2027-06-01")).toBe(expected);
});
