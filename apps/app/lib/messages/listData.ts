import type { MessageHeader, MessageList } from "../api/generated/schema";

type SortKey = Pick<MessageHeader, "status" | "receivedAt">;

/**
 * The cached rows of one list. A refresh fetches only the first page. Rows
 * after `nextPage.boundary` are from before it: they stay readable offline,
 * and each is replaced when its page loads again.
 */
export interface ListData {
  items: MessageHeader[];
  nextPage: { cursor: string; boundary: SortKey } | null;
}

/** The server's order: drafts first, then newest first. */
export function compareHeaders(first: SortKey, second: SortKey): number {
  return (
    Number(second.status === "draft") - Number(first.status === "draft") ||
    Date.parse(second.receivedAt) - Date.parse(first.receivedAt)
  );
}

function isAfter(header: SortKey, boundary: SortKey): boolean {
  return compareHeaders(header, boundary) > 0;
}

/** The rows that were fetched since the last refresh. */
export function getFreshItems({ items, nextPage }: ListData): MessageHeader[] {
  if (!nextPage) return items;
  return items.filter((header) => !isAfter(header, nextPage.boundary));
}

function mergePage(
  freshItems: MessageHeader[],
  page: MessageList,
  staleItems: MessageHeader[],
): ListData {
  const pageIds = new Set(page.items.map(({ id }) => id));
  const isOutsidePage = ({ id }: MessageHeader): boolean => !pageIds.has(id);
  const items = [...freshItems.filter(isOutsidePage), ...page.items];
  const lastItem = page.items.at(-1);
  if (!page.nextCursor || !lastItem) return { items, nextPage: null };

  // Without an overlap, unknown messages may lie before the stale rows.
  const hasOverlap = staleItems.some((header) => !isAfter(header, lastItem));
  const remainingItems = staleItems.filter(
    (header) =>
      hasOverlap && isAfter(header, lastItem) && isOutsidePage(header),
  );
  const { status, receivedAt } = lastItem;
  return {
    items: [...items, ...remainingItems],
    nextPage: { cursor: page.nextCursor, boundary: { status, receivedAt } },
  };
}

export function mergeFirstPage(
  list: ListData | undefined,
  page: MessageList,
): ListData {
  return mergePage([], page, list?.items ?? []);
}

/** Ignores `page` if a refresh has replaced `cursor` since it was requested. */
export function mergeNextPage(
  list: ListData,
  page: MessageList,
  cursor: string,
): ListData {
  if (list.nextPage?.cursor !== cursor) return list;
  const freshItems = getFreshItems(list);
  return mergePage(freshItems, page, list.items.slice(freshItems.length));
}

/** False if `header` sorts into a page that has never been loaded. */
export function isInLoadedRange(list: ListData, header: SortKey): boolean {
  if (!list.nextPage || !isAfter(header, list.nextPage.boundary)) return true;
  const lastItem = list.items.at(-1);
  return lastItem !== undefined && !isAfter(header, lastItem);
}
