import type { QueryClient, QueryKey } from "@tanstack/react-query";

import { compareHeaders, type ListData } from "./listData";
import { messageKeys } from "./messageKeys";
import type { Message, MessageHeader, UpcomingItem } from "./types";

/** Unlike `setQueryData`, keeps the fetch time and an invalidation. */
export function updateQueryData<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: Data) => Data,
): void {
  const state = queryClient.getQueryState<Data>(queryKey);
  if (state?.data === undefined) return;
  queryClient.setQueryData<Data>(queryKey, update(state.data), {
    updatedAt: state.dataUpdatedAt,
  });
  if (state.isInvalidated) {
    queryClient.getQueryCache().find({ queryKey })?.invalidate();
  }
}

/** The keys under `prefix`, most recently fetched first. */
export function getCachedKeys(
  queryClient: QueryClient,
  prefix: QueryKey,
): QueryKey[] {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: prefix })
    .sort(
      (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    )
    .map(({ queryKey }) => queryKey);
}

function getListedHeaders(
  queryClient: QueryClient,
  mailboxId: string,
): MessageHeader[] {
  const listKeys = [
    ...getCachedKeys(queryClient, messageKeys.lists(mailboxId)),
    ...getCachedKeys(queryClient, messageKeys.searches(mailboxId)),
  ];
  const upcomingItems = queryClient.getQueryData<UpcomingItem[]>(
    messageKeys.upcoming(mailboxId),
  );
  return [
    ...listKeys.flatMap(
      (queryKey) => queryClient.getQueryData<ListData>(queryKey)?.items ?? [],
    ),
    ...(upcomingItems ?? []).map(({ message }) => message),
  ];
}

export function findCachedHeader(
  queryClient: QueryClient,
  mailboxId: string,
  messageId: string,
): MessageHeader | undefined {
  return (
    queryClient.getQueryData<Message>(
      messageKeys.detail(mailboxId, messageId),
    ) ??
    getListedHeaders(queryClient, mailboxId).find(({ id }) => id === messageId)
  );
}

/** Every cached header once, newest first, without drafts or excerpts. */
export function getCachedHeaders(
  queryClient: QueryClient,
  mailboxId: string,
): MessageHeader[] {
  const headers = new Map<string, MessageHeader>();
  for (const header of getListedHeaders(queryClient, mailboxId)) {
    if (header.status === "draft" || headers.has(header.id)) continue;
    headers.set(header.id, { ...header, excerpt: undefined });
  }
  return [...headers.values()].sort(compareHeaders);
}
