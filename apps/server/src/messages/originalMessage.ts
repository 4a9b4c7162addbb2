import type { Submission } from "../api/messages/requestSchemas.js";
import type { Database } from "../db/database.js";
import type { InboxPayload, StoredQuote } from "../db/jsonColumns.js";
import {
  findMessageRow,
  type MessageRow,
} from "../db/repositories/messageRows.js";
import { ApiError, createNotFoundError } from "../errors/ApiError.js";

/** The message that `submission` answers or forwards, if it does either. */
export async function findOriginal(
  db: Database,
  submission: Submission,
): Promise<MessageRow | null> {
  const originalId = submission.replyToId ?? submission.forwardOfId;
  if (!originalId) return null;

  const original = await findMessageRow(db, originalId);
  if (original?.mailboxId !== submission.mailboxId || original.isDraft) {
    throw createNotFoundError("message");
  }
  if (submission.replyToId && !original.replyAllowed) {
    throw new ApiError(
      "reply_not_allowed",
      "The message in replyToId has replyAllowed: false.",
    );
  }
  return original;
}

/** Quoting a forward quotes its original, without the earlier note. */
export function createQuote(
  kind: StoredQuote["kind"],
  original: MessageRow,
): StoredQuote {
  if (original.quote?.kind === "forward") return original.quote;
  return {
    kind,
    senderName: original.senderName,
    subject: original.fullSubject,
    receivedAt: (
      original.originalReceivedAt ?? original.receivedAt
    ).toISOString(),
    body: original.body,
  };
}

/** Identifies a delivered letter to its authority, in the authority's own terms. */
export function describeOriginal({
  id,
  replyContext,
}: MessageRow): InboxPayload["original"] {
  return replyContext && { ...replyContext, messageId: id };
}
