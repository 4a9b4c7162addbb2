import type { CryptoService } from "./crypto";

export interface KeyValueStore {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  deleteItem(key: string): void;
  getAllKeys(): string[];
}

export interface CacheStorage {
  /** Unencrypted, for state that is no secret. An uninstall removes it. */
  plainStore: KeyValueStore;
  /**
   * Opens the one encrypted store. `encryptionKey` comes from
   * `createCacheEncryptionKey`. Data written under another key is lost.
   */
  openEncryptedStore(encryptionKey: string): KeyValueStore;
  /**
   * Deletes the encrypted store, open or not. A store that was opened before
   * this call reads as empty afterwards and ignores writes.
   */
  deleteEncryptedStore(): void;
}

const KEY_LENGTH = 32;
const KEY_ALPHABET =
  "ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_";

/** MMKV takes a string of at most 32 bytes; this one holds 192 random bits. */
export function createCacheEncryptionKey(crypto: CryptoService): string {
  return Array.from(crypto.getRandomBytes(KEY_LENGTH), (byte) =>
    KEY_ALPHABET.charAt(byte % KEY_ALPHABET.length),
  ).join("");
}

export interface ClosableStore {
  store: KeyValueStore;
  /** Makes `store` read as empty and ignore writes from now on. */
  closeStore(): void;
}

/** Stops a late write from bringing back a store that was deleted. */
export function createClosableStore(source: KeyValueStore): ClosableStore {
  let openStore: KeyValueStore | null = source;
  return {
    store: {
      getItem: (key) => openStore?.getItem(key) ?? null,
      setItem: (key, value) => openStore?.setItem(key, value),
      deleteItem: (key) => openStore?.deleteItem(key),
      getAllKeys: () => openStore?.getAllKeys() ?? [],
    },
    closeStore() {
      openStore = null;
    },
  };
}
