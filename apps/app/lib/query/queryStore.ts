import type { QueryKey } from "@tanstack/react-query";

import type { KeyValueStore } from "../platform/cacheStorage";
import { readJson, writeJson } from "../storage/jsonStorage";

const ENTRY_PREFIX = "query:";
const USAGE_ORDER_KEY = "queryUsageOrder";

interface QueryEntry {
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

export interface QueryStoreLimits {
  maxEntryCount: number;
  maxCharacterCount: number;
}

interface QueryStore {
  /** Call it once, before any other method. */
  loadEntries(): QueryEntry[];
  saveEntry(queryHash: string, entry: QueryEntry): void;
  deleteEntry(queryHash: string): void;
  markUsed(queryHash: string): void;
  /** Deletes the least recently used entries over the limits; returns them. */
  evictEntries(isInUse: (queryHash: string) => boolean): string[];
  saveUsageOrder(): void;
}

/** One key per query, so that a change rewrites only that query. */
export function createQueryStore(
  storage: KeyValueStore,
  { maxEntryCount, maxCharacterCount }: QueryStoreLimits,
): QueryStore {
  /** Character counts by query hash, least recently used first. */
  const sizes = new Map<string, number>();

  function markUsed(queryHash: string): void {
    const size = sizes.get(queryHash);
    if (size === undefined) return;
    sizes.delete(queryHash);
    sizes.set(queryHash, size);
  }

  function deleteEntry(queryHash: string): void {
    sizes.delete(queryHash);
    storage.deleteItem(ENTRY_PREFIX + queryHash);
  }

  function loadEntries(): QueryEntry[] {
    const entries: QueryEntry[] = [];
    for (const key of storage.getAllKeys()) {
      if (!key.startsWith(ENTRY_PREFIX)) continue;
      const text = storage.getItem(key) ?? "";
      try {
        entries.push(JSON.parse(text));
        sizes.set(key.slice(ENTRY_PREFIX.length), text.length);
      } catch {
        storage.deleteItem(key);
      }
    }
    readJson<string[]>(storage, USAGE_ORDER_KEY)?.forEach(markUsed);
    return entries;
  }

  function saveEntry(queryHash: string, entry: QueryEntry): void {
    const text = JSON.stringify(entry);
    // One very large entry must not evict all the others.
    if (text.length > maxCharacterCount / 2) return;
    storage.setItem(ENTRY_PREFIX + queryHash, text);
    sizes.set(queryHash, text.length);
    markUsed(queryHash);
  }

  function evictEntries(isInUse: (queryHash: string) => boolean): string[] {
    const evictedHashes: string[] = [];
    let characterCount = [...sizes.values()].reduce((a, b) => a + b, 0);
    for (const [queryHash, size] of sizes) {
      const isWithinLimits =
        sizes.size <= maxEntryCount && characterCount <= maxCharacterCount;
      if (isWithinLimits) break;
      if (isInUse(queryHash)) continue;
      deleteEntry(queryHash);
      evictedHashes.push(queryHash);
      characterCount -= size;
    }
    return evictedHashes;
  }

  function saveUsageOrder(): void {
    writeJson(storage, USAGE_ORDER_KEY, [...sizes.keys()]);
  }

  return {
    loadEntries,
    saveEntry,
    deleteEntry,
    markUsed,
    evictEntries,
    saveUsageOrder,
  };
}
