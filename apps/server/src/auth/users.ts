import type { Config } from "../config.js";
import type { Database } from "../db/database.js";
import { ensureMailbox } from "../db/repositories/mailboxes.js";
import { upsertUser, type UserRow } from "../db/repositories/users.js";
import { encryptNationalId, hashNationalId } from "./nationalIds.js";

/** Creates the user and their mailbox, unless they exist. Stored names are kept. */
export async function ensureUser(
  transaction: Database,
  config: Config,
  { nationalId, name }: { nationalId: string; name: string },
): Promise<UserRow> {
  const nationalIdHash = hashNationalId(config, nationalId);
  const mailbox = await ensureMailbox(transaction, {
    kind: "person",
    ownerKey: nationalIdHash,
    ownerName: name,
  });
  return upsertUser(transaction, {
    mailboxId: mailbox.id,
    nationalIdHash,
    nationalIdCiphertext: encryptNationalId(config, nationalId),
    name,
  });
}
