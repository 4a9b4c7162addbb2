import { createHeader } from "../../../test/mailFixtures";
import { needsLegalConsent } from "./needsLegalConsent";

const TIME = "2027-01-10T09:00:00.000Z";

test.each([
  ["an unopened notice with full access", {}, "full", true],
  ["a delegate's view", {}, "read", false],
  ["an opened notice", { openedAt: TIME }, "full", false],
  ["a notice that is already served", { servedAt: TIME }, "full", false],
  ["an ordinary letter", { legalNotification: false }, "full", false],
])("decides on consent for %s", (_name, fields, accessLevel, expected) => {
  const header = createHeader(1, { legalNotification: true, ...fields });
  expect(needsLegalConsent(header, accessLevel)).toBe(expected);
});
