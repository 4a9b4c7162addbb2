import type { Message, MessageHeader } from "../api/generated/schema";
import type { Draft, DraftContent, DraftOriginal } from "./draft";
import { prefixSubject } from "./prefixSubject";

export const EMPTY_CONTENT: DraftContent = {
  recipientType: "authority",
  recipient: "",
  recipientName: "",
  topic: null,
  subject: "",
  body: "",
};

export function createEmptyDraft(id: string, mailboxId: string): Draft {
  return {
    id,
    messageId: id,
    mailboxId,
    original: null,
    content: EMPTY_CONTENT,
    attachments: [],
    status: "draft",
    failure: null,
    earlierVersionSentAt: null,
    updatedAt: 0,
    editCount: 0,
    savedEditCount: 0,
    revision: null,
    unconfirmedSave: null,
    hasUnconfirmedSend: false,
  };
}

export function createReplyDraft(id: string, original: MessageHeader): Draft {
  return {
    ...createEmptyDraft(id, original.mailboxId),
    original: { kind: "reply", messageId: original.id },
    content: {
      ...EMPTY_CONTENT,
      recipient: original.senderId,
      recipientName: original.senderName,
      subject: prefixSubject("reply", original.subject),
    },
  };
}

export function createForwardDraft(id: string, original: MessageHeader): Draft {
  return {
    ...createEmptyDraft(id, original.mailboxId),
    original: { kind: "forward", messageId: original.id },
    content: {
      ...EMPTY_CONTENT,
      recipientType: original.direction === "in" ? "person" : "authority",
      subject: prefixSubject("forward", original.subject),
    },
  };
}

export function getOriginal({
  replyToId,
  forwardOfId,
}: Partial<Pick<Message, "replyToId" | "forwardOfId">>): DraftOriginal | null {
  if (replyToId) return { kind: "reply", messageId: replyToId };
  if (forwardOfId) return { kind: "forward", messageId: forwardOfId };
  return null;
}

/** The local form of a draft that the server holds. */
export function createDraftFromMessage(message: Message): Draft {
  const { recipient } = message;
  return {
    ...createEmptyDraft(message.id, message.mailboxId),
    original: getOriginal(message),
    content: {
      recipientType: recipient?.type ?? "authority",
      recipient: recipient?.identifier ?? "",
      recipientName:
        recipient?.type === "authority" ? recipient.displayName : "",
      topic: message.topic,
      subject: message.subject,
      body: message.body,
    },
    attachments: message.attachments.map(
      ({ id, fileName, mimeType, sizeBytes }) => ({
        id,
        fileName,
        mimeType,
        sizeBytes,
        path: null,
        uploadId: id,
      }),
    ),
    updatedAt: Date.parse(message.receivedAt),
    revision: message.revision,
  };
}
