import { MIMEType } from "node:util";

import { sanitizeFileName } from "../attachments/fileName.js";
import { PDF_MEDIA_TYPE } from "../attachments/pdf.js";
import type { Database } from "../db/database.js";
import { insertContent } from "../db/repositories/contents.js";
import type { DeliveryFile } from "./delivery.js";
import type { IncomingMessage } from "./storeIncomingMessage.js";

const UNKNOWN_MEDIA_TYPE = "application/octet-stream";

/** Text that is no media type gives application/octet-stream. */
export function parseMediaType(text: string): {
  essence: string;
  charset?: string;
} {
  try {
    const { essence, params } = new MIMEType(text);
    return { essence, charset: params.get("charset") ?? undefined };
  } catch {
    return { essence: UNKNOWN_MEDIA_TYPE };
  }
}

/** Lower case and without parameters, so that it is safe in a header. */
export function getMediaType({ mimeType, content }: DeliveryFile): string {
  const { essence } = parseMediaType(mimeType);
  const isUndeclaredPdf =
    essence === UNKNOWN_MEDIA_TYPE &&
    content.toString("latin1", 0, 5) === "%PDF-";
  return isUndeclaredPdf ? PDF_MEDIA_TYPE : essence;
}

function getFileName({ fileName }: DeliveryFile): string {
  const safeName = sanitizeFileName(fileName);
  // "", "." and ".." name a directory.
  return /^\.*$/.test(safeName) ? "Dokument" : safeName;
}

export async function storeFiles(
  transaction: Database,
  files: DeliveryFile[],
): Promise<IncomingMessage["files"]> {
  const storedFiles: IncomingMessage["files"] = [];
  for (const file of files) {
    storedFiles.push({
      contentId: await insertContent(transaction, file.content),
      role: file.role,
      fileName: getFileName(file),
      mimeType: getMediaType(file),
      sizeBytes: file.content.length,
    });
  }
  return storedFiles;
}
