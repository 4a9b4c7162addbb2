import type { z } from "zod";

import type { userSchema } from "../api/auth/schemas.js";
import type { UserRow } from "../db/repositories/users.js";
import { toDanishTime } from "../time.js";

const MINOR_AGE_LIMIT = 15;

/** Someone born on 29 February has their birthday on 1 March in a common year. */
function isMinor(birthDate: string, now: Date): boolean {
  const today = toDanishTime(now);
  const latestAdultBirthDate = `${today.year - MINOR_AGE_LIMIT}-${today.toFormat("MM-dd")}`;
  return birthDate > latestAdultBirthDate;
}

export function describeUser(
  user: UserRow,
  now: Date,
): z.output<typeof userSchema> {
  const { id, mailboxId, name, birthDate, eidMethod, lastLoginAt } = user;
  if (!birthDate || !eidMethod || !lastLoginAt) {
    throw new Error(`User ${id} has a session but has never signed in.`);
  }
  return {
    id,
    mailboxId,
    name,
    birthDate,
    isMinor: isMinor(birthDate, now),
    eidMethod,
    lastLoginAt,
  };
}
