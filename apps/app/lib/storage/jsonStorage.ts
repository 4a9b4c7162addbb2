import type { KeyValueStore } from "../platform/cacheStorage";

/** `Value` must be the type that `writeJson` was given for `key`. */
export function readJson<Value>(
  store: KeyValueStore,
  key: string,
): Value | null {
  return JSON.parse(store.getItem(key) ?? "null");
}

export function writeJson(
  store: KeyValueStore,
  key: string,
  value: unknown,
): void {
  store.setItem(key, JSON.stringify(value));
}

/** Returns false if the write fails, as it does on a full disk. */
export function tryWriteJson(
  store: KeyValueStore,
  key: string,
  value: unknown,
): boolean {
  try {
    writeJson(store, key, value);
    return true;
  } catch {
    return false;
  }
}
