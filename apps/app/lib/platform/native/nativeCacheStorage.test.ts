import { createMMKV, deleteMMKV } from "react-native-mmkv";

import { createCacheEncryptionKey } from "../cacheStorage";
import { createNativeCacheStorage } from "./nativeCacheStorage";

jest.mock("react-native-mmkv", () => ({
  deleteMMKV: jest.fn(),
  createMMKV: jest.fn(() => {
    const values = new Map();
    return {
      getString: (key: string) => values.get(key),
      set: (key: string, value: string) => values.set(key, value),
      getAllKeys: () => [...values.keys()],
      clearAll: () => values.clear(),
      encrypt: jest.fn(),
    };
  }),
}));

beforeEach(() => jest.clearAllMocks());

test("creates a key of the 32 bytes that AES-256 takes", () => {
  const key = createCacheEncryptionKey({
    getRandomBytes: (byteCount) => new Uint8Array(byteCount).fill(255),
    createUuid: jest.fn(),
    computeSha256: jest.fn(),
  });

  expect(Buffer.byteLength(key)).toBe(32);
});

test("opens the encrypted store with AES-256", () => {
  createNativeCacheStorage().openEncryptedStore("key");

  expect(createMMKV).toHaveBeenLastCalledWith({
    id: "encrypted",
    encryptionKey: "key",
    encryptionType: "AES-256",
  });
});

test("deletes the files of a store that was never opened", () => {
  createNativeCacheStorage().deleteEncryptedStore();

  expect(deleteMMKV).toHaveBeenCalledWith("encrypted");
});

test("keeps earlier data and late writes out of the next store", () => {
  const storage = createNativeCacheStorage();
  const firstStore = storage.openEncryptedStore("first");
  firstStore.setItem("before", "post");

  storage.deleteEncryptedStore();
  const secondStore = storage.openEncryptedStore("second");
  firstStore.setItem("after", "post");

  expect(secondStore.getAllKeys()).toEqual([]);
});

test("re-encrypts an open instance instead of freeing it", () => {
  const storage = createNativeCacheStorage();
  storage.openEncryptedStore("first");

  storage.deleteEncryptedStore();
  storage.openEncryptedStore("second");

  const instance = jest.mocked(createMMKV).mock.results.at(-1)?.value;
  expect(instance.encrypt).toHaveBeenCalledWith("second", "AES-256");
  expect(deleteMMKV).not.toHaveBeenCalled();
});
