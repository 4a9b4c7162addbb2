import { generateSecret, hashSecret } from "../auth/secrets.js";
import type { Context } from "../context.js";
import { upsertAuthorityKey } from "../db/repositories/authorityKeys.js";

/** Stores the key's hash, unless it is stored, and returns the key's id. */
export function storeApiKey(
  context: Context,
  authorityId: string,
  apiKey: string,
): Promise<string> {
  return upsertAuthorityKey(context.db, {
    authorityId,
    keyHash: hashSecret(apiKey),
    createdAt: context.getCurrentTime(),
  });
}

export async function issueApiKey(
  context: Context,
  authorityId: string,
): Promise<{ keyId: string; apiKey: string }> {
  // The prefix lets a secret scanner recognize a leaked key.
  const apiKey = `kuvert_${generateSecret()}`;
  return { keyId: await storeApiKey(context, authorityId, apiKey), apiKey };
}
