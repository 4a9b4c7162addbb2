import type { QueryCacheNotifyEvent, QueryClient } from "@tanstack/react-query";

import type { KeyValueStore } from "../platform/cacheStorage";
import { createQueryStore, type QueryStoreLimits } from "./queryStore";

const WRITE_DELAY_MS = 500;

const DEFAULT_LIMITS: QueryStoreLimits = {
  maxEntryCount: 1000,
  maxCharacterCount: 16_000_000,
};

interface QueryPersister {
  /** Writes pending changes now. */
  flushChanges(): void;
  /** Flushes, and ignores later changes. */
  stopPersisting(): void;
}

/**
 * Restores the stored queries at once, then stores each query that has data.
 * A write can fail on a full disk; the next flush repeats it.
 */
export function startQueryPersister(
  queryClient: QueryClient,
  storage: KeyValueStore,
  onWriteError: (error: unknown) => void,
  limits: QueryStoreLimits = DEFAULT_LIMITS,
): QueryPersister {
  const queryCache = queryClient.getQueryCache();
  const store = createQueryStore(storage, limits);
  const changedHashes = new Set<string>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function saveQuery(queryHash: string): void {
    const query = queryCache.get(queryHash);
    if (query?.state.data === undefined) return;
    const { data, dataUpdatedAt: updatedAt } = query.state;
    store.saveEntry(queryHash, { queryKey: query.queryKey, data, updatedAt });
  }

  function isInUse(queryHash: string): boolean {
    return (queryCache.get(queryHash)?.getObserversCount() ?? 0) > 0;
  }

  function writeChanges(): void {
    changedHashes.forEach(saveQuery);
    changedHashes.clear();
    for (const queryHash of store.evictEntries(isInUse)) {
      const query = queryCache.get(queryHash);
      if (query) queryCache.remove(query);
    }
    store.saveUsageOrder();
  }

  function flushChanges(): void {
    try {
      writeChanges();
    } catch (error) {
      onWriteError(error);
    }
    clearTimeout(timer);
    timer = undefined;
  }

  function handleEvent(event: QueryCacheNotifyEvent): void {
    const { queryHash, meta } = event.query;
    if (meta?.isTransient) return;
    if (event.type === "removed") {
      store.deleteEntry(queryHash);
    } else if (event.type === "observerAdded") {
      store.markUsed(queryHash);
    } else if (event.type === "updated" && event.action.type === "success") {
      changedHashes.add(queryHash);
    } else {
      return;
    }
    timer ??= setTimeout(flushChanges, WRITE_DELAY_MS);
  }

  for (const { queryKey, data, updatedAt } of store.loadEntries()) {
    queryClient.setQueryData(queryKey, data, { updatedAt });
  }
  void queryClient.invalidateQueries({ refetchType: "none" });
  const unsubscribe = queryCache.subscribe(handleEvent);

  return {
    flushChanges,
    stopPersisting() {
      unsubscribe();
      flushChanges();
    },
  };
}
