import type { Folder } from "./types";

/** `reference` is a folder id or the kind of a system folder. */
export function findFolder(
  folders: readonly Folder[] | undefined,
  reference: string,
): Folder | undefined {
  return folders?.find(
    (folder) =>
      folder.id === reference || getFolderReference(folder) === reference,
  );
}

/** A system folder goes by its kind, which is known before folders load. */
export function getFolderReference(folder: Folder): string {
  return folder.system ? folder.kind : folder.id;
}
