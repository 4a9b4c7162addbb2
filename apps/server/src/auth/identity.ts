import { z } from "zod";

import { storableStringSchema } from "../api/commonSchemas.js";
import type { Config } from "../config.js";
import type { Database } from "../db/database.js";
import type { EidMethod } from "../db/generated/schema.js";
import { renameMailbox } from "../db/repositories/mailboxes.js";
import { updateUser, type UserRow } from "../db/repositories/users.js";
import { ApiError } from "../errors/ApiError.js";
import { normalizeLine } from "../text/characters.js";
import { normalizeNationalId } from "../text/identifiers.js";
import { ensureUser } from "./users.js";

/** A person as the eID provider vouches for them. */
export interface Identity {
  nationalId: string;
  name: string;
  birthDate: string;
  eidMethod: EidMethod;
}

const personSchema = z.object({
  name: storableStringSchema.overwrite(normalizeLine).min(1),
  birthDate: z.iso.date(),
});

export function readIdentity(
  { eid }: Config,
  claims: Record<string, unknown>,
): Identity {
  const nationalIdClaim = claims[eid.nationalIdClaim];
  const nationalId =
    typeof nationalIdClaim === "string" && normalizeNationalId(nationalIdClaim);
  if (!nationalId) {
    throw new ApiError(
      "national_id_missing",
      `The claim ${eid.nationalIdClaim} holds no national ID.`,
    );
  }
  const person = personSchema.safeParse({
    name: claims[eid.nameClaim],
    birthDate: claims[eid.birthDateClaim],
  });
  if (!person.success) {
    throw new ApiError(
      "sign_in_failed",
      `The claim ${eid.nameClaim} or ${eid.birthDateClaim} is missing or invalid.`,
    );
  }
  const isLegacy =
    eid.legacyMethodValue !== undefined &&
    claims[eid.methodClaim] === eid.legacyMethodValue;
  return {
    nationalId,
    ...person.data,
    eidMethod: isLegacy ? "legacy" : "current",
  };
}

/** The provider's name replaces any that an authority or operator gave. */
export async function saveIdentity(
  transaction: Database,
  config: Config,
  identity: Identity,
): Promise<UserRow> {
  const { name, birthDate } = identity;
  const user = await ensureUser(transaction, config, identity);
  await renameMailbox(transaction, user.mailboxId, name);
  return updateUser(transaction, user.id, { name, birthDate });
}
