import type { SecureStorage } from "../../apps/app/lib/platform/secureStorage";
import {
  createNamespace,
  type DeviceStorage,
  readEntries,
} from "./deviceStorage";
import type { Fake } from "./fake";

export interface SecureStorageControls {
  getEntries(): Record<string, string | null>;
  /** The keys that the app has read since it started, in order. */
  getReadKeys(): string[];
}

function validateKey(key: string): void {
  if (!/^[\w.-]+$/.test(key)) {
    throw new Error(`expo-secure-store rejects the key "${key}".`);
  }
}

export function createFakeSecureStorage(
  storage: DeviceStorage,
): Fake<SecureStorage, SecureStorageControls> {
  const store = createNamespace(storage.keyValues, "secure");
  const readKeys: string[] = [];
  return {
    service: {
      async getItem(key) {
        validateKey(key);
        readKeys.push(key);
        return store.getItem(key);
      },
      async setItem(key, value) {
        validateKey(key);
        store.setItem(key, value);
      },
      async deleteItem(key) {
        validateKey(key);
        store.deleteItem(key);
      },
    },
    controls: {
      getEntries: () => readEntries(store),
      getReadKeys: () => [...readKeys],
    },
  };
}
