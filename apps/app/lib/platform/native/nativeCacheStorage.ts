import { createMMKV, deleteMMKV, type MMKV } from "react-native-mmkv";

import {
  type CacheStorage,
  type ClosableStore,
  createClosableStore,
  type KeyValueStore,
} from "../cacheStorage";

const ENCRYPTED_STORE_ID = "encrypted";
const ENCRYPTION_TYPE = "AES-256";

function toKeyValueStore(mmkv: MMKV): KeyValueStore {
  return {
    getItem: (key) => mmkv.getString(key) ?? null,
    setItem: (key, value) => mmkv.set(key, value),
    deleteItem: (key) => void mmkv.remove(key),
    getAllKeys: () => mmkv.getAllKeys(),
  };
}

export function createNativeCacheStorage(): CacheStorage {
  // deleteMMKV frees the native instance while the library's app state
  // listeners still call it. So an instance lives as long as the process, and
  // is cleared and re-encrypted instead.
  let mmkv: MMKV | null = null;
  let current: (ClosableStore & { encryptionKey: string }) | null = null;

  function deleteEncryptedStore(): void {
    current?.closeStore();
    current = null;
    if (mmkv) mmkv.clearAll();
    else deleteMMKV(ENCRYPTED_STORE_ID);
  }

  function openEncryptedStore(encryptionKey: string): KeyValueStore {
    if (current?.encryptionKey === encryptionKey) return current.store;
    if (mmkv) {
      deleteEncryptedStore();
      mmkv.encrypt(encryptionKey, ENCRYPTION_TYPE);
    } else {
      mmkv = createMMKV({
        id: ENCRYPTED_STORE_ID,
        encryptionKey,
        encryptionType: ENCRYPTION_TYPE,
      });
    }
    current = { ...createClosableStore(toKeyValueStore(mmkv)), encryptionKey };
    return current.store;
  }

  return {
    plainStore: toKeyValueStore(createMMKV({ id: "plain" })),
    openEncryptedStore,
    deleteEncryptedStore,
  };
}
