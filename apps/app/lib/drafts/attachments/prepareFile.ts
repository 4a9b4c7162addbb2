import { LIMITS } from "../../api/generated/limits";
import type { PickedFile, Pickers } from "../../platform/pickers";
import { normalizeLine, truncateText } from "../../text/characters";
import type { RefusalReason } from "./attachmentLimits";
import {
  type AttachmentMimeType,
  detectFileType,
  DOCX_MIME_TYPE,
  hasPngExifChunk,
} from "./detectFileType";

export const FILE_EXTENSIONS: Record<AttachmentMimeType, string> = {
  "application/pdf": "pdf",
  "image/jpeg": "jpg",
  "image/png": "png",
  [DOCX_MIME_TYPE]: "docx",
};

type PreparedFile =
  | { status: "ready"; file: PickedFile; mimeType: AttachmentMimeType }
  | { status: "refused"; reason: RefusalReason };

/** Checks the type, and re-encodes a photo upright and without GPS data. */
export async function prepareFile(
  pickers: Pickers,
  file: PickedFile,
): Promise<PreparedFile> {
  // A DOCX file's identifying entry can be anywhere in the archive.
  const content = await pickers.readLeadingBytes(
    file,
    LIMITS.attachmentMaxBytes,
  );
  if (content.length === 0) return { status: "refused", reason: "empty" };

  const fileType = detectFileType(content);
  if (fileType === "unknown") {
    return { status: "refused", reason: "typeNotAllowed" };
  }
  if (fileType === "encryptedOffice") {
    return { status: "refused", reason: "passwordProtected" };
  }
  if (
    fileType === "heif" ||
    fileType === "image/jpeg" ||
    (fileType === "image/png" && hasPngExifChunk(content))
  ) {
    const jpegFile = await pickers.convertToJpeg(file);
    return { status: "ready", file: jpegFile, mimeType: "image/jpeg" };
  }
  return { status: "ready", file, mimeType: fileType };
}

/** Fits `name` to the server's limit, with an extension that the type has. */
export function createFileName(
  name: string,
  mimeType: AttachmentMimeType,
): string {
  const extension = `.${FILE_EXTENSIONS[mimeType]}`;
  const line = normalizeLine(name);
  const stem = line.replace(/\.(pdf|jpe?g|png|docx)$/i, "");
  return (
    truncateText(stem, LIMITS.fileNameMaxCharacters - extension.length) +
    extension
  );
}
