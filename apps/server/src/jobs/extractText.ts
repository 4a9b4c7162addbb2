import { buffer } from "node:stream/consumers";

import { isVisiblePdf } from "../attachments/pdf.js";
import type { Context } from "../context.js";
import { selectVisibleAttachments } from "../db/repositories/attachments.js";
import { readContent, type StoredFile } from "../db/repositories/contents.js";
import {
  findExtractedText,
  saveExtractedBody,
  saveExtractedText,
} from "../db/repositories/extractedTexts.js";
import {
  findMessageRow,
  getCorrespondentName,
  type MessageRow,
} from "../db/repositories/messageRows.js";
import { saveSearchText } from "../db/repositories/searchTexts.js";
import { BYTES_PER_MEGABYTE } from "../limits.js";
import { createPdfExtractor } from "./pdf/pdfExtractor.js";

const PDF_MAX_BYTES = 50 * BYTES_PER_MEGABYTE;

const extractPdfText = createPdfExtractor({
  timeoutMs: 30_000,
  maxMemoryBytes: 600 * BYTES_PER_MEGABYTE,
});

async function getPdfText(
  { db, logger }: Context,
  file: StoredFile,
): Promise<string> {
  const cachedText = await findExtractedText(db, file.contentId);
  if (cachedText !== null) return cachedText;
  if (file.sizeBytes > PDF_MAX_BYTES) return "";
  const text = await extractPdfText(await buffer(readContent(db, file)));
  if (text === null) {
    logger.warn(
      { contentId: file.contentId },
      "PDF exceeded the time or memory limit",
    );
    return "";
  }
  await saveExtractedText(db, file.contentId, text);
  return text;
}

function saveTexts(
  context: Context,
  message: MessageRow,
  body: string,
  attachmentTexts: string[],
): Promise<void> {
  return context.db.transaction().execute(async (transaction) => {
    await saveSearchText(transaction, message.id, {
      subject: message.fullSubject,
      correspondentName: getCorrespondentName(message),
      texts: [body, message.forwardNote ?? "", ...attachmentTexts],
    });
    if (message.bodyFormat === "pdf") {
      await saveExtractedBody(transaction, message.id, body);
    }
  });
}

/** Makes a message's PDFs searchable. The first main PDF is the body of a PDF letter. */
export async function extractText(
  context: Context,
  messageId: string,
): Promise<void> {
  const message = await findMessageRow(context.db, messageId);
  if (!message) return;
  const attachments = await selectVisibleAttachments(context.db, messageId);
  const pdfs = attachments.filter(isVisiblePdf);
  const bodyPdf =
    message.bodyFormat === "pdf" && pdfs.find(({ role }) => role === "main");

  let body = message.body;
  const attachmentTexts: string[] = [];
  try {
    for (const pdf of pdfs) {
      const text = await getPdfText(context, pdf);
      if (pdf === bodyPdf) body = text;
      else attachmentTexts.push(text);
    }
  } finally {
    // Also after a failure, so that the app does not wait for the job's retry.
    await saveTexts(context, message, body, attachmentTexts);
  }
}
