import type { Folder, MessageHeader } from "../api/generated/schema";
import { AppError } from "../errors/AppError";
import { findFolder } from "../folders/findFolder";

export interface Move {
  folder: Folder;
  headers: MessageHeader[];
}

/**
 * Groups `headers` by target folder, one request each. If the folder that
 * `getReference` names is gone, the target is the Inbox, or Sent.
 */
export function planMoves(
  headers: readonly MessageHeader[],
  folders: readonly Folder[],
  getReference: (header: MessageHeader) => string | null | undefined,
): Move[] {
  const headersByFolder = new Map<Folder, MessageHeader[]>();
  for (const header of headers) {
    const defaultKind = header.direction === "in" ? "inbox" : "sent";
    const folder =
      findFolder(folders, getReference(header) ?? defaultKind) ??
      findFolder(folders, defaultKind);
    if (!folder) throw new AppError("folder_not_found");
    if (folder.id === header.folderId) continue;
    headersByFolder.set(folder, [
      ...(headersByFolder.get(folder) ?? []),
      header,
    ]);
  }
  return Array.from(headersByFolder, ([folder, movedHeaders]) => ({
    folder,
    headers: movedHeaders,
  }));
}
