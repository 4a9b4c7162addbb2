import { LIMITS } from "../../api/generated/limits";

export type AttachmentMimeType = (typeof LIMITS.attachmentMimeTypes)[number];

type FileType = AttachmentMimeType | "heif" | "encryptedOffice" | "unknown";

export const DOCX_MIME_TYPE =
  "application/vnd.openxmlformats-officedocument.wordprocessingml.document";

const PDF_SIGNATURE = "%PDF-";
/** PDF readers accept other bytes, such as a byte order mark, up to here. */
const PDF_SIGNATURE_MAX_OFFSET = 1024;
const JPEG_SIGNATURE = "\xff\xd8\xff";
const PNG_SIGNATURE = "\x89PNG\r\n\x1a\n";
const ZIP_SIGNATURE = "PK\x03\x04";
const COMPOUND_FILE_SIGNATURE = "\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1";
const HEIF_BOXES = ["ftypheic", "ftypheix", "ftypmif1"];
const HEIF_BOX_OFFSET = 4;

const WORD_ENTRY_NAME = "word/document";
/** The stream that holds a password-protected Office file, in UTF-16LE. */
const ENCRYPTED_STREAM_NAME = Array.from("EncryptedPackage").join("\0");

function hasBytesAt(content: Uint8Array, bytes: string, offset = 0): boolean {
  for (let index = 0; index < bytes.length; index += 1) {
    if (content[offset + index] !== bytes.charCodeAt(index)) return false;
  }
  return true;
}

function containsBytes(content: Uint8Array, bytes: string): boolean {
  const firstByte = bytes.charCodeAt(0);
  let offset = content.indexOf(firstByte);
  while (offset >= 0 && !hasBytesAt(content, bytes, offset)) {
    offset = content.indexOf(firstByte, offset + 1);
  }
  return offset >= 0;
}

/**
 * Decides the type from the content, so that a file can be refused offline.
 * The server checks each upload again with a full parser.
 */
export function detectFileType(content: Uint8Array): FileType {
  if (hasBytesAt(content, JPEG_SIGNATURE)) return "image/jpeg";
  if (hasBytesAt(content, PNG_SIGNATURE)) return "image/png";
  if (HEIF_BOXES.some((box) => hasBytesAt(content, box, HEIF_BOX_OFFSET))) {
    return "heif";
  }
  if (hasBytesAt(content, ZIP_SIGNATURE)) {
    return containsBytes(content, WORD_ENTRY_NAME) ? DOCX_MIME_TYPE : "unknown";
  }
  if (hasBytesAt(content, COMPOUND_FILE_SIGNATURE)) {
    return containsBytes(content, ENCRYPTED_STREAM_NAME)
      ? "encryptedOffice"
      : "unknown";
  }
  const header = content.subarray(0, PDF_SIGNATURE_MAX_OFFSET);
  return containsBytes(header, PDF_SIGNATURE) ? "application/pdf" : "unknown";
}

/** EXIF data can hold a GPS position and an orientation. */
export function hasPngExifChunk(content: Uint8Array): boolean {
  return containsBytes(content, "eXIf");
}
