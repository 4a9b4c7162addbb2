import { hashKey, useMutation, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import type { MessageHeader } from "../api/generated/schema";
import { useActiveMailboxId } from "../mailboxes/useActiveMailbox";
import { useUserScope } from "../session";
import { matchesFilter } from "./applyEdits";
import { invalidateMailbox } from "./invalidateMailbox";
import { getFreshItems, type ListData } from "./listData";
import { getListQueryOptions, type ListContext, loadPage } from "./listQuery";
import type { ListSource } from "./listSource";
import { useMessageSync } from "./useMessageSync";

export interface MessageListState {
  /** Changes with the mailbox and `source`. */
  listId: string;
  source: ListSource;
  /** Without drafts. Undefined until there is something to show. */
  messages: MessageHeader[] | undefined;
  /** The number of leading `messages` that the last refresh has verified. */
  freshCount: number;
  /** True while `messages` are the results of the previous search. */
  isPlaceholder: boolean;
  updatedAt: number;
  error: unknown;
  /** Rejects if the first page fails to load. */
  refreshList(): Promise<void>;
  hasNextPage: boolean;
  /** False during a refresh, and while the next page is loading or has failed. */
  canLoadNextPage: boolean;
  pageError: unknown;
  loadNextPage(): void;
}

interface PageRequest {
  pageId: string;
  context: ListContext;
  cursor: string;
}

function omitDrafts(headers: MessageHeader[]): MessageHeader[] {
  return headers.filter(({ status }) => status !== "draft");
}

/** Serves a filter from the folder's cached rows until its own list loads. */
function useFilteredFallback(context: ListContext): ListData | undefined {
  const { source } = context;
  const filter = "filter" in source ? source.filter : "all";
  const { data } = useQuery({
    ...getListQueryOptions({
      ...context,
      source: "filter" in source ? { ...source, filter: "all" } : source,
    }),
    enabled: false,
  });
  return useMemo(() => {
    if (!data || filter === "all") return undefined;
    const items = data.items.filter((header) => matchesFilter(header, filter));
    const isInconclusive = items.length === 0 && data.nextPage !== null;
    return isInconclusive ? undefined : { items, nextPage: null };
  }, [data, filter]);
}

export function useMessageList(source: ListSource): MessageListState {
  const { api, queryClient } = useUserScope();
  const { updates } = useMessageSync();
  const mailboxId = useActiveMailboxId();
  const context = { api, queryClient, updates, mailboxId, source };
  const options = getListQueryOptions(context);
  const isSearch = "query" in source;
  const isEnabled = !isSearch || source.query !== "";

  const query = useQuery({
    ...options,
    enabled: isEnabled,
    placeholderData: (previousData, previousQuery) =>
      isSearch && isEnabled && previousQuery?.queryKey.includes(mailboxId)
        ? previousData
        : undefined,
  });
  const fallback = useFilteredFallback(context);
  const list = query.data ?? fallback;
  const cursor = query.isPlaceholderData ? undefined : list?.nextPage?.cursor;

  // A request's state applies only to the same page of the same fetch.
  const pageId = hashKey([...options.queryKey, cursor, query.dataUpdatedAt]);
  const page = useMutation({
    mutationFn: (request: PageRequest) =>
      loadPage(request.context, request.cursor),
  });
  const isPageRequested = page.variables?.pageId === pageId;

  const rows = useMemo(
    () => ({
      messages: list && omitDrafts(list.items),
      freshCount: list ? omitDrafts(getFreshItems(list)).length : 0,
    }),
    [list],
  );

  async function refreshList(): Promise<void> {
    await invalidateMailbox(queryClient, mailboxId);
    const error = queryClient.getQueryState(options.queryKey)?.error;
    if (error) throw error;
  }

  return {
    ...rows,
    listId: hashKey(options.queryKey),
    source,
    isPlaceholder: query.isPlaceholderData,
    updatedAt: query.dataUpdatedAt,
    error: query.error,
    refreshList,
    hasNextPage: cursor !== undefined,
    canLoadNextPage: !!cursor && !isPageRequested && !query.isFetching,
    pageError: isPageRequested ? page.error : null,
    loadNextPage() {
      if (cursor) page.mutate({ pageId, context, cursor });
    },
  };
}
