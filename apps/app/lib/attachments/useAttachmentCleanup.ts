import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { reportError } from "../errors/reportError";
import { useServices } from "../platform/ServicesProvider";
import { deleteMessageFiles } from "./attachmentCache";
import { useAttachmentCache } from "./useAttachmentCache";
import { watchRemovedMessages } from "./watchRemovedMessages";

/** Keeps downloaded files only for as long as their message is on the device. */
export function useAttachmentCleanup(): void {
  const queryClient = useQueryClient();
  const cache = useAttachmentCache();
  const { crashReporter } = useServices();

  useEffect(
    () =>
      watchRemovedMessages(queryClient, (mailboxId, messageId) => {
        deleteMessageFiles(cache, mailboxId, messageId).catch(
          (error: unknown) => reportError(crashReporter, error),
        );
      }),
    [cache, crashReporter, queryClient],
  );
}
