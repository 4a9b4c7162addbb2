import { type Insertable, type Selectable, sql } from "kysely";

import type { Database } from "../database.js";
import type {
  Appointments,
  MessageDetails,
  Messages,
} from "../generated/schema.js";
import {
  deleteUnusedAttachments,
  linkAttachments,
  type MessageAttachmentRow,
} from "./attachments.js";
import { selectSystemFolderId } from "./folders.js";

export type MessageRow = Selectable<Messages> & Selectable<MessageDetails>;

export type AppointmentRow = Omit<
  Selectable<Appointments>,
  "messageId" | "mailboxId"
>;

export interface NewMessage {
  header: Omit<Insertable<Messages>, "folderId" | "hasAttachments">;
  details: Omit<Insertable<MessageDetails>, "messageId">;
  attachments: MessageAttachmentRow[];
}

/** A main file of text or HTML is shown as the body instead, if there is a body. */
function isShownAsFile(
  { role, mimeType }: MessageAttachmentRow,
  body: string,
): boolean {
  const isText = /^(text\/(plain|html)|application\/xhtml\+xml)$/.test(
    mimeType,
  );
  const isBody = role === "main" && isText && body !== "";
  return role !== "technical" && !isBody;
}

/** The sender of an incoming message, the recipient of an outgoing one. */
export function getCorrespondentName(message: MessageRow): string {
  return message.direction === "in"
    ? message.senderName
    : message.recipientName;
}

/** Puts an incoming message in the Inbox and an outgoing one in Sent. */
export async function insertMessage(
  transaction: Database,
  { header, details, attachments }: NewMessage,
): Promise<void> {
  const folderId = selectSystemFolderId(
    header.mailboxId,
    header.direction === "in" ? "inbox" : "sent",
  );
  const hasAttachments = attachments.some((file) =>
    isShownAsFile(file, details.body),
  );
  await transaction
    .with("header", (db) =>
      db.insertInto("messages").values({ ...header, folderId, hasAttachments }),
    )
    .insertInto("messageDetails")
    .values({ ...details, messageId: header.id })
    .execute();
  await linkAttachments(transaction, header.id, attachments);
}

export async function insertAppointments(
  db: Database,
  mailboxId: string,
  messageId: string,
  appointments: AppointmentRow[],
): Promise<void> {
  if (appointments.length === 0) return;
  const rows = appointments.map((appointment) => ({
    ...appointment,
    mailboxId,
    messageId,
  }));
  await db.insertInto("appointments").values(rows).execute();
}

export function selectAppointments(
  db: Database,
  messageId: string,
): Promise<AppointmentRow[]> {
  return db
    .selectFrom("appointments")
    .select(["id", "title", "startsAt", "endsAt", "location"])
    .where("messageId", "=", messageId)
    .execute();
}

/** Looks in every mailbox: the caller checks `mailboxId`. */
export function findMessageRow(
  db: Database,
  messageId: string,
): Promise<MessageRow | undefined> {
  return db
    .selectFrom("messages")
    .innerJoin("messageDetails", "messageId", "id")
    .selectAll()
    .where("id", "=", messageId)
    .executeTakeFirst();
}

/** Deletes a draft and keeps its uploads. Returns whether there was such a draft. */
export async function deleteDraftRows(
  db: Database,
  messageId: string,
): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom("messages")
    .where("id", "=", messageId)
    .where("isDraft", "=", true)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

/** The draft's details and attachments follow through their foreign keys. */
export async function updateDraftId(
  db: Database,
  messageId: string,
  newId: string,
): Promise<void> {
  await db
    .updateTable("messages")
    .set({ id: newId })
    .where("id", "=", messageId)
    .execute();
}

/** Deletes messages with the attachments that only they use. Needs the mailbox lock. */
export async function deleteMessageRows(
  transaction: Database,
  messageIds: string[],
): Promise<void> {
  const links = await transaction
    .selectFrom("messageAttachments")
    .select("attachmentId")
    .where(sql<boolean>`message_id = any(${messageIds})`)
    .execute();
  await transaction
    .deleteFrom("messages")
    .where(sql<boolean>`id = any(${messageIds})`)
    .execute();
  await deleteUnusedAttachments(
    transaction,
    links.map(({ attachmentId }) => attachmentId),
  );
}
