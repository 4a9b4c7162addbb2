import type { Authority } from "../api/generated/schema";
import { searchAuthorities, summarizeTopics } from "./searchAuthorities";

function createAuthority(
  name: string,
  overrides: Partial<Authority> = {},
): Authority {
  return {
    id: name,
    name,
    sector: "municipality",
    topics: [],
    acceptsMessages: true,
    lastContactedAt: null,
    ...overrides,
  };
}

const taxAuthority = createAuthority("Skattestyrelsen", {
  topics: ["Moms", "Biler", "Bolig", "Årsopgørelse"],
});
const directory = [
  createAuthority("Aarhus Kommune"),
  createAuthority("Høje-Taastrup Kommune"),
  createAuthority("Ærø Kommune"),
  taxAuthority,
];

test.each([
  ["århus", "Aarhus Kommune"],
  ["hoeje taastrup", "Høje-Taastrup Kommune"],
  ["ÆRØ", "Ærø Kommune"],
  [" kommune  tåstrup ", "Høje-Taastrup Kommune"],
  ["opgørelse", "Skattestyrelsen"],
])("%j finds only %s", (query, expectedName) => {
  const { others } = searchAuthorities(directory, query);
  expect(others.map(({ name }) => name)).toEqual([expectedName]);
});

test("lists recent recipients apart, the latest first", () => {
  const earlier = createAuthority("Odense Kommune", {
    lastContactedAt: "2026-05-01T10:00:00Z",
  });
  const later = createAuthority("Vejle Kommune", {
    lastContactedAt: "2026-06-01T10:00:00Z",
  });

  expect(searchAuthorities([earlier, ...directory, later], "")).toEqual({
    recent: [later, earlier],
    others: directory,
  });
});

test("summarizes an authority by the topic that matched", () => {
  expect(summarizeTopics(taxAuthority, "opgørelse")).toBe("Årsopgørelse");
});
