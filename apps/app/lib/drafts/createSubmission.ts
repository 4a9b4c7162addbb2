import type { Submission } from "../api/generated/schema";
import {
  normalizeBusinessNumber,
  normalizeNationalId,
} from "../text/identifiers";
import type { Draft, DraftContent } from "./draft";

/** Returns null while the recipient is missing or the number is incomplete. */
export function normalizeRecipient({
  recipientType,
  recipient,
}: DraftContent): string | null {
  if (recipientType === "person") return normalizeNationalId(recipient);
  if (recipientType === "business") return normalizeBusinessNumber(recipient);
  return recipient || null;
}

export function createSubmission(
  draft: Draft,
  submitMode: Submission["submitMode"],
): Submission {
  const { content, original } = draft;
  const identifier = normalizeRecipient(content) ?? content.recipient.trim();
  return {
    id: draft.messageId,
    mailboxId: draft.mailboxId,
    submitMode,
    revision: draft.revision,
    recipient: identifier ? { type: content.recipientType, identifier } : null,
    topic: content.topic,
    subject: content.subject,
    body: content.body,
    attachmentIds: draft.attachments.flatMap(({ uploadId }) => uploadId ?? []),
    replyToId: original?.kind === "reply" ? original.messageId : null,
    forwardOfId: original?.kind === "forward" ? original.messageId : null,
  };
}
