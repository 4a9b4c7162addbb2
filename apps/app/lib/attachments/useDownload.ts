import { useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { toAppError } from "../errors";
import { mailboxKeys } from "../mailboxes/mailboxKeys";
import { TRANSIENT_QUERY_OPTIONS } from "../query";
import { loadAttachment } from "./attachmentCache";
import type { ServerFile } from "./types";
import { useAttachmentCache } from "./useAttachmentCache";

interface Download {
  /** Set once the file is on the device. */
  path: string | undefined;
  error: Error | null;
  transferredBytes: number;
  /** Downloads again, also if the file is stored. */
  retryDownload(): void;
}

/** Unmounting cancels the transfer. */
export function useDownload(file: ServerFile): Download {
  const cache = useAttachmentCache();
  const [retryCount, setRetryCount] = useState(0);
  const [transferredBytes, setTransferredBytes] = useState(0);

  const { data: path, error } = useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: [
      ...mailboxKeys.scope(file.mailboxId),
      "attachments",
      file.id,
      retryCount,
    ],
    async queryFn({ signal }) {
      setTransferredBytes(0);
      try {
        return await loadAttachment(cache, file, {
          signal,
          bypassCache: retryCount > 0,
          onProgress: (progress) =>
            setTransferredBytes(progress.transferredBytes),
        });
      } catch (cause) {
        throw toAppError(cause, "download_failed");
      }
    },
    // The file can be evicted after the viewer closes.
    gcTime: 0,
    // Only a failed download starts again on a reconnect.
    staleTime: Infinity,
    refetchOnReconnect: true,
    refetchOnWindowFocus: false,
  });

  return {
    path,
    error,
    transferredBytes,
    retryDownload: () => setRetryCount(retryCount + 1),
  };
}
