import type { KeyValueStore } from "../../apps/app/lib/platform/cacheStorage";

export type FileContent = Uint8Array<ArrayBuffer>;

export interface FileContentStore {
  get(path: string): FileContent | undefined;
  /** A store that persists returns a promise from `set` and `delete`. */
  set(path: string, content: FileContent): unknown;
  delete(path: string): unknown;
  keys(): Iterable<string>;
}

/** What a fake device keeps when the app restarts. */
export interface DeviceStorage {
  keyValues: KeyValueStore;
  fileContents: FileContentStore;
}

export function createMemoryStorage(): DeviceStorage {
  const values = new Map<string, string>();
  return {
    keyValues: {
      getItem: (key) => values.get(key) ?? null,
      setItem: (key, value) => void values.set(key, value),
      deleteItem: (key) => void values.delete(key),
      getAllKeys: () => [...values.keys()],
    },
    fileContents: new Map<string, FileContent>(),
  };
}

/** A view of the keys in `store` that start with `namespace`. */
export function createNamespace(
  store: KeyValueStore,
  namespace: string,
): KeyValueStore {
  const prefix = `${namespace}:`;
  return {
    getItem: (key) => store.getItem(prefix + key),
    setItem: (key, value) => store.setItem(prefix + key, value),
    deleteItem: (key) => store.deleteItem(prefix + key),
    getAllKeys: () =>
      store
        .getAllKeys()
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}

export function readEntries(
  store: KeyValueStore,
): Record<string, string | null> {
  return Object.fromEntries(
    store.getAllKeys().map((key) => [key, store.getItem(key)]),
  );
}

interface SystemState<State> {
  getState(): State;
  updateState(changes: Partial<State>): void;
}

/** JSON state of the operating system, such as a permission. */
export function createSystemState<State extends object>(
  storage: DeviceStorage,
  name: string,
  initialState: State,
): SystemState<State> {
  const store = createNamespace(storage.keyValues, "system");

  function getState(): State {
    return { ...initialState, ...JSON.parse(store.getItem(name) ?? "{}") };
  }

  return {
    getState,
    updateState: (changes) =>
      store.setItem(name, JSON.stringify({ ...getState(), ...changes })),
  };
}
