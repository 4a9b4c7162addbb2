import { splitByMatches } from "./splitByMatches";

test.each([
  ["Årsopgørelse 2026", "opgørelse", "Års[opgørelse] 2026"],
  ["Århus Kommune", "aarhus", "[Århus] Kommune"],
  ["Aarhus Kommune", "kommune århus", "[Aarhus] [Kommune]"],
  ["A\u030Arhus", "århus", "[Århus]"],
  ["📎 50% (rabat)", "50% (", "📎 [50%] [(]rabat)"],
  ["Pension", "skat", "Pension"],
])("marks %j for the query %j as %j", (text, query, expected) => {
  const marked = splitByMatches(text, query).map((segment) =>
    segment.isMatch ? `[${segment.text}]` : segment.text,
  );

  expect(marked.join("")).toBe(expected);
});
