import { isVisiblePdf } from "../attachments/pdf.js";
import type { Context } from "../context.js";
import { readWholeContent } from "../db/repositories/contents.js";
import {
  type AttachmentWithText,
  findMessageText,
  saveExtractedBody,
  saveExtractedText,
  selectAttachmentsWithText,
} from "../db/repositories/extractedTexts.js";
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
  file: AttachmentWithText,
): Promise<string> {
  if (file.extractedText !== null) return file.extractedText;
  if (file.sizeBytes > PDF_MAX_BYTES) return "";
  const text = await extractPdfText(await readWholeContent(db, file));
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

/** Makes a message's PDFs searchable. The first main PDF is the body of a PDF letter. */
export async function extractText(
  context: Context,
  messageId: string,
): Promise<void> {
  const message = await findMessageText(context.db, messageId);
  if (!message) return;
  const attachments = await selectAttachmentsWithText(context.db, messageId);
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
    await saveSearchText(context.db, { ...message, body }, attachmentTexts);
    if (message.bodyFormat === "pdf") {
      await saveExtractedBody(context.db, messageId, body);
    }
  }
}
