import type { KeyValueStore } from "../platform/cacheStorage";
import type { FileStorage } from "../platform/fileStorage";

/** Deletes the files in `directory`, and the keys that start with its path. */
export function deleteDirectoryData(
  files: FileStorage,
  storage: KeyValueStore,
  directory: string,
): Promise<void> {
  for (const key of storage.getAllKeys()) {
    if (key.startsWith(`${directory}/`)) storage.deleteItem(key);
  }
  return files.deleteDirectory(directory);
}
