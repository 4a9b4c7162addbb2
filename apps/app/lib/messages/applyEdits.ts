import type { MessageHeader } from "../api/generated/schema";
import { compareHeaders, isInLoadedRange, type ListData } from "./listData";
import type { MessageFilter } from "./listSource";
import { isUnread, type MessageEdit } from "./messageChange";

/** Returns `header` itself if no edit concerns it, so its row does not render. */
export function applyEditsToHeader<Header extends MessageHeader>(
  header: Header,
  edits: readonly MessageEdit[],
): Header {
  return edits
    .filter((edit) => edit.header.id === header.id)
    .reduce((result, { patch }) => ({ ...result, ...patch }), header);
}

/** For search results, whose membership only the server can decide. */
export function applyEditsToRows(
  list: ListData,
  edits: readonly MessageEdit[],
): ListData {
  const removedIds = new Set(
    edits.filter((edit) => edit.isRemoval).map((edit) => edit.header.id),
  );
  const items = list.items
    .filter(({ id }) => !removedIds.has(id))
    .map((header) => applyEditsToHeader(header, edits));
  return { ...list, items };
}

export function matchesFilter(header: MessageHeader, filter: string): boolean {
  if (filter === ("unread" satisfies MessageFilter)) return isUnread(header);
  return filter !== ("flagged" satisfies MessageFilter) || header.flagged;
}

/** Also adds the messages that enter the list, and drops those that leave. */
export function applyEditsToFolderList(
  list: ListData,
  edits: readonly MessageEdit[],
  { folderId, filter }: { folderId: string | undefined; filter: string },
): ListData {
  if (edits.length === 0) return list;

  function isMember(header: MessageHeader): boolean {
    return header.folderId === folderId && matchesFilter(header, filter);
  }

  const candidates = new Map(list.items.map((header) => [header.id, header]));
  for (const { kind, header } of edits) {
    // A member that the list lacks has left it on another device, unless a
    // purge removed it and is now rolled back.
    const canEnter = kind === "purge" || !isMember(header);
    if (
      canEnter &&
      !candidates.has(header.id) &&
      isInLoadedRange(list, header)
    ) {
      candidates.set(header.id, header);
    }
  }
  const { items } = applyEditsToRows(
    { ...list, items: [...candidates.values()] },
    edits,
  );
  const members = items.filter(isMember);
  const hasNewRows = candidates.size > list.items.length;
  return {
    ...list,
    items: hasNewRows ? members.sort(compareHeaders) : members,
  };
}
