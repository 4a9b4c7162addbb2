import { Directory, File, Paths } from "expo-file-system";

/** MMKV also lives in the document directory, so files get their own. */
const STORAGE_DIRECTORY_NAME = "files";

/** Every cache directory in which a library or an adapter leaves content. */
export const CACHE_DIRECTORY_NAMES = [
  "DocumentPicker",
  "ImageManipulator",
  "ImagePicker",
  "downloads",
  "sharing",
  "uploads",
] as const;

export function getStoredFile(path: string): File {
  return new File(Paths.document, STORAGE_DIRECTORY_NAME, path);
}

export function getStoredDirectory(path = ""): Directory {
  return new Directory(Paths.document, STORAGE_DIRECTORY_NAME, path);
}

export function getCacheDirectory(
  name: (typeof CACHE_DIRECTORY_NAMES)[number],
): Directory {
  return new Directory(Paths.cache, name);
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

export async function moveToStorage(
  sourceUri: string,
  path: string,
): Promise<void> {
  const destination = getStoredFile(path);
  createParentDirectory(destination);
  await new File(sourceUri).move(destination, { overwrite: true });
}
