import { useEffect } from "react";

import { reportError } from "../errors/reportError";
import { removeExpiredTrash } from "../messages/trashRetention";
import { useServices } from "../platform/ServicesProvider";
import { useUserScope } from "../session";
import { deleteMessageFiles } from "./attachmentCache";
import { useAttachmentCache } from "./useAttachmentCache";
import { watchRemovedMessages } from "./watchRemovedMessages";

/** Keeps downloaded files only for as long as their message is on the device. */
export function useAttachmentCleanup(): void {
  const { queryClient, signal } = useUserScope();
  const cache = useAttachmentCache();
  const { appState, clock, crashReporter } = useServices();

  useEffect(
    () =>
      watchRemovedMessages(queryClient, (mailboxId, messageId) => {
        // The end of a session empties the cache in memory, but the stored post stays.
        if (signal.aborted) return;
        deleteMessageFiles(cache, mailboxId, messageId).catch(
          (error: unknown) => reportError(crashReporter, error),
        );
      }),
    [cache, crashReporter, queryClient, signal],
  );

  useEffect(() => {
    const removeExpired = (): void =>
      removeExpiredTrash(queryClient, clock.getWallTime());
    removeExpired();
    return appState.subscribe(removeExpired);
  }, [appState, clock, queryClient]);
}
