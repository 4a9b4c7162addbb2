import {
  createCacheEncryptionKey,
  type KeyValueStore,
} from "../platform/cacheStorage";
import type { Services } from "../platform/services";
import { SECURE_KEYS } from "./storageKeys";

/** Opens the encrypted store, with a new key after a wipe. */
export async function openUserStorage({
  secureStorage,
  cacheStorage,
  crypto,
}: Services): Promise<KeyValueStore> {
  let cacheKey = await secureStorage.getItem(SECURE_KEYS.cacheKey);
  if (!cacheKey) {
    cacheKey = createCacheEncryptionKey(crypto);
    await secureStorage.setItem(SECURE_KEYS.cacheKey, cacheKey);
  }
  return cacheStorage.openEncryptedStore(cacheKey);
}
