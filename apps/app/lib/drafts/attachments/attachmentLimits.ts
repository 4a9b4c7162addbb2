import { LIMITS } from "../../api/generated/limits";
import type { AppErrorCode } from "../../errors/AppError";

export type RefusalReason =
  | "tooMany"
  | "empty"
  | "tooLarge"
  | "totalTooLarge"
  | "typeNotAllowed"
  | "passwordProtected"
  | "unreadable";

/** A refusal by the app has the same code as the server's for that file. */
export const REFUSAL_ERROR_CODES: Record<RefusalReason, AppErrorCode> = {
  tooMany: "attachment_limit_exceeded",
  empty: "attachment_empty",
  tooLarge: "attachment_too_large",
  totalTooLarge: "attachment_limit_exceeded",
  typeNotAllowed: "attachment_type_not_allowed",
  passwordProtected: "attachment_password_protected",
  unreadable: "picker_failed",
};

export interface Refusal {
  fileName: string;
  reason: RefusalReason;
}

interface SizedFile {
  sizeBytes: number;
}

export function sumSizeBytes(files: SizedFile[]): number {
  return files.reduce((total, file) => total + file.sizeBytes, 0);
}

/** Returns the limit that adding `file` to `attachedFiles` would exceed. */
export function findExceededLimit(
  attachedFiles: SizedFile[],
  file: SizedFile,
): RefusalReason | null {
  if (attachedFiles.length >= LIMITS.attachmentMaxCount) return "tooMany";
  if (file.sizeBytes > LIMITS.attachmentMaxBytes) return "tooLarge";
  if (
    sumSizeBytes([...attachedFiles, file]) > LIMITS.attachmentsMaxTotalBytes
  ) {
    return "totalTooLarge";
  }
  return null;
}
