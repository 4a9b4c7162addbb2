import { randomUUID } from "node:crypto";

import type {
  Message,
  MessageHeader,
} from "../../apps/app/lib/api/generated/schema";
import { type ApiState, getFolderId, type StoredFile } from "./state";

interface FileFields {
  fileName: string;
  mimeType?: string;
  content?: Uint8Array;
  role?: "main" | "additional";
}

export type MessageFields = Partial<Message> & { files?: FileFields[] };

const ONE_PAGE_PDF = Buffer.from("%PDF-1.4\n/Type /Page\n%%EOF");

export function addFile(
  state: ApiState,
  {
    fileName,
    mimeType = "application/pdf",
    content = ONE_PAGE_PDF,
  }: FileFields,
): StoredFile {
  const file = {
    id: randomUUID(),
    fileName,
    mimeType,
    sizeBytes: content.length,
    content,
  };
  state.files.push(file);
  return file;
}

/** Adds a message; by default an unopened letter in `citizen`'s Inbox. */
export function addMessage(
  state: ApiState,
  { files = [], ...fields }: MessageFields = {},
): Message {
  const {
    id = randomUUID(),
    mailboxId = state.users.citizen.mailboxId,
    subject = "A letter",
  } = fields;
  const recipientName =
    state.mailboxes.find((mailbox) => mailbox.id === mailboxId)?.ownerName ??
    "";
  const attachments =
    fields.attachments ??
    files.map((file) => {
      const { content, ...upload } = addFile(state, file);
      return { ...upload, messageId: id, role: file.role ?? "additional" };
    });
  const message: Message = {
    id,
    mailboxId,
    subject,
    recipientName,
    attachments,
    folderId: getFolderId(
      state,
      fields.direction === "out" ? "sent" : "inbox",
      mailboxId,
    ),
    threadId: randomUUID(),
    direction: "in",
    status: "received",
    senderId: "55133018",
    senderName: "Aarhus Kommune",
    sector: "municipality",
    receivedAt: new Date().toISOString(),
    openedAt: null,
    flagged: false,
    hasAttachments: attachments.length > 0,
    replyAllowed: true,
    replyDeadline: null,
    repliedAt: null,
    appointmentId: fields.appointments?.[0]?.id ?? null,
    appointmentStart: fields.appointments?.[0]?.start ?? null,
    legalNotification: false,
    servedAt: null,
    forwardedBy: null,
    acknowledgedAt: null,
    trashedAt: null,
    restoreFolderId: null,
    fullSubject: subject,
    recipient: {
      type: "person",
      identifier: "221177-••••",
      displayName: recipientName,
    },
    topic: null,
    authorName: null,
    body: "We have processed your case.",
    bodyHtml: null,
    bodyFormat: "text",
    bodyPending: false,
    appointments: [],
    actionLinks: [],
    quote: null,
    forwardNote: null,
    originalReceivedAt: null,
    seenBy: [],
    thread: [],
    replyToId: null,
    forwardOfId: null,
    revision: null,
    ...fields,
  };
  state.messages.push(message);
  return message;
}

export function removeMessages(state: ApiState, messageIds: string[]): void {
  state.messages = state.messages.filter(({ id }) => !messageIds.includes(id));
}

export function getHeader(message: Message): MessageHeader {
  const {
    fullSubject,
    recipient,
    topic,
    authorName,
    body,
    bodyHtml,
    bodyFormat,
    bodyPending,
    attachments,
    appointments,
    actionLinks,
    quote,
    forwardNote,
    originalReceivedAt,
    seenBy,
    thread,
    replyToId,
    forwardOfId,
    revision,
    ...header
  } = message;
  return header;
}

export function getDetail(state: ApiState, message: Message): Message {
  const thread = state.messages
    .filter(
      ({ threadId, status }) =>
        threadId === message.threadId && status !== "draft",
    )
    .map(({ id, direction, senderName, subject, receivedAt, openedAt }) => ({
      id,
      direction,
      senderName,
      subject,
      receivedAt,
      openedAt,
    }));
  return { ...message, thread };
}

/** Drafts first, then newest first; of equal times, the one added last. */
export function sortMessages(messages: Message[]): Message[] {
  const getSortKey = ({ status, receivedAt }: Message): string =>
    `${Number(status === "draft")}${receivedAt}`;
  return [...messages]
    .reverse()
    .sort((first, second) =>
      getSortKey(second).localeCompare(getSortKey(first)),
    );
}
