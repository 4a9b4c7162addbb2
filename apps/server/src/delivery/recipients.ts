import { hashNationalId, maskNationalId } from "../auth/nationalIds.js";
import { ensureUser } from "../auth/users.js";
import type { Config } from "../config.js";
import type { Database } from "../db/database.js";
import {
  ensureMailbox,
  findMailboxByOwnerKey,
  getMailbox,
  type MailboxRow,
} from "../db/repositories/mailboxes.js";
import type { Delivery } from "./delivery.js";

type Recipient = Delivery["recipient"];

export function getDisplayedIdentifier({
  type,
  identifier,
}: Recipient): string {
  return type === "person" ? maskNationalId(identifier) : identifier;
}

/** A first message creates the mailbox. An existing one keeps its name. */
export async function ensureRecipientMailbox(
  transaction: Database,
  config: Config,
  recipient: Recipient,
): Promise<MailboxRow> {
  const { type, identifier } = recipient;
  const name = recipient.name || getDisplayedIdentifier(recipient);
  if (type === "business") {
    return ensureMailbox(transaction, {
      kind: "organisation",
      ownerKey: identifier,
      ownerName: name,
    });
  }

  // ensureUser locks the user's row, which would make their sign-in wait.
  const existing = await findMailboxByOwnerKey(
    transaction,
    hashNationalId(config, identifier),
  );
  if (existing) return existing;
  const user = await ensureUser(transaction, config, {
    nationalId: identifier,
    name,
  });
  return getMailbox(transaction, user.mailboxId);
}
