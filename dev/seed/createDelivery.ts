import { createHash } from "node:crypto";

import type {
  Delivery,
  DeliveryFile,
} from "../../apps/server/src/delivery/delivery";
import { renderDocx, renderHtml, renderText } from "./documents/renderMarkup";
import { renderPdf } from "./documents/renderPdf";
import { renderStreetMap } from "./documents/renderStreetMap";
import type { SeedFile, SeedMessage } from "./messages/seedMessage";
import { resolveTime } from "./relativeTime";

const DOCX_MIME_TYPE =
  "application/vnd.openxmlformats-officedocument.wordprocessingml.document";
const MINUTE_MS = 60_000;

/** The same letter has the same UUID in every run, whatever its dates are. */
export function getMessageUuid(
  recipient: Delivery["recipient"],
  message: SeedMessage,
): string {
  return createHash("sha256")
    .update(recipient.identifier + message.subject.replaceAll(/\d/g, ""))
    .digest("hex")
    .replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, "$1-$2-4$3-8$4-$5");
}

async function renderFile(
  file: SeedFile,
  senderName: string,
): Promise<Omit<DeliveryFile, "role">> {
  switch (file.format) {
    case "text":
      return {
        fileName: "Letter.txt",
        mimeType: "text/plain",
        content: Buffer.from(renderText(file.blocks)),
      };
    case "html":
      return {
        fileName: "Letter.html",
        mimeType: "text/html",
        content: Buffer.from(renderHtml(file.blocks)),
      };
    case "docx":
      return {
        fileName: file.fileName,
        mimeType: DOCX_MIME_TYPE,
        content: Buffer.from(renderDocx(file.blocks)),
      };
    case "pdf":
      return {
        fileName: file.fileName,
        mimeType: "application/pdf",
        content: Buffer.from(await renderPdf(senderName, file.pages)),
      };
    case "streetMap":
      return {
        fileName: file.fileName,
        mimeType: "image/png",
        content: Buffer.from(renderStreetMap()),
      };
  }
}

async function renderFiles({
  main,
  attachments = [],
  sender,
}: SeedMessage): Promise<DeliveryFile[]> {
  const files: DeliveryFile[] = [
    { role: "main", ...(await renderFile(main, sender.name)) },
  ];
  for (const attachment of attachments) {
    files.push({
      role: "additional",
      ...(await renderFile(attachment, sender.name)),
    });
  }
  return files;
}

function resolveAppointments({
  appointments = [],
}: SeedMessage): Delivery["appointments"] {
  return appointments.map(({ title, location, start, durationMinutes }) => {
    const startTime = resolveTime(start);
    const endTime = new Date(startTime.getTime() + durationMinutes * MINUTE_MS);
    return { title, location, start: startTime, end: endTime };
  });
}

export async function createDelivery(
  recipient: Delivery["recipient"],
  message: SeedMessage,
): Promise<Delivery> {
  return {
    messageUUID: getMessageUuid(recipient, message),
    recipient,
    subject: message.subject,
    body: "",
    files: await renderFiles(message),
    appointments: resolveAppointments(message),
    actionLinks: message.actionLinks ?? [],
    replyAllowed: message.replyAllowed ?? false,
    replyDeadline: message.replyDeadline
      ? resolveTime(message.replyDeadline)
      : null,
    doNotDeliverUntil: null,
    legalNotification: message.legalNotification ?? false,
    referencedMessageIds: [],
    contactPoint: null,
    replyData: [],
  };
}
