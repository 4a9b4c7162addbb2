import { createHeader } from "../../test/mailFixtures";
import { searchCachedHeaders } from "./searchCachedHeaders";

const HEADERS = [
  createHeader(0, {
    subject: "Årsopgørelse 2026",
    senderName: "Skattestyrelsen",
  }),
  createHeader(1, { subject: "Rabat på 50%", senderName: "Århus Vand" }),
  createHeader(2, {
    subject: "Klage",
    direction: "out",
    recipientName: "Ankestyrelsen",
  }),
];

test.each([
  ["opgørelse", ["Årsopgørelse 2026"]],
  ["aarhus", ["Rabat på 50%"]],
  ["SKAT  2026", ["Årsopgørelse 2026"]],
  ["skat rabat", []],
  ["%", ["Rabat på 50%"]],
  ["anke", ["Klage"]],
  [" ", []],
])("%j finds %j", (query, expected) => {
  expect(
    searchCachedHeaders(HEADERS, query).map(({ subject }) => subject),
  ).toEqual(expected);
});
