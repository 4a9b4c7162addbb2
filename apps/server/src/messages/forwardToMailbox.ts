import { randomUUID } from "node:crypto";

import type { Database } from "../db/database.js";
import type { MessageAttachmentRow } from "../db/repositories/attachments.js";
import { selectAppointments } from "../db/repositories/messageRows.js";
import { storeIncomingMessage } from "../delivery/storeIncomingMessage.js";
import type { OutgoingMessage } from "./outgoingMessage.js";
import type { MailboxRecipient } from "./recipient.js";

/**
 * Copies the original's visible content from the server's own store. Of the
 * submission only the note is used, and it is kept apart, so that nobody can
 * attribute their own words to an authority.
 */
export async function forwardToMailbox(
  transaction: Database,
  { original, submission, author, submittedAt }: OutgoingMessage,
  recipient: MailboxRecipient,
  files: MessageAttachmentRow[],
): Promise<void> {
  if (!original?.authorityId || !original.sector) {
    throw new Error(
      "forwardToMailbox needs an original that an authority sent.",
    );
  }
  await storeIncomingMessage(
    transaction,
    {
      id: randomUUID(),
      mailboxId: recipient.mailbox.id,
      threadId: randomUUID(),
      sender: {
        id: original.authorityId,
        name: original.senderName,
        sector: original.sector,
      },
      recipient: {
        type: recipient.type,
        identifier: recipient.identifier,
        displayName: recipient.mailbox.ownerName,
      },
      fullSubject: original.fullSubject,
      topic: null,
      body: original.body,
      bodyHtml: original.bodyHtml,
      bodyFormat: original.bodyFormat,
      files,
      appointments: await selectAppointments(transaction, original.id),
      actionLinks: original.actionLinks,
      replyAllowed: false,
      replyDeadline: null,
      replyContext: null,
      legalNotification: false,
      forward: {
        forwardedBy: author.userName,
        note: submission.body,
        originalReceivedAt: original.originalReceivedAt ?? original.receivedAt,
      },
    },
    submittedAt,
  );
}
