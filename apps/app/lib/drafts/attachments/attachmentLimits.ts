import { LIMITS } from "../../api/generated/limits";

export type RefusalReason =
  | "tooMany"
  | "empty"
  | "tooLarge"
  | "totalTooLarge"
  | "typeNotAllowed"
  | "passwordProtected"
  | "unreadable";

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
