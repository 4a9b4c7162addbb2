import { isVisiblePdf } from "../attachments/pdf.js";
import type { Config } from "../config.js";
import type { Database } from "../db/database.js";
import {
  type MessageAttachmentRow,
  selectVisibleAttachments,
} from "../db/repositories/attachments.js";
import { insertInboxEntry } from "../db/repositories/inboxEntries.js";
import { updateMessages } from "../db/repositories/messageChanges.js";
import { insertMessage } from "../db/repositories/messageRows.js";
import { insertSendReceipt } from "../db/repositories/sendReceipts.js";
import { createValidationError } from "../errors/ApiError.js";
import { createJob } from "../jobs/queue.js";
import { forwardToMailbox } from "./forwardToMailbox.js";
import { createQuote, describeOriginal } from "./originalMessage.js";
import { createOutgoingRows, type OutgoingMessage } from "./outgoingMessage.js";
import { resolveRecipient } from "./recipient.js";
import { releaseDraftId } from "./saveDraft.js";

function assertComplete({ submission }: OutgoingMessage): void {
  // A forward's note is optional.
  const requiredFields = submission.forwardOfId
    ? (["subject"] as const)
    : (["subject", "body"] as const);
  const emptyFields = requiredFields.filter(
    (field) => submission[field] === "",
  );
  if (emptyFields.length === 0) return;
  throw createValidationError(
    emptyFields.map((field) => ({
      field,
      code: "required",
      message: "is required",
    })),
  );
}

/** A forward's own files, then the uploads that are not among them. */
async function collectFiles(
  db: Database,
  { submission, uploads }: OutgoingMessage,
): Promise<MessageAttachmentRow[]> {
  const forwardedFiles = submission.forwardOfId
    ? await selectVisibleAttachments(db, submission.forwardOfId)
    : [];
  const addedFiles = uploads.filter(
    (upload) => !forwardedFiles.some(({ id }) => id === upload.id),
  );
  return [...forwardedFiles, ...addedFiles];
}

/** Stores the sent copy and hands the message to its recipient, in one transaction. */
export async function sendMessage(
  transaction: Database,
  config: Config,
  message: OutgoingMessage,
): Promise<void> {
  const { submission, original, author, submittedAt } = message;
  const { id: messageId, mailboxId, subject, body } = submission;
  const recipient = await resolveRecipient(
    transaction,
    config,
    submission,
    original,
  );
  assertComplete(message);

  const { header, details } = createOutgoingRows(message);
  const { threadId } = header;
  const { topic } = recipient;
  const authorityId =
    recipient.type === "authority" ? recipient.identifier : null;
  const quote =
    original &&
    createQuote(submission.replyToId ? "reply" : "forward", original);
  const files = await collectFiles(transaction, message);

  await releaseDraftId(transaction, message);
  await insertMessage(transaction, {
    header: {
      ...header,
      authorityId,
      recipientName: recipient.displayName,
      sector: recipient.sector,
    },
    details: {
      ...details,
      recipientType: recipient.type,
      recipientIdentifier: recipient.identifier,
      topic,
      quote,
    },
    attachments: files.map((file) => ({ ...file, role: "additional" })),
    jobs: files.some(isVisiblePdf)
      ? [createJob("extractText", { messageId })]
      : [],
  });
  await insertSendReceipt(transaction, {
    messageId,
    mailboxId,
    threadId,
    authorityId,
    authorUserId: author.userId,
    contentHash: message.contentHash,
    sentAt: submittedAt,
  });

  if (recipient.type !== "authority") {
    return forwardToMailbox(transaction, message, recipient, files);
  }

  const answeredMessage = submission.replyToId ? original : null;
  if (answeredMessage && !answeredMessage.repliedAt) {
    await updateMessages(transaction, mailboxId, [answeredMessage.id], {
      repliedAt: submittedAt,
    });
  }
  await insertInboxEntry(
    transaction,
    {
      type: "message",
      authorityId: recipient.identifier,
      messageId,
      mailboxId,
      userId: author.userId,
      createdAt: submittedAt,
      payload: {
        threadId,
        subject,
        body,
        topic,
        quote,
        original: answeredMessage && describeOriginal(answeredMessage),
      },
    },
    files,
  );
}
