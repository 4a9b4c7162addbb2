import { z } from "zod";

import { idSchema } from "../../api/commonSchemas.js";
import type { ActionLink } from "../../api/messages/schemas.js";
import type { Delivery, DeliveryFile } from "../delivery.js";
import { httpsUrlSchema } from "../fieldSchemas.js";
import type { Memo, MemoDocument } from "./memoSchema.js";

type Action = MemoDocument["Action"][number];

const optionalIdSchema = z
  .string()
  .trim()
  .pipe(idSchema)
  .optional()
  .catch(undefined);

const replyIdsSchema = z
  .object({ messageUUID: optionalIdSchema, replyUUID: optionalIdSchema })
  .catch({ messageUUID: undefined, replyUUID: undefined });

function getReferencedMessageIds(replyData: unknown): string[] {
  const { messageUUID, replyUUID } = replyIdsSchema.parse(replyData);
  return [messageUUID, replyUUID].filter((id) => id !== undefined);
}

function getFiles(
  documents: MemoDocument[],
  role: DeliveryFile["role"],
): DeliveryFile[] {
  return documents
    .flatMap((document) => document.File)
    .map(({ filename, encodingFormat, content }) => ({
      role,
      fileName: filename,
      mimeType: encodingFormat,
      content,
    }));
}

function getAppointments({
  label,
  Reservation: reservation,
}: Action): Delivery["appointments"] {
  if (!reservation) return [];
  return [
    {
      title: reservation.abstract || label,
      start: reservation.startDateTime,
      end: reservation.endDateTime,
      location: reservation.location,
    },
  ];
}

/** MeMo allows any URI, so a link that is not https is omitted and the letter delivered. */
function getActionLinks({
  label,
  EntryPoint: entryPoint,
}: Action): ActionLink[] {
  const url = httpsUrlSchema.safeParse(entryPoint?.url).data;
  return url ? [{ label: label || new URL(url).host, url }] : [];
}

export function convertMemo({
  MessageHeader: header,
  MessageBody: body,
}: Memo): Delivery {
  const actions = [
    body.MainDocument,
    ...body.AdditionalDocument,
    ...body.TechnicalDocument,
  ].flatMap((document) => document.Action);
  return {
    messageUUID: header.messageUUID,
    recipient: {
      type: header.Recipient.idType === "CPR" ? "person" : "business",
      identifier: header.Recipient.recipientID,
      name: header.Recipient.label,
    },
    subject: header.label,
    body: "",
    files: [
      ...getFiles([body.MainDocument], "main"),
      ...getFiles(body.AdditionalDocument, "additional"),
      ...getFiles(body.TechnicalDocument, "technical"),
    ],
    appointments: actions.flatMap(getAppointments),
    actionLinks: actions.flatMap(getActionLinks),
    replyAllowed: header.reply ?? false,
    replyDeadline: header.replyByDateTime ?? null,
    doNotDeliverUntil: header.doNotDeliverUntilDate ?? null,
    legalNotification: header.legalNotification ?? false,
    referencedMessageIds: header.ReplyData.flatMap(getReferencedMessageIds),
    contactPoint: header.Sender.ContactPoint ?? null,
    replyData: header.ReplyData,
  };
}
