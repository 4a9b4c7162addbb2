import type { FileStorage } from "../fileStorage";
import {
  CACHE_DIRECTORY_NAMES,
  deleteIfExists,
  getCacheDirectory,
  getStoredDirectory,
  getStoredFile,
  moveToStorage,
  readLeadingBytes,
} from "./fileSystem";

export function createNativeFileStorage(): FileStorage {
  return {
    importFile: (file, path) => moveToStorage(file.uri, path),
    hasFile: async (path) => getStoredFile(path).exists,
    getSizeBytes: async (path) => getStoredFile(path).size,
    readLeadingBytes: async (path, byteCount) =>
      readLeadingBytes(getStoredFile(path), byteCount),
    deleteFile: async (path) => deleteIfExists(getStoredFile(path)),
    deleteDirectory: async (path) => deleteIfExists(getStoredDirectory(path)),
    async deleteAll() {
      deleteIfExists(getStoredDirectory());
      CACHE_DIRECTORY_NAMES.map(getCacheDirectory).forEach(deleteIfExists);
    },
    getUri: (path) => getStoredFile(path).uri,
  };
}
