import { useEffect } from "react";

import { hasErrorCode, useErrorToast } from "../errors";
import { useUserScope } from "../session";
import { useMessageSync } from "./useMessageSync";

const RETRY_INTERVAL_MS = 30_000;

/** Sends queued changes on start and on reconnect, and shows refusals. */
export function usePendingChangeDelivery(): void {
  const { connectivity } = useUserScope();
  const { queue } = useMessageSync();
  const showError = useErrorToast();

  useEffect(
    () =>
      queue.subscribeToRefusals((error) => {
        // A revoked grant has its own explanation.
        if (!hasErrorCode(error, "mailbox_not_found")) showError(error);
      }),
    [queue, showError],
  );

  useEffect(() => {
    function flushIfOnline(): void {
      if (!connectivity.isOffline()) void queue.flushChanges();
    }

    flushIfOnline();
    const unsubscribe = connectivity.subscribe(flushIfOnline);
    // A rate limit defers a change without the app going offline.
    const timer = setInterval(flushIfOnline, RETRY_INTERVAL_MS);
    return () => {
      unsubscribe();
      clearInterval(timer);
    };
  }, [connectivity, queue]);
}
