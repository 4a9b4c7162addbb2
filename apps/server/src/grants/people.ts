import { hashNationalId } from "../auth/nationalIds.js";
import { ensureUser } from "../auth/users.js";
import type { Context } from "../context.js";
import { findMailboxByOwnerKey } from "../db/repositories/mailboxes.js";
import type { UserRow } from "../db/repositories/users.js";
import { foldText } from "../text/folding.js";

function splitName(name: string): string[] {
  return (
    foldText(name)
      .replace(/['’]/g, "")
      .match(/[\p{Letter}\p{Mark}\p{Number}]+/gu) ?? []
  );
}

/** Ignores case, accents, hyphens and spacing. Middle names may be left out. */
export function isSameName(typedName: string, registeredName: string): boolean {
  const typed = splitName(typedName);
  const registered = splitName(registeredName);
  if (typed.length === 0) return false;
  if (typed.join("") === registered.join("")) return true;
  return (
    typed[0] === registered[0] &&
    typed.at(-1) === registered.at(-1) &&
    typed.every((word) => registered.includes(word))
  );
}

/**
 * Finds a person who has a mailbox. The name must match too, so that a mistyped
 * digit finds nobody. `nationalId` is normalized.
 */
export async function findPerson(
  { db, config }: Context,
  { nationalId, name }: { nationalId: string; name: string },
): Promise<UserRow | undefined> {
  const mailbox = await findMailboxByOwnerKey(
    db,
    hashNationalId(config, nationalId),
  );
  if (!mailbox || !isSameName(name, mailbox.ownerName)) return undefined;
  // Someone who has received post but never signed in has no user row yet.
  return db
    .transaction()
    .execute((transaction) =>
      ensureUser(transaction, config, { nationalId, name: mailbox.ownerName }),
    );
}
