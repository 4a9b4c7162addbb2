import type { PickedFile } from "./pickers";

/**
 * Private files. A `path` is relative, such as "drafts/<id>/<id>.pdf", because
 * the absolute location changes with each iOS update of the app. Build it from
 * ids, never from a user's file name. Parent directories are created as
 * needed, and deleting what does not exist succeeds.
 */
export interface FileStorage {
  /** Moves the picker's temporary copy to `path`, replacing any file there. */
  importFile(file: PickedFile, path: string): Promise<void>;
  hasFile(path: string): Promise<boolean>;
  deleteFile(path: string): Promise<void>;
  deleteDirectory(path: string): Promise<void>;
  /** Also deletes the copies that pickers, sharing and the PDF view leave. */
  deleteAll(): Promise<void>;
  /** A URI for an image or the PDF view. Do not persist it. */
  getUri(path: string): string;
}
