import { randomUUID } from "node:crypto";

import { PDFDocument } from "pdf-lib";

export const encodeBase64 = (content) =>
  Buffer.from(content).toString("base64");

/** The body of `POST /integration/messages`. */
export function createDelivery(recipient, fields = {}) {
  return {
    messageUUID: randomUUID(),
    recipient: recipient.businessNumber
      ? { type: "business", identifier: recipient.businessNumber }
      : { type: "person", identifier: recipient.nationalId },
    subject: "Afgørelse",
    body: "Vi har behandlet din sag.",
    ...fields,
  };
}

export function createFile(content, fields = {}) {
  return {
    role: "main",
    fileName: "Brev.pdf",
    mimeType: "application/pdf",
    content: encodeBase64(content),
    ...fields,
  };
}

/** Delivers as JSON, and returns the message's id. */
export async function deliverMessage(authority, recipient, fields = {}) {
  const { body } = await authority
    .post("/integration/messages", createDelivery(recipient, fields))
    .expect(201);
  return body.messageId;
}

/** A PDF with one page per text, wrapped at the margin. */
export async function createPdf(...pageTexts) {
  const document = await PDFDocument.create();
  for (const text of pageTexts) {
    document.addPage().drawText(text, {
      x: 60,
      y: 760,
      size: 11,
      lineHeight: 15,
      maxWidth: 470,
    });
  }
  return Buffer.from(await document.save());
}
