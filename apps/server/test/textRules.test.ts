import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { countCharacters, normalizeLine } from "../src/text/characters.js";
import { foldText } from "../src/text/folding.js";
import {
  normalizeBusinessNumber,
  normalizeNationalId,
} from "../src/text/identifiers.js";
import { createSignature } from "../src/text/signature.js";
import cases from "./fixtures/textRules.json" with { type: "json" };

const RULES = {
  countCharacters,
  foldText,
  normalizeBusinessNumber,
  normalizeLine,
  normalizeNationalId,
};

describe.each(Object.keys(cases))("%s", (name) => {
  test.each(cases[name])("maps %j to %j", (input, expected) => {
    expect(RULES[name](input)).toBe(expected);
  });
});

describe("foldText on generated input", () => {
  const text = fc.oneof(
    fc.string({ unit: "grapheme" }),
    fc.string({ unit: fc.constantFrom(..."aåÅæÆøØǻǿéü\u030a\u0301Σς \n") }),
  );
  const assertProperty = (property) =>
    fc.assert(property, { seed: 1, numRuns: 500 });

  test("changes nothing the second time", () => {
    assertProperty(
      fc.property(
        text,
        (input) => foldText(foldText(input)) === foldText(input),
      ),
    );
  });

  test("ignores the normalization form", () => {
    assertProperty(
      fc.property(
        text,
        (input) => foldText(input.normalize("NFD")) === foldText(input),
      ),
    );
  });

  test("keeps the number of lines", () => {
    assertProperty(
      fc.property(
        text,
        (input) =>
          foldText(input).split("\n").length === input.split("\n").length,
      ),
    );
  });

  test("finds a word inside a compound", () => {
    assertProperty(
      fc.property(text, (word) =>
        foldText(`års${word}`).includes(foldText(word)),
      ),
    );
  });
});

test("the signature of a text has every bit of the signature of a part", () => {
  const getBits = (text) => BigInt(`0b${createSignature([text])}`);
  const text = fc.string({ unit: "grapheme" });
  const property = fc.property(text, text, text, (prefix, part, suffix) => {
    return (getBits(prefix + part + suffix) & getBits(part)) === getBits(part);
  });
  fc.assert(property, { seed: 1 });
});

test("signatures stay as stored ones were computed", () => {
  const bitIndexes = [...createSignature(["skat"]).matchAll(/1/g)].map(
    ({ index }) => index,
  );
  expect(bitIndexes).toEqual([61, 1291, 1323, 1618, 1829]);
});
