import type {
  QueryClient,
  QueryKey,
  UseQueryOptions,
} from "@tanstack/react-query";

import type { Api } from "../api";
import type { MessageList } from "../api/generated/schema";
import { TRANSIENT_QUERY_OPTIONS } from "../query/queryClient";
import { updateQueryData } from "../query/updateQueryData";
import { applyEditsToHeader } from "./applyEdits";
import { type ListData, mergeFirstPage, mergeNextPage } from "./listData";
import type { ListSource } from "./listSource";
import { updateCachedDetails } from "./messageCache";
import type { MessageEdit } from "./messageChange";
import { messageKeys } from "./messageKeys";
import type { OptimisticUpdates } from "./optimisticUpdates";
import { applyEditsToList } from "./writeEdits";

export interface ListContext {
  api: Api;
  queryClient: QueryClient;
  updates: OptimisticUpdates;
  mailboxId: string;
  source: ListSource;
}

function getListKey({ mailboxId, source }: ListContext): QueryKey {
  return "query" in source
    ? messageKeys.search(mailboxId, source.query)
    : messageKeys.list(mailboxId, source);
}

async function fetchPage(
  { api, queryClient, updates, mailboxId, source }: ListContext,
  { cursor, signal }: { cursor?: string; signal?: AbortSignal },
): Promise<{ response: MessageList; edits: MessageEdit[] }> {
  const parameters = "query" in source ? { q: source.query } : source;
  const { response, edits } = await updates.trackRequest(() =>
    api.get("/mailboxes/{id}/messages", {
      path: { id: mailboxId },
      query: { ...parameters, cursor },
      signal,
    }),
  );
  updateCachedDetails(
    queryClient,
    response.items.map((header) => applyEditsToHeader(header, edits)),
  );
  return { response, edits };
}

/** A fetch of this query loads only the first page: see `ListData`. */
export function getListQueryOptions(
  context: ListContext,
): UseQueryOptions<ListData> {
  const { queryClient, source } = context;
  return {
    ...("query" in source && TRANSIENT_QUERY_OPTIONS),
    queryKey: getListKey(context),
    async queryFn({ queryKey, signal }) {
      const { response, edits } = await fetchPage(context, { signal });
      const cachedList = queryClient.getQueryData<ListData>(queryKey);
      const list = mergeFirstPage(cachedList, response);
      return applyEditsToList(queryClient, queryKey, list, edits);
    },
    // It compares by index, so one inserted row would copy all those after it.
    structuralSharing: false,
  };
}

export async function loadPage(
  context: ListContext,
  cursor: string,
): Promise<void> {
  const { queryClient } = context;
  const queryKey = getListKey(context);
  const { response, edits } = await fetchPage(context, { cursor });
  updateQueryData<ListData>(queryClient, queryKey, (cachedList) => {
    const list = mergeNextPage(cachedList, response, cursor);
    return applyEditsToList(queryClient, queryKey, list, edits);
  });
}
