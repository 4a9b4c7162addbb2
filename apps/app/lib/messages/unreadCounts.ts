import type { MessageHeader } from "../api/generated/schema";
import { isUnread, type MessageEdit } from "./messageChange";

interface UnreadCounter {
  id: string;
  unreadCount: number;
}

/** The change in `unreadCount` by folder id and by mailbox id. */
export function getUnreadDeltas(
  edits: readonly MessageEdit[],
): Map<string, number> {
  const deltas = new Map<string, number>();

  function addDelta(header: MessageHeader, delta: number): void {
    if (!isUnread(header) || header.trashedAt) return;
    for (const id of [header.folderId, header.mailboxId]) {
      deltas.set(id, (deltas.get(id) ?? 0) + delta);
    }
  }

  for (const { header, patch, isRemoval } of edits) {
    addDelta(header, -1);
    if (!isRemoval) addDelta({ ...header, ...patch }, 1);
  }
  return new Map([...deltas].filter(([, delta]) => delta !== 0));
}

export function applyUnreadDeltas<Counter extends UnreadCounter>(
  counters: Counter[],
  deltas: Map<string, number>,
): Counter[] {
  return counters.map((counter) => ({
    ...counter,
    unreadCount: Math.max(
      0,
      counter.unreadCount + (deltas.get(counter.id) ?? 0),
    ),
  }));
}

/**
 * A response may or may not include `edits` that overlapped its request, so
 * the counts that they affect keep their cached value until the next fetch.
 */
export function keepEditedCounts<Counter extends UnreadCounter>(
  fetchedCounters: Counter[],
  cachedCounters: Counter[] | undefined,
  edits: readonly MessageEdit[],
): Counter[] {
  const deltas = getUnreadDeltas(edits);
  return fetchedCounters.map((counter) => {
    const cachedCounter = deltas.has(counter.id)
      ? cachedCounters?.find(({ id }) => id === counter.id)
      : undefined;
    return cachedCounter
      ? { ...counter, unreadCount: cachedCounter.unreadCount }
      : counter;
  });
}
