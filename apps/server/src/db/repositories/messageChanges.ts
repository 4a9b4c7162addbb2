import { sql, type Updateable } from "kysely";

import type { MessageHeader } from "../../api/messages/schemas.js";
import type { Viewer } from "../../auth/access.js";
import type { Database } from "../database.js";
import type { Messages } from "../generated/schema.js";
import { type FolderRow, selectSystemFolderId } from "./folders.js";
import { selectHeaderColumns } from "./messageHeaders.js";

export async function updateMessages(
  db: Database,
  mailboxId: string,
  messageIds: string[],
  columns: Updateable<Messages>,
): Promise<void> {
  await db
    .updateTable("messages")
    .set(columns)
    .where(sql<boolean>`id = any(${messageIds})`)
    .where("mailboxId", "=", mailboxId)
    .where("isDraft", "=", false)
    .execute();
}

/** Returns the header, or undefined for a draft or a message that is gone. */
export async function updateFlag(
  db: Database,
  viewer: Viewer,
  messageId: string,
  flagged: boolean,
): Promise<MessageHeader | undefined> {
  const { rows } = await sql<MessageHeader>`
    update messages set flagged = ${flagged}
    where id = ${messageId} and mailbox_id = ${viewer.mailboxId} and not is_draft
    returning ${selectHeaderColumns(viewer)}`.execute(db);
  return rows[0];
}

/** A message that is already in the folder keeps its Trash time. */
export async function updateMessageFolder(
  db: Database,
  messageIds: string[],
  folder: FolderRow,
  now: Date,
): Promise<void> {
  const isTrash = folder.kind === "trash";
  await db
    .updateTable("messages")
    .set((expressions) => ({
      folderId: folder.id,
      trashedAt: isTrash ? now : null,
      restoreFolderId: isTrash ? expressions.ref("folderId") : null,
    }))
    .where(sql<boolean>`id = any(${messageIds})`)
    .where("folderId", "<>", folder.id)
    .execute();
}

/** Returns whether this call was the first to open the message. */
export async function setOpenedOnce(
  db: Database,
  messageId: string,
  now: Date,
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable("messages")
    .set({ openedAt: now })
    .where("id", "=", messageId)
    .where("openedAt", "is", null)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** Returns whether this was the viewer's first view of the message. */
export async function insertViewOnce(
  db: Database,
  viewer: Viewer,
  messageId: string,
  now: Date,
): Promise<boolean> {
  const { rows } = await sql`
    insert into message_views (message_id, user_id, viewed_at)
    select id, ${viewer.userId}, ${now} from messages where id = ${messageId} for key share
    on conflict do nothing returning message_id`.execute(db);
  return rows.length > 0;
}

export async function selectMailboxesWithTrash(
  db: Database,
  trashedBefore: Date,
): Promise<string[]> {
  const rows = await db
    .selectFrom("messages")
    .select("mailboxId")
    .distinct()
    .where("trashedAt", "<=", trashedBefore)
    .execute();
  return rows.map(({ mailboxId }) => mailboxId);
}

export async function selectTrashedMessageIds(
  db: Database,
  mailboxId: string,
  trashedBefore: Date,
): Promise<string[]> {
  const rows = await db
    .selectFrom("messages")
    .select("id")
    .where("folderId", "=", selectSystemFolderId(mailboxId, "trash"))
    .where("trashedAt", "<=", trashedBefore)
    .execute();
  return rows.map(({ id }) => id);
}
