import { fileTypeFromBuffer, type FileTypeResult } from "file-type";

import { ApiError } from "../errors/ApiError.js";
import { LIMITS } from "../limits.js";

// Word stores a password-protected DOCX as a compound file with this stream.
const ENCRYPTED_STREAM_NAME = Buffer.from("EncryptedPackage", "utf16le");

/** Decides the type from the content, and refuses what users may not attach. */
export async function detectAllowedType(
  bytes: Buffer,
): Promise<FileTypeResult> {
  if (bytes.length === 0) {
    throw new ApiError("attachment_empty", "The file is empty.");
  }

  const type = await fileTypeFromBuffer(bytes);
  if (
    type &&
    LIMITS.attachmentMimeTypes.some((mimeType) => mimeType === type.mime)
  ) {
    return type;
  }
  if (type?.ext === "cfb" && bytes.includes(ENCRYPTED_STREAM_NAME)) {
    throw new ApiError(
      "attachment_password_protected",
      "The document is protected by a password. Remove the password and attach it again.",
    );
  }
  throw new ApiError(
    "attachment_type_not_allowed",
    `The content is ${type?.mime ?? "of an unknown type"}; only PDF, JPEG, PNG and DOCX are accepted.`,
  );
}

/** Appends the content's extension if the name has another, so that the file opens. */
export function ensureExtension(
  fileName: string,
  { ext }: FileTypeResult,
): string {
  const extensions = ext === "jpg" ? ["jpg", "jpeg"] : [ext];
  const hasExtension = extensions.some((extension) =>
    fileName.toLowerCase().endsWith(`.${extension}`),
  );
  return hasExtension ? fileName : `${fileName}.${ext}`;
}
