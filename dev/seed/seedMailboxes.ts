import { randomUUID } from "node:crypto";

import type { AccessLevel, Viewer } from "../../apps/server/src/auth/access";
import { ensureUser } from "../../apps/server/src/auth/users";
import type { Context } from "../../apps/server/src/context";
import type { UserRow } from "../../apps/server/src/db/repositories/users";
import type { Delivery } from "../../apps/server/src/delivery/delivery";
import { ensureRecipientMailbox } from "../../apps/server/src/delivery/recipients";
import { grantAccess } from "../../apps/server/src/grants/grants";
import { ASSOCIATION_LETTERS } from "./letters/association";
import { FAMILY_LETTERS } from "./letters/citizenFamily";
import { HEALTH_LETTERS } from "./letters/citizenHealth";
import { HOUSE_LETTERS } from "./letters/citizenHouse";
import { OTHER_LETTERS } from "./letters/citizenOther";
import { TAX_LETTERS } from "./letters/citizenTax";
import { COMPANY_LETTERS } from "./letters/company";
import { DELEGATOR_LETTERS } from "./letters/delegator";
import { MINOR_LETTERS } from "./letters/minor";
import type { SeedLetter } from "./letters/seedLetter";
import { backdateContext, resolveTime } from "./relativeTime";
import { seedDevices } from "./seedDevices";
import { seedLetters } from "./seedLetters";
import { CITIZEN, DELEGATOR, EMPTY_MAILBOX, MINOR } from "./testLogins";

type Recipient = Delivery["recipient"];

const COMPANY: Recipient = {
  type: "business",
  identifier: "11223344",
  name: "Holms Bageri ApS",
};
const ASSOCIATION: Recipient = {
  type: "business",
  identifier: "55667788",
  name: "Grundejerforeningen Solbakken",
};

const CITIZEN_LETTERS = [
  ...FAMILY_LETTERS,
  ...HEALTH_LETTERS,
  ...HOUSE_LETTERS,
  ...TAX_LETTERS,
  ...OTHER_LETTERS,
];

const GRANT_TIME = { day: -200, time: "19:05" };

/** The seed acts without a session or device; nothing that it calls reads them. */
function createViewer(
  user: UserRow,
  mailboxId: string,
  accessLevel: AccessLevel,
): Viewer {
  return {
    userId: user.id,
    userName: user.name,
    mailboxId,
    accessLevel,
    isOwner: mailboxId === user.mailboxId,
    sessionId: randomUUID(),
    deviceId: randomUUID(),
    expiresAt: new Date(),
  };
}

/** A grant that was revoked during development stays revoked. */
async function seedGrant(
  context: Context,
  grantee: Viewer,
  actorUserId: string | null,
): Promise<void> {
  const { mailboxId, userId: granteeUserId, accessLevel } = grantee;
  const existingGrant = await context.db
    .selectFrom("accessGrants")
    .select("id")
    .where((where) => where.and({ mailboxId, granteeUserId }))
    .executeTakeFirst();
  if (existingGrant) return;
  await grantAccess(backdateContext(context, resolveTime(GRANT_TIME)), {
    mailboxId,
    granteeUserId,
    accessLevel,
    expiresAt: null,
    actorUserId,
  });
}

async function seedPerson(
  context: Context,
  person: { nationalId: string; name: string },
  letters: SeedLetter[],
  delegate?: UserRow,
): Promise<UserRow> {
  const user = await ensureUser(context.db, context.config, person);
  const delegateViewer =
    delegate && createViewer(delegate, user.mailboxId, "read");
  if (delegateViewer) await seedGrant(context, delegateViewer, user.id);
  await seedLetters(context, letters, {
    recipient: {
      type: "person",
      identifier: person.nationalId,
      name: person.name,
    },
    reader: createViewer(user, user.mailboxId, "full"),
    delegate: delegateViewer,
  });
  return user;
}

async function seedOrganisation(
  context: Context,
  recipient: Recipient,
  letters: SeedLetter[],
  representative: UserRow,
  accessLevel: AccessLevel,
): Promise<void> {
  const mailbox = await ensureRecipientMailbox(
    context.db,
    context.config,
    recipient,
  );
  const reader = createViewer(representative, mailbox.id, accessLevel);
  await seedGrant(context, reader, null);
  await seedLetters(context, letters, { recipient, reader });
}

export async function seedMailboxes(context: Context): Promise<void> {
  const citizen = await seedPerson(context, CITIZEN, CITIZEN_LETTERS);
  await seedDevices(context, citizen.id);
  await seedPerson(context, DELEGATOR, DELEGATOR_LETTERS, citizen);
  await seedPerson(context, MINOR, MINOR_LETTERS);
  await seedPerson(context, EMPTY_MAILBOX, []);
  await seedOrganisation(context, COMPANY, COMPANY_LETTERS, citizen, "full");
  await seedOrganisation(
    context,
    ASSOCIATION,
    ASSOCIATION_LETTERS,
    citizen,
    "read",
  );
}
