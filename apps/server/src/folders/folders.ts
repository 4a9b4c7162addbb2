import type { Folder } from "../api/folders/schemas.js";
import type { Viewer } from "../auth/access.js";
import type { Database } from "../db/database.js";
import {
  deleteFolderRow,
  findFolder,
  type FolderRow,
  insertCustomFolder,
  selectFolders,
  updateFolderName,
} from "../db/repositories/folders.js";
import { runWithMailboxLock } from "../db/repositories/mailboxes.js";
import {
  ApiError,
  createFieldError,
  createNotFoundError,
} from "../errors/ApiError.js";
import { LIMITS } from "../limits.js";
import { compareNames } from "../text/collation.js";
import { SYSTEM_FOLDER_NAMES } from "./systemFolders.js";

const RESERVED_NAMES = Object.values(SYSTEM_FOLDER_NAMES).flatMap(
  ({ en, da }) => [en, da],
);

export async function getFolder(
  db: Database,
  mailboxId: string,
  folderId: string,
): Promise<FolderRow> {
  const folder = await findFolder(db, mailboxId, folderId);
  if (!folder) throw createNotFoundError("folder");
  return folder;
}

export async function listFolders(
  db: Database,
  viewer: Viewer,
): Promise<Folder[]> {
  const rows = await selectFolders(db, viewer);
  const systemFolders = rows.filter(({ kind }) => kind !== "custom");
  const customFolders = rows
    .filter(({ kind }) => kind === "custom")
    .sort(compareNames);
  return [...systemFolders, ...customFolders].map((row, sortOrder) => ({
    ...row,
    mailboxId: viewer.mailboxId,
    system: row.kind !== "custom",
    sortOrder,
  }));
}

async function getListedFolder(
  db: Database,
  viewer: Viewer,
  folderId: string,
): Promise<Folder> {
  const folder = (await listFolders(db, viewer)).find(
    ({ id }) => id === folderId,
  );
  if (!folder) throw createNotFoundError("folder");
  return folder;
}

function assertNameAvailable(name: string, otherFolders: FolderRow[]): void {
  const takenNames = [
    ...RESERVED_NAMES,
    ...otherFolders.map((folder) => folder.name),
  ];
  if (
    takenNames.some(
      (takenName) => takenName.toLowerCase() === name.toLowerCase(),
    )
  ) {
    throw createFieldError(
      "name",
      "name_taken",
      "another folder has this name",
    );
  }
}

async function assertCustomFolder(
  db: Database,
  viewer: Viewer,
  folderId: string,
): Promise<void> {
  const { kind } = await getFolder(db, viewer.mailboxId, folderId);
  if (kind !== "custom") {
    throw new ApiError(
      "system_folder",
      "A system folder cannot be renamed or deleted.",
    );
  }
}

export function createFolder(
  db: Database,
  viewer: Viewer,
  name: string,
): Promise<Folder> {
  return runWithMailboxLock(db, viewer.mailboxId, async (transaction) => {
    const folders = await selectFolders(transaction, viewer);
    assertNameAvailable(name, folders);
    if (
      folders.filter(({ kind }) => kind === "custom").length >=
      LIMITS.folderMaxCount
    ) {
      throw createFieldError(
        "name",
        "too_many",
        `a mailbox holds at most ${LIMITS.folderMaxCount} custom folders`,
      );
    }
    const folderId = await insertCustomFolder(
      transaction,
      viewer.mailboxId,
      name,
    );
    return getListedFolder(transaction, viewer, folderId);
  });
}

export function renameFolder(
  db: Database,
  viewer: Viewer,
  folderId: string,
  name: string,
): Promise<Folder> {
  return runWithMailboxLock(db, viewer.mailboxId, async (transaction) => {
    await assertCustomFolder(transaction, viewer, folderId);
    const folders = await selectFolders(transaction, viewer);
    assertNameAvailable(
      name,
      folders.filter(({ id }) => id !== folderId),
    );
    await updateFolderName(transaction, folderId, name);
    return getListedFolder(transaction, viewer, folderId);
  });
}

/** Returns the number of messages that moved to the Inbox. */
export function deleteFolder(
  db: Database,
  viewer: Viewer,
  folderId: string,
): Promise<number> {
  return runWithMailboxLock(db, viewer.mailboxId, async (transaction) => {
    await assertCustomFolder(transaction, viewer, folderId);
    return deleteFolderRow(transaction, viewer.mailboxId, folderId);
  });
}
