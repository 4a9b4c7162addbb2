import { randomUUID } from "node:crypto";

import type { Sector } from "../api/commonSchemas.js";
import type { ActionLink } from "../api/messages/schemas.js";
import { isVisiblePdf } from "../attachments/pdf.js";
import type { Database } from "../db/database.js";
import type {
  AttachmentRole,
  BodyFormat,
  RecipientType,
} from "../db/generated/schema.js";
import type { ReplyContext } from "../db/jsonColumns.js";
import type { StoredFile } from "../db/repositories/contents.js";
import {
  type AppointmentRow,
  insertAppointments,
  insertMessage,
} from "../db/repositories/messageRows.js";
import { createJob } from "../jobs/queue.js";
import { LIMITS } from "../limits.js";
import { getReminderTime } from "../push/reminderTime.js";
import { truncateText } from "../text/characters.js";

/** A letter that is ready for a mailbox: delivered by an authority, or forwarded. */
export interface IncomingMessage {
  id: string;
  mailboxId: string;
  threadId: string;
  sender: { id: string; name: string; sector: Sector };
  /** `identifier` is masked if it is a national ID. */
  recipient: { type: RecipientType; identifier: string; displayName: string };
  fullSubject: string;
  topic: string | null;
  body: string;
  bodyHtml: string | null;
  bodyFormat: BodyFormat;
  files: (StoredFile & { role: AttachmentRole })[];
  appointments: Omit<AppointmentRow, "id">[];
  actionLinks: ActionLink[];
  replyAllowed: boolean;
  replyDeadline: Date | null;
  replyContext: ReplyContext | null;
  legalNotification: boolean;
  forward: {
    forwardedBy: string;
    note: string;
    originalReceivedAt: Date;
  } | null;
}

/** Stores the message and enqueues its jobs, all in the caller's transaction. */
export async function storeIncomingMessage(
  transaction: Database,
  message: IncomingMessage,
  receivedAt: Date,
): Promise<void> {
  const { id, mailboxId, sender, recipient, forward } = message;
  const appointments = message.appointments
    .map((appointment) => ({ ...appointment, id: randomUUID() }))
    .sort(
      (first, second) => first.startsAt.getTime() - second.startsAt.getTime(),
    );
  const hasVisiblePdf = message.files.some(isVisiblePdf);

  await insertMessage(transaction, {
    header: {
      id,
      mailboxId,
      threadId: message.threadId,
      direction: "in",
      authorityId: sender.id,
      sector: sender.sector,
      senderName: sender.name,
      recipientName: recipient.displayName,
      subject: truncateText(message.fullSubject, LIMITS.subjectMaxCharacters),
      receivedAt,
      replyAllowed: message.replyAllowed,
      replyDeadline: message.replyDeadline,
      appointmentId: appointments[0]?.id ?? null,
      appointmentStart: appointments[0]?.startsAt ?? null,
      legalNotification: message.legalNotification,
      forwardedBy: forward?.forwardedBy ?? null,
      remindAt: getReminderTime(receivedAt, [
        message.replyDeadline,
        ...appointments.map(({ startsAt }) => startsAt),
      ]),
    },
    details: {
      fullSubject: message.fullSubject,
      recipientType: recipient.type,
      recipientIdentifier: recipient.identifier,
      topic: message.topic,
      body: message.body,
      bodyHtml: message.bodyHtml,
      bodyFormat: message.bodyFormat,
      bodyPending:
        hasVisiblePdf && message.bodyFormat === "pdf" && message.body === "",
      actionLinks: JSON.stringify(message.actionLinks),
      replyContext: message.replyContext,
      forwardNote: forward?.note ?? null,
      originalReceivedAt: forward?.originalReceivedAt ?? null,
    },
    attachments: message.files.map((file) => ({ ...file, id: randomUUID() })),
    jobs: [
      ...(hasVisiblePdf ? [createJob("extractText", { messageId: id })] : []),
      createJob("notifyRecipients", { messageId: id }),
    ],
  });
  await insertAppointments(transaction, mailboxId, id, appointments);
}
