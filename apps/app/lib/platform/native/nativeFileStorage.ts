import type { FileStorage } from "../fileStorage";
import {
  CACHE_DIRECTORY_NAMES,
  deleteIfExists,
  getCacheDirectory,
  getStoredDirectory,
  getStoredFile,
  moveToStorage,
} from "./fileSystem";

export function createNativeFileStorage(): FileStorage {
  return {
    importFile: (file, path) => moveToStorage(file.uri, path),
    hasFile: async (path) => getStoredFile(path).exists,
    deleteFile: async (path) => deleteIfExists(getStoredFile(path)),
    deleteDirectory: async (path) => deleteIfExists(getStoredDirectory(path)),
    async deleteAll() {
      deleteIfExists(getStoredDirectory());
      CACHE_DIRECTORY_NAMES.map(getCacheDirectory).forEach(deleteIfExists);
    },
    getUri: (path) => getStoredFile(path).uri,
  };
}
