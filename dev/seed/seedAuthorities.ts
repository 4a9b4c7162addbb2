import { hashSecret } from "../../apps/server/src/auth/secrets";
import type { Context } from "../../apps/server/src/context";
import { AUTHORITIES, getApiKey } from "./authorities";

export async function seedAuthorities(context: Context): Promise<void> {
  const authorities = Object.values(AUTHORITIES);
  await context.db
    .insertInto("authorities")
    .values(
      authorities.map(({ businessNumber, ...fields }) => ({
        id: businessNumber,
        ...fields,
      })),
    )
    .onConflict((conflict) => conflict.doNothing())
    .execute();

  // The server issues only random keys, so the known ones are inserted here.
  await context.db
    .insertInto("authorityKeys")
    .values(
      authorities.map(({ businessNumber }) => ({
        authorityId: businessNumber,
        keyHash: hashSecret(getApiKey(businessNumber)),
        createdAt: context.getCurrentTime(),
      })),
    )
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
