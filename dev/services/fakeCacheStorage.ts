import {
  type CacheStorage,
  type ClosableStore,
  createClosableStore,
} from "../../apps/app/lib/platform/cacheStorage";
import {
  createNamespace,
  createSystemState,
  type DeviceStorage,
  readEntries,
} from "./deviceStorage";
import type { Fake } from "./fake";

const MAX_KEY_BYTES = 32;

export interface CacheStorageControls {
  getPlainEntries(): Record<string, string | null>;
  getEncryptedEntries(): Record<string, string | null>;
}

export function createFakeCacheStorage(
  storage: DeviceStorage,
): Fake<CacheStorage, CacheStorageControls> {
  const plainStore = createNamespace(storage.keyValues, "plain");
  const encryptedStore = createNamespace(storage.keyValues, "encrypted");
  const state = createSystemState<{ encryptionKey: string | null }>(
    storage,
    "cache",
    { encryptionKey: null },
  );
  let openStore: ClosableStore | null = null;

  function deleteEncryptedStore(): void {
    openStore?.closeStore();
    openStore = null;
    encryptedStore.getAllKeys().forEach(encryptedStore.deleteItem);
    state.updateState({ encryptionKey: null });
  }

  return {
    service: {
      plainStore,
      openEncryptedStore(encryptionKey) {
        if (new TextEncoder().encode(encryptionKey).length > MAX_KEY_BYTES) {
          throw new Error(`encryptionKey exceeds ${MAX_KEY_BYTES} bytes.`);
        }
        if (state.getState().encryptionKey !== encryptionKey) {
          deleteEncryptedStore();
        }
        state.updateState({ encryptionKey });
        openStore ??= createClosableStore(encryptedStore);
        return openStore.store;
      },
      deleteEncryptedStore,
    },
    controls: {
      getPlainEntries: () => readEntries(plainStore),
      getEncryptedEntries: () => readEntries(encryptedStore),
    },
  };
}
