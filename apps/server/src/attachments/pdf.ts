import type { AttachmentRole } from "../db/generated/schema.js";

export const PDF_MEDIA_TYPE = "application/pdf";

/** Whether the extractText job reads this file. */
export function isVisiblePdf(file: {
  mimeType: string;
  role: AttachmentRole;
}): boolean {
  return file.mimeType === PDF_MEDIA_TYPE && file.role !== "technical";
}
