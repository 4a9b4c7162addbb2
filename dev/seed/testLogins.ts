import { DateTime } from "luxon";

import type { EidAccount } from "../eid-provider/account";

export const CITIZEN = {
  login: "citizen",
  name: "Mette Holm",
  nationalId: "2211771212",
  birthDate: "1977-11-22",
  description:
    "A full mailbox. Also reads for her mother, a company and an association.",
} satisfies EidAccount;

export const DELEGATOR = {
  login: "delegator",
  name: "Inger Holm",
  nationalId: "0503481234",
  birthDate: "1948-03-05",
  eidMethod: "legacy",
  description: "Has given Mette reading access. Uses the older eID.",
} satisfies EidAccount;

// The national ID is fixed, so that the mailbox outlives the moving birth date.
export const MINOR = {
  login: "minor",
  name: "Oscar Holm",
  nationalId: "1407124321",
  birthDate: DateTime.now()
    .minus({ years: 14, months: 6 })
    .toFormat("yyyy-MM-dd"),
  description: "14 years old, so the under-15 notice shows.",
} satisfies EidAccount;

export const EMPTY_MAILBOX = {
  login: "empty-mailbox",
  name: "Jonas Berg",
  nationalId: "0101900001",
  birthDate: "1990-01-01",
  description: "Has no post yet.",
} satisfies EidAccount;

const NO_NATIONAL_ID = {
  login: "no-national-id",
  name: "Sofia Rossi",
  birthDate: "1994-06-17",
  description: "Has an eID but no CPR number, so Kuvert refuses the sign-in.",
} satisfies EidAccount;

export const TEST_LOGINS: EidAccount[] = [
  CITIZEN,
  DELEGATOR,
  MINOR,
  EMPTY_MAILBOX,
  NO_NATIONAL_ID,
];
