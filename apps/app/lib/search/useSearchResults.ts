import {
  type QueryClient,
  replaceEqualDeep,
  useQueryClient,
} from "@tanstack/react-query";
import { useMemo } from "react";

import type { MessageHeader } from "../api/generated/schema";
import { useActiveMailboxId } from "../mailboxes/useActiveMailbox";
import { getCachedHeaders } from "../messages/messageCache";
import {
  type MessageListState,
  useMessageList,
} from "../messages/useMessageList";
import { useIsOffline } from "../query";
import { useQueryCacheValue } from "../query/useQueryCacheValue";
import { searchCachedHeaders } from "./searchCachedHeaders";

/** The reader returns the same array for as long as the matches are unchanged. */
function createMatchReader(
  queryClient: QueryClient,
  mailboxId: string,
  query: string,
): () => MessageHeader[] {
  let matches: MessageHeader[] = [];
  return () => {
    const headers = query ? getCachedHeaders(queryClient, mailboxId) : [];
    matches = replaceEqualDeep(matches, searchCachedHeaders(headers, query));
    return matches;
  };
}

/** Follows the cache, so that a flag set on a result shows at once. */
function useCachedMatches(query: string): MessageHeader[] {
  const queryClient = useQueryClient();
  const mailboxId = useActiveMailboxId();
  const readMatches = useMemo(
    () => createMatchReader(queryClient, mailboxId, query),
    [queryClient, mailboxId, query],
  );
  return useQueryCacheValue(readMatches);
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
