import * as da from "./da";
import * as en from "./en";
import { resolveLanguage } from "./languages";

function flattenTexts(node: object, prefix = ""): [string, string][] {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[prefix + key, value]]
      : flattenTexts(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(resources: object) {
  return Object.fromEntries(
    flattenTexts(resources).map(([key, text]) => [
      key,
      new Set(text.match(/{{.+?}}/g)),
    ]),
  );
}

test("Danish and English have the same keys and placeholders", () => {
  expect(getPlaceholdersByKey(da)).toEqual(getPlaceholdersByKey(en));
});

test("no translation is empty", () => {
  const texts = flattenTexts({ da, en });

  expect(texts.filter(([, text]) => text.trim() === "")).toEqual([]);
});

test.each([
  ["da-DK", "da"],
  ["da", "da"],
  ["de-DE", "en"],
  [null, "en"],
])("resolves the language tag %s to %s", (languageTag, expected) => {
  expect(resolveLanguage(languageTag)).toBe(expected);
});
