import { randomInt } from "node:crypto";
import { text } from "node:stream/consumers";

import {
  CLI_ENTRY,
  spawnEntry,
  waitForSuccess,
} from "../../dev/backend/processes";
import { createApiSession, type Person } from "./people";
import { getRunSettings } from "./settings";

/** Runs the operator CLI against this run's database and returns its output. */
export async function runCli(...cliArguments: string[]): Promise<string> {
  const cli = spawnEntry(
    getRunSettings(),
    [CLI_ENTRY, ...cliArguments],
    ["ignore", "pipe", "inherit"],
  );
  const [output] = await Promise.all([text(cli.stdout!), waitForSuccess(cli)]);
  return output;
}

/** The CLI accepts only people with a mailbox, which a sign-in creates. */
async function registerPerson(person: Person): Promise<string[]> {
  await createApiSession(person);
  return [person.nationalId, person.name];
}

export async function grantReadingAccess(
  owner: Person,
  grantee: Person,
): Promise<void> {
  const ownerArguments = await registerPerson(owner);
  const granteeArguments = await registerPerson(grantee);
  await runCli("grant", "add", ...ownerArguments, ...granteeArguments);
}

/** Registers a new organisation and returns it as a delivery's `recipient`. */
export async function createOrganisation(
  name: string,
  representative: Person,
  accessLevel: "read" | "full",
) {
  const identifier = String(randomInt(20_000_000, 90_000_000));
  const personArguments = await registerPerson(representative);
  await runCli("organisation", "add", identifier, name);
  await runCli(
    "organisation",
    "grant",
    identifier,
    ...personArguments,
    `--access=${accessLevel}`,
  );
  return { type: "business", identifier, name } as const;
}
