import { type Insertable, type Selectable, sql } from "kysely";

import type { Database } from "../database.js";
import type {
  Appointments,
  MessageDetails,
  Messages,
} from "../generated/schema.js";
import {
  buildAttachmentInsert,
  buildLinkInsert,
  deleteUnusedAttachments,
  type MessageAttachmentRow,
} from "./attachments.js";
import { selectSystemFolderId } from "./folders.js";
import { buildJobInsert, type JobSpec } from "./jobs.js";
import { buildSearchTextUpsert } from "./searchTexts.js";

export type MessageRow = Selectable<Messages> & Selectable<MessageDetails>;

export type AppointmentRow = Omit<
  Selectable<Appointments>,
  "messageId" | "mailboxId"
>;

export interface NewMessage {
  header: Omit<Insertable<Messages>, "folderId" | "hasAttachments">;
  details: Omit<Insertable<MessageDetails>, "messageId">;
  /** New ones for an incoming message, stored ones for an outgoing message. */
  attachments: MessageAttachmentRow[];
  jobs?: JobSpec[];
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

/**
 * Puts an incoming message in the Inbox and an outgoing one in Sent, with its
 * search text and jobs. One statement, because round trips dominate a delivery.
 */
export async function insertMessage(
  transaction: Database,
  { header, details, attachments, jobs = [] }: NewMessage,
): Promise<void> {
  const { id, mailboxId } = header;
  const isIncoming = header.direction === "in";
  const folderId = selectSystemFolderId(
    mailboxId,
    isIncoming ? "inbox" : "sent",
  );
  const hasAttachments = attachments.some((file) =>
    isShownAsFile(file, details.body),
  );
  const newAttachments = buildAttachmentInsert(
    { mailboxId, uploaderUserId: null, createdAt: header.receivedAt },
    isIncoming ? attachments : [],
  );
  const links = buildLinkInsert(id, attachments);
  const searchText = buildSearchTextUpsert("header", { ...header, ...details });
  await transaction
    .with("header", (db) =>
      db
        .insertInto("messages")
        .values({ ...header, folderId, hasAttachments })
        .returningAll(),
    )
    .with("details", (db) =>
      db.insertInto("messageDetails").values({ ...details, messageId: id }),
    )
    .with("newAttachments", () => sql`(${newAttachments})`)
    .with("links", () => sql`(${links})`)
    .with("searchText", () => sql`(${searchText})`)
    .selectFrom(sql`(${buildJobInsert(jobs)})`.as("jobs"))
    .selectAll()
    .execute();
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
