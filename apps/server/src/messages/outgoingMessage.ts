import { randomUUID } from "node:crypto";

import type { Submission } from "../api/messages/requestSchemas.js";
import type { Viewer } from "../auth/access.js";
import type { MessageAttachmentRow } from "../db/repositories/attachments.js";
import type { MailboxRow } from "../db/repositories/mailboxes.js";
import type { MessageRow, NewMessage } from "../db/repositories/messageRows.js";

/** A submission whose ids are all known to belong to the author's mailbox. */
export interface OutgoingMessage {
  submission: Submission;
  contentHash: string;
  author: Viewer;
  mailbox: MailboxRow;
  original: MessageRow | null;
  uploads: MessageAttachmentRow[];
  /** The draft that the server holds under this id. */
  storedDraft: MessageRow | null;
  submittedAt: Date;
}

/** The columns that a draft and a sent message have in common. */
export function createOutgoingRows({
  submission,
  author,
  mailbox,
  original,
  uploads,
  submittedAt,
}: OutgoingMessage): NewMessage {
  return {
    header: {
      id: submission.id,
      mailboxId: mailbox.id,
      threadId:
        original && submission.replyToId ? original.threadId : randomUUID(),
      direction: "out",
      authorUserId: author.userId,
      senderName: mailbox.ownerName,
      recipientName: "",
      subject: submission.subject,
      receivedAt: submittedAt,
      openedAt: submittedAt,
    },
    details: {
      fullSubject: submission.subject,
      body: submission.body,
      replyToId: submission.replyToId ?? null,
      forwardOfId: submission.forwardOfId ?? null,
    },
    attachments: uploads,
  };
}
