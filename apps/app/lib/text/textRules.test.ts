import cases from "../../../server/test/fixtures/textRules.json";
import { countCharacters, normalizeLine } from "./characters";
import { foldText } from "./folding";
import { normalizeBusinessNumber, normalizeNationalId } from "./identifiers";

// The server runs the same table against its copy of these rules.
describe.each([
  ["normalizeNationalId", normalizeNationalId, cases.normalizeNationalId],
  [
    "normalizeBusinessNumber",
    normalizeBusinessNumber,
    cases.normalizeBusinessNumber,
  ],
  ["foldText", foldText, cases.foldText],
  ["countCharacters", countCharacters, cases.countCharacters],
  ["normalizeLine", normalizeLine, cases.normalizeLine],
])("%s", (_name, applyRule, table) => {
  test.each(table)("maps %j to %j", (input, expected) => {
    expect(applyRule(String(input))).toBe(expected);
  });
});
