import { type RawBuilder, sql } from "kysely";

import {
  type SystemFolderKind,
  systemFolderKindSchema,
} from "../../api/folders/schemas.js";
import type { Viewer } from "../../auth/access.js";
import { SYSTEM_FOLDER_NAMES } from "../../folders/systemFolders.js";
import type { Database } from "../database.js";
import type { FolderKind } from "../generated/schema.js";
import { countUnreadMessages } from "./unreadCounts.js";

export interface FolderRow {
  id: string;
  name: string;
  kind: FolderKind;
}

function getNameColumns(name: string): { name: string; lowerCaseName: string } {
  return { name, lowerCaseName: name.toLowerCase() };
}

export function selectSystemFolderId(
  mailboxId: string,
  kind: SystemFolderKind,
): RawBuilder<string> {
  return sql`(select id from folders where mailbox_id = ${mailboxId} and kind = ${kind})`;
}

export async function insertSystemFolders(
  db: Database,
  mailboxId: string,
): Promise<void> {
  const folders = systemFolderKindSchema.options.map((kind) => ({
    mailboxId,
    kind,
    ...getNameColumns(SYSTEM_FOLDER_NAMES[kind].en),
  }));
  await db.insertInto("folders").values(folders).execute();
}

export function findFolder(
  db: Database,
  mailboxId: string,
  folderId: string,
): Promise<FolderRow | undefined> {
  return db
    .selectFrom("folders")
    .select(["id", "name", "kind"])
    .where("mailboxId", "=", mailboxId)
    .where("id", "=", folderId)
    .executeTakeFirst();
}

export function selectFolders(
  db: Database,
  viewer: Viewer,
): Promise<(FolderRow & { unreadCount: number })[]> {
  const hasReadAccessOnly = sql.lit(viewer.accessLevel === "read");
  return db
    .selectFrom("folders")
    .select([
      "id",
      "name",
      "kind",
      countUnreadMessages(viewer.userId, hasReadAccessOnly).as("unreadCount"),
    ])
    .where("mailboxId", "=", viewer.mailboxId)
    .orderBy("kind")
    .execute();
}

export async function insertCustomFolder(
  db: Database,
  mailboxId: string,
  name: string,
): Promise<string> {
  const { id } = await db
    .insertInto("folders")
    .values({ mailboxId, kind: "custom", ...getNameColumns(name) })
    .returning("id")
    .executeTakeFirstOrThrow();
  return id;
}

export async function updateFolderName(
  db: Database,
  folderId: string,
  name: string,
): Promise<void> {
  await db
    .updateTable("folders")
    .set(getNameColumns(name))
    .where("id", "=", folderId)
    .execute();
}

/** Moves the folder's messages to the Inbox, and returns how many there were. */
export async function deleteFolderRow(
  transaction: Database,
  mailboxId: string,
  folderId: string,
): Promise<number> {
  const { numUpdatedRows } = await transaction
    .updateTable("messages")
    .set({ folderId: selectSystemFolderId(mailboxId, "inbox") })
    .where("folderId", "=", folderId)
    .executeTakeFirstOrThrow();
  await transaction
    .updateTable("messages")
    .set({ restoreFolderId: null })
    .where("folderId", "=", selectSystemFolderId(mailboxId, "trash"))
    .where("restoreFolderId", "=", folderId)
    .execute();
  await transaction.deleteFrom("folders").where("id", "=", folderId).execute();
  return Number(numUpdatedRows);
}
