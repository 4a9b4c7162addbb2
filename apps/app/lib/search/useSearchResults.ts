import { notifyManager, useQueryClient } from "@tanstack/react-query";
import { useCallback, useSyncExternalStore } from "react";
import { useShallow } from "zustand/react/shallow";

import { useActiveMailboxId } from "../mailboxes/useActiveMailbox";
import { getCachedHeaders } from "../messages/messageCache";
import type { MessageHeader } from "../messages/types";
import {
  type MessageListState,
  useMessageList,
} from "../messages/useMessageList";
import { useIsOffline } from "../query";
import { searchCachedHeaders } from "./searchCachedHeaders";

/** Follows the cache, so that a flag set on a result shows at once. */
function useCachedMatches(query: string): MessageHeader[] {
  const queryClient = useQueryClient();
  const mailboxId = useActiveMailboxId();
  const subscribe = useCallback(
    (listener: () => void) =>
      queryClient.getQueryCache().subscribe(notifyManager.batchCalls(listener)),
    [queryClient],
  );
  // useShallow keeps the array's identity while its headers are unchanged.
  const selectMatches = useShallow((text: string) =>
    text
      ? searchCachedHeaders(getCachedHeaders(queryClient, mailboxId), text)
      : [],
  );
  return useSyncExternalStore(subscribe, () => selectMatches(query));
}

/** The server's results, or while offline the matches among cached headers. */
export function useSearchResults(query: string): MessageListState {
  const isOffline = useIsOffline();
  const list = useMessageList({ query });
  const cachedMatches = useCachedMatches(isOffline ? query : "");
  if (!isOffline) return list;
  return {
    ...list,
    messages: cachedMatches,
    freshCount: cachedMatches.length,
    isPlaceholder: false,
    error: null,
    hasNextPage: false,
  };
}
