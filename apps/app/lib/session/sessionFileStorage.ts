import { AppError } from "../errors/AppError";
import type { FileStorage } from "../platform/fileStorage";

/** A picker can return after a wipe, and its file must not stay behind. */
export function createSessionFileStorage(
  files: FileStorage,
  sessionSignal: AbortSignal,
): FileStorage {
  return {
    ...files,
    async importFile(file, path) {
      await files.importFile(file, path);
      if (!sessionSignal.aborted) return;
      await files.deleteFile(path);
      throw new AppError("cancelled");
    },
  };
}
