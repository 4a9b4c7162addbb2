import { randomUUID } from "node:crypto";

import type { AccessLevel, Viewer } from "../../apps/server/src/auth/access";
import { ensureUser } from "../../apps/server/src/auth/users";
import type { Context } from "../../apps/server/src/context";
import type { UserRow } from "../../apps/server/src/db/repositories/users";
import type { Delivery } from "../../apps/server/src/delivery/delivery";
import { ensureRecipientMailbox } from "../../apps/server/src/delivery/recipients";
import { grantAccess } from "../../apps/server/src/grants/grants";
import { ASSOCIATION_MESSAGES } from "./messages/association";
import { FAMILY_MESSAGES } from "./messages/citizenFamily";
import { HEALTH_MESSAGES } from "./messages/citizenHealth";
import { HOUSE_MESSAGES } from "./messages/citizenHouse";
import { OTHER_MESSAGES } from "./messages/citizenOther";
import { TAX_MESSAGES } from "./messages/citizenTax";
import { COMPANY_MESSAGES } from "./messages/company";
import { DELEGATOR_MESSAGES } from "./messages/delegator";
import { MINOR_MESSAGES } from "./messages/minor";
import type { SeedMessage } from "./messages/seedMessage";
import { backdateContext, resolveTime } from "./relativeTime";
import { seedDevices } from "./seedDevices";
import { seedMessages } from "./seedMessages";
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

const CITIZEN_MESSAGES = [
  ...FAMILY_MESSAGES,
  ...HEALTH_MESSAGES,
  ...HOUSE_MESSAGES,
  ...TAX_MESSAGES,
  ...OTHER_MESSAGES,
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
  messages: SeedMessage[],
  delegate?: UserRow,
): Promise<UserRow> {
  const user = await ensureUser(context.db, context.config, person);
  const delegateViewer =
    delegate && createViewer(delegate, user.mailboxId, "read");
  if (delegateViewer) await seedGrant(context, delegateViewer, user.id);
  await seedMessages(context, messages, {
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
  messages: SeedMessage[],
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
  await seedMessages(context, messages, { recipient, reader });
}

export async function seedMailboxes(context: Context): Promise<void> {
  const citizen = await seedPerson(context, CITIZEN, CITIZEN_MESSAGES);
  await seedDevices(context, citizen.id);
  await seedPerson(context, DELEGATOR, DELEGATOR_MESSAGES, citizen);
  await seedPerson(context, MINOR, MINOR_MESSAGES);
  await seedPerson(context, EMPTY_MAILBOX, []);
  await seedOrganisation(context, COMPANY, COMPANY_MESSAGES, citizen, "full");
  await seedOrganisation(
    context,
    ASSOCIATION,
    ASSOCIATION_MESSAGES,
    citizen,
    "read",
  );
}
