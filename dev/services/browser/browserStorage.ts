import type {
  DeviceStorage,
  FileContent,
  FileContentStore,
} from "../deviceStorage";

const CACHE_NAME = "kuvert-files";

function toCacheUrl(path: string): string {
  return `/?${new URLSearchParams({ path })}`;
}

/** Files live in memory, and the Cache API holds a copy for the next load. */
async function loadFileContents(): Promise<FileContentStore> {
  const cache = await caches.open(CACHE_NAME);
  const contents = new Map<string, FileContent>();
  for (const request of await cache.keys()) {
    const path = new URL(request.url).searchParams.get("path");
    const response = await cache.match(request);
    if (path && response) {
      contents.set(path, new Uint8Array(await response.arrayBuffer()));
    }
  }
  return {
    get: (path) => contents.get(path),
    keys: () => contents.keys(),
    async set(path, content) {
      contents.set(path, content);
      await cache.put(toCacheUrl(path), new Response(content));
    },
    async delete(path) {
      contents.delete(path);
      await cache.delete(toCacheUrl(path));
    },
  };
}

/** Persists across page loads, so that a reload is a cold start. */
export async function loadBrowserStorage(): Promise<DeviceStorage> {
  return {
    keyValues: {
      getItem: (key) => localStorage.getItem(key),
      setItem: (key, value) => localStorage.setItem(key, value),
      deleteItem: (key) => localStorage.removeItem(key),
      getAllKeys: () => Object.keys(localStorage),
    },
    fileContents: await loadFileContents(),
  };
}
