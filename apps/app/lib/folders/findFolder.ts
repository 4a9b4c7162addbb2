import type { Folder } from "../api/generated/schema";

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

export const SYSTEM_FOLDER_KINDS = [
  "inbox",
  "sent",
  "archive",
  "trash",
] as const;

/** The inverse of `getFolderReference`, for use before folders load. */
export function getFolderKind(reference: string): Folder["kind"] {
  return SYSTEM_FOLDER_KINDS.find((kind) => kind === reference) ?? "custom";
}
