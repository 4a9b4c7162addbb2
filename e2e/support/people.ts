import { randomInt } from "node:crypto";

import { DateTime } from "luxon";

import { createSession } from "../../dev/backend/createSession";
import type { EidAccount } from "../../dev/eid-provider/account";
import { recordSensitiveValues } from "./sensitiveValues";
import { getServiceUrl } from "./settings";

export interface Person extends EidAccount {
  nationalId: string;
}

/** Registers an eID account that no other test uses. */
export async function createPerson({
  name = "Karen Lund",
  age = 40,
  eidMethod,
}: {
  name?: string;
  age?: number;
  eidMethod?: Person["eidMethod"];
} = {}): Promise<Person> {
  const serial = randomInt(1_000_000_000, 10_000_000_000);
  const person = {
    login: `person-${randomInt(2 ** 40).toString(36)}`,
    name,
    nationalId: String(serial),
    birthDate: DateTime.now()
      .minus({ years: age, months: 6 })
      .toFormat("yyyy-MM-dd"),
    eidMethod,
  };
  const response = await fetch(`${getServiceUrl("eidProvider")}/accounts`, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify(person),
  });
  if (!response.ok) {
    throw new Error(`POST /accounts returned ${response.status}.`);
  }
  recordSensitiveValues(person.nationalId);
  return person;
}

/** Signs in without a browser, which also creates the user and the mailbox. */
export async function createApiSession(person: Person) {
  const session = await createSession(getServiceUrl("server"), person.login);
  const { accessToken, refreshToken, deviceSecret } = session;
  recordSensitiveValues(accessToken, refreshToken, deviceSecret);
  return session;
}
