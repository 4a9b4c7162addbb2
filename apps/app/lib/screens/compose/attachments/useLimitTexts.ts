import { LIMITS } from "../../../api/generated/limits";
import { useFormatter } from "../../../i18n";

/** The attachment limits, as values for the sentences that name them. */
export function useLimitTexts(): Record<
  "maxCount" | "fileSize" | "totalSize",
  string
> {
  const { formatFileSize } = useFormatter();
  return {
    maxCount: String(LIMITS.attachmentMaxCount),
    fileSize: formatFileSize(LIMITS.attachmentMaxBytes),
    totalSize: formatFileSize(LIMITS.attachmentsMaxTotalBytes),
  };
}
