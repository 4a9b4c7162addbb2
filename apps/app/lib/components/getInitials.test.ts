import { getInitials } from "./getInitials";

test.each([
  ["Mette Holm", "MH"],
  [" åse  marie østergaard ", "ÅØ"],
  ["Holms Bageri ApS", "HB"],
  ["Skattestyrelsen", "S"],
  ["", ""],
])("abbreviates %j as %j", (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
