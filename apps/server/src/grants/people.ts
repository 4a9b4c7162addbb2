import { hashNationalId } from "../auth/nationalIds.js";
import type { Context } from "../context.js";
import {
  findUserByNationalIdHash,
  type UserRow,
} from "../db/repositories/users.js";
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
  const user = await findUserByNationalIdHash(
    db,
    hashNationalId(config, nationalId),
  );
  return user && isSameName(name, user.name) ? user : undefined;
}
