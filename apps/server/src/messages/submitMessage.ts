import { createHmac } from "node:crypto";

import type { Submission } from "../api/messages/requestSchemas.js";
import type { Message } from "../api/messages/schemas.js";
import { getUploads } from "../attachments/uploads.js";
import type { Viewer } from "../auth/access.js";
import type { Config } from "../config.js";
import type { Context } from "../context.js";
import type { Database } from "../db/database.js";
import { runWithMailboxLock } from "../db/repositories/mailboxes.js";
import {
  findMessageRow,
  type MessageRow,
} from "../db/repositories/messageRows.js";
import {
  findSendReceipt,
  type SendReceipt,
} from "../db/repositories/sendReceipts.js";
import { ApiError, createNotFoundError } from "../errors/ApiError.js";
import {
  consumeRateLimit,
  type RateLimit,
  refundRateLimit,
} from "../rateLimit.js";
import { getMessage } from "./getMessage.js";
import { findOriginal } from "./originalMessage.js";
import { saveDraft } from "./saveDraft.js";
import { sendMessage } from "./sendMessage.js";

const SUBMIT_LIMITS: Record<Submission["submitMode"], RateLimit> = {
  draft: { name: "draft saves", maxCount: 5000, windowSeconds: 3600 },
  send: { name: "sends", maxCount: 300, windowSeconds: 3600 },
};

/** Keeps users from probing which numbers have a mailbox. */
const FAILED_FORWARD_LIMIT: RateLimit = {
  name: "failed forwards",
  maxCount: 10,
  windowSeconds: 3600,
};

/** Keyed, because the content can hold a national ID and little else. */
function hashContent(config: Config, submission: Submission): string {
  const {
    recipient,
    topic,
    subject,
    body,
    attachmentIds,
    replyToId,
    forwardOfId,
  } = submission;
  const address = replyToId ?? [recipient?.type, recipient?.identifier, topic];
  return createHmac("sha256", config.nationalIdHmacKey)
    .update(
      JSON.stringify([address, subject, body, attachmentIds, forwardOfId]),
    )
    .digest("base64url");
}

/** Passes only if the submission repeats a sent message that still exists. */
async function assertRepeatedSend(
  db: Database,
  author: Viewer,
  receipt: SendReceipt,
  contentHash: string,
): Promise<void> {
  if (receipt.mailboxId !== author.mailboxId) {
    throw createNotFoundError("message");
  }
  if (
    receipt.contentHash === contentHash &&
    (await findMessageRow(db, receipt.messageId))
  ) {
    return;
  }
  throw new ApiError(
    "message_already_sent",
    "A message with this id is already sent.",
    { sentAt: receipt.sentAt },
  );
}

async function findOwnDraft(
  db: Database,
  author: Viewer,
  messageId: string,
): Promise<MessageRow | null> {
  const message = await findMessageRow(db, messageId);
  if (!message) return null;
  const isOwnDraft =
    message.isDraft &&
    message.mailboxId === author.mailboxId &&
    message.authorUserId === author.userId;
  if (!isOwnDraft) throw createNotFoundError("message");
  return message;
}

/** The lock makes a double tap, a resend and a late draft save take turns. */
function storeSubmission(
  context: Context,
  author: Viewer,
  submission: Submission,
): Promise<void> {
  const contentHash = hashContent(context.config, submission);
  return runWithMailboxLock(
    context.db,
    author.mailboxId,
    async (transaction, mailbox) => {
      const receipt = await findSendReceipt(transaction, submission.id);
      if (receipt) {
        return assertRepeatedSend(transaction, author, receipt, contentHash);
      }

      const message = {
        submission,
        contentHash,
        author,
        mailbox,
        storedDraft: await findOwnDraft(transaction, author, submission.id),
        original: await findOriginal(transaction, submission),
        uploads: await getUploads(
          transaction,
          author,
          submission.attachmentIds,
        ),
        submittedAt: context.getCurrentTime(),
      };
      const storeMessage =
        submission.submitMode === "send" ? sendMessage : saveDraft;
      await storeMessage(transaction, context.config, message);
    },
  );
}

export async function submitMessage(
  context: Context,
  author: Viewer,
  submission: Submission,
): Promise<Message> {
  const { submitMode, recipient } = submission;
  const isSentToNumber =
    submitMode === "send" && recipient && recipient.type !== "authority";

  await consumeRateLimit(context, SUBMIT_LIMITS[submitMode], author.userId);
  if (isSentToNumber) {
    await consumeRateLimit(context, FAILED_FORWARD_LIMIT, author.userId);
  }
  await storeSubmission(context, author, submission);
  if (isSentToNumber) {
    await refundRateLimit(context, FAILED_FORWARD_LIMIT, author.userId);
  }
  return getMessage(context, author, submission.id);
}
