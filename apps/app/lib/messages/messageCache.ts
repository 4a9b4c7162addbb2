import {
  type QueryClient,
  type QueryKey,
  replaceEqualDeep,
} from "@tanstack/react-query";

import type {
  Message,
  MessageHeader,
  UpcomingItem,
} from "../api/generated/schema";
import { updateQueryData } from "../query/updateQueryData";
import { compareHeaders, type ListData } from "./listData";
import { messageKeys } from "./messageKeys";

interface CachedHeaders {
  headers: MessageHeader[];
  fetchedAt: number;
}

/** The keys of every cached folder list and search. */
export function getListKeys(
  queryClient: QueryClient,
  mailboxId: string,
): QueryKey[] {
  return [messageKeys.lists(mailboxId), messageKeys.searches(mailboxId)]
    .flatMap((queryKey) => queryClient.getQueryCache().findAll({ queryKey }))
    .map(({ queryKey }) => queryKey);
}

function readHeaders<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  getHeaders: (data: Data) => MessageHeader[],
): CachedHeaders {
  const state = queryClient.getQueryState<Data>(queryKey);
  return {
    headers: state?.data === undefined ? [] : getHeaders(state.data),
    fetchedAt: state?.dataUpdatedAt ?? 0,
  };
}

function readLists(
  queryClient: QueryClient,
  mailboxId: string,
): CachedHeaders[] {
  return [
    ...getListKeys(queryClient, mailboxId).map((queryKey) =>
      readHeaders<ListData>(queryClient, queryKey, ({ items }) => items),
    ),
    readHeaders<UpcomingItem[]>(
      queryClient,
      messageKeys.upcoming(mailboxId),
      (items) => items.map(({ message }) => message),
    ),
  ];
}

/** Another device can change a message, so the latest fetch comes first. */
function sortByFetchTime(sources: CachedHeaders[]): CachedHeaders[] {
  return sources.sort((first, second) => second.fetchedAt - first.fetchedAt);
}

/** The most recently fetched copy, from the detail or from any list. */
export function findCachedHeader(
  queryClient: QueryClient,
  mailboxId: string,
  messageId: string,
): MessageHeader | undefined {
  const detail = readHeaders<Message>(
    queryClient,
    messageKeys.detail(mailboxId, messageId),
    (message) => [message],
  );
  const sources = [detail, ...readLists(queryClient, mailboxId)];
  for (const { headers } of sortByFetchTime(sources)) {
    const header = headers.find(({ id }) => id === messageId);
    if (header) return header;
  }
  return undefined;
}

/** Every listed header once, newest first, without drafts or excerpts. */
export function getCachedHeaders(
  queryClient: QueryClient,
  mailboxId: string,
): MessageHeader[] {
  const headers = new Map<string, MessageHeader>();
  const lists = sortByFetchTime(readLists(queryClient, mailboxId));
  for (const header of lists.flatMap((list) => list.headers)) {
    if (header.status === "draft" || headers.has(header.id)) continue;
    headers.set(header.id, { ...header, excerpt: undefined });
  }
  return [...headers.values()].sort(compareHeaders);
}

/**
 * Copies the folder and flag from fetched `headers` to the cached details. An
 * action on a detail rolls back to its fields, and offline it cannot refetch.
 */
export function updateCachedDetails(
  queryClient: QueryClient,
  headers: MessageHeader[],
): void {
  for (const header of headers) {
    const queryKey = messageKeys.detail(header.mailboxId, header.id);
    const message = queryClient.getQueryData<Message>(queryKey);
    if (!message) continue;
    const { folderId, trashedAt, restoreFolderId, flagged } = header;
    const updatedMessage = replaceEqualDeep(message, {
      ...message,
      folderId,
      trashedAt,
      restoreFolderId,
      flagged,
    });
    // Every write is persisted, so an unchanged message is skipped.
    if (updatedMessage === message) continue;
    updateQueryData<Message>(queryClient, queryKey, () => updatedMessage);
  }
}
