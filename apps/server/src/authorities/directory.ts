import type { z } from "zod";

import type { authoritySchema } from "../api/authorities/schemas.js";
import type { Sector } from "../api/commonSchemas.js";
import type { Context } from "../context.js";
import {
  findAuthority,
  selectDirectory,
  upsertAuthority,
} from "../db/repositories/authorities.js";
import { compareNames } from "../text/collation.js";
import { foldText, splitSearchWords } from "../text/folding.js";

type DirectoryEntry = z.output<typeof authoritySchema>;

/** An omitted property keeps its stored value. */
export interface AuthorityInput {
  id: string;
  name: string;
  sector?: Sector;
  topics?: string[];
  acceptsMessages?: boolean;
}

function getContactTime({ lastContactedAt }: DirectoryEntry): number {
  return lastContactedAt?.getTime() ?? 0;
}

/** The directory has hundreds of rows, so it is matched here and not paged. */
export async function searchDirectory(
  { db }: Context,
  userId: string,
  query: string,
): Promise<DirectoryEntry[]> {
  const words = splitSearchWords(query);
  const entries = await selectDirectory(db, userId);
  return entries
    .filter(({ name, topics }) => {
      const text = foldText([name, ...topics].join(" "));
      return words.every((word) => text.includes(word));
    })
    .sort(
      (first, second) =>
        getContactTime(second) - getContactTime(first) ||
        compareNames(first, second),
    );
}

/** Adds or updates all of `authorities`, or none. Returns how many are new. */
export function saveAuthorities(
  { db }: Context,
  authorities: AuthorityInput[],
): Promise<number> {
  return db.transaction().execute(async (transaction) => {
    let addedCount = 0;
    for (const { id, name, sector, topics, acceptsMessages } of authorities) {
      const stored = await findAuthority(transaction, id);
      if (!stored) addedCount++;
      await upsertAuthority(transaction, {
        id,
        name,
        sector: sector ?? stored?.sector ?? "other",
        topics: topics ?? stored?.topics ?? [],
        acceptsMessages: acceptsMessages ?? stored?.acceptsMessages ?? true,
      });
    }
    return addedCount;
  });
}
