import type { Folder, MessageHeader } from "../lib/api/generated/schema";

export const MAILBOX_ID = "mailbox";

/** A higher `index` is older, so ascending indexes are in list order. */
export function createHeader(
  index: number,
  overrides: Partial<MessageHeader> = {},
): MessageHeader {
  return {
    id: `message-${index}`,
    mailboxId: MAILBOX_ID,
    folderId: "inbox-id",
    threadId: `thread-${index}`,
    direction: "in",
    status: "received",
    senderId: "authority",
    senderName: "Aarhus Kommune",
    recipientName: "Mette Holm",
    sector: "municipality",
    subject: `Subject ${index}`,
    receivedAt: new Date(Date.UTC(2027, 0, 10, 9, -index)).toISOString(),
    openedAt: null,
    flagged: false,
    hasAttachments: false,
    replyAllowed: false,
    replyDeadline: null,
    repliedAt: null,
    appointmentId: null,
    appointmentStart: null,
    legalNotification: false,
    servedAt: null,
    forwardedBy: null,
    acknowledgedAt: null,
    trashedAt: null,
    restoreFolderId: null,
    ...overrides,
  };
}

export function createFolder(kind: Folder["kind"], unreadCount = 0): Folder {
  return {
    id: `${kind}-id`,
    mailboxId: MAILBOX_ID,
    name: kind,
    kind,
    system: kind !== "custom",
    sortOrder: 0,
    unreadCount,
  };
}
