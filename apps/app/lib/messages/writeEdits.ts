import {
  notifyManager,
  type QueryClient,
  type QueryKey,
} from "@tanstack/react-query";

import type {
  Folder,
  Mailbox,
  Message,
  UpcomingItem,
} from "../api/generated/schema";
import { findFolder } from "../folders/findFolder";
import { folderKeys } from "../folders/folderKeys";
import { mailboxKeys } from "../mailboxes/mailboxKeys";
import { updateQueryData } from "../query/updateQueryData";
import {
  applyEditsToFolderList,
  applyEditsToHeader,
  applyEditsToRows,
} from "./applyEdits";
import type { ListData } from "./listData";
import { getListKeys } from "./messageCache";
import type { MessageEdit } from "./messageChange";
import { messageKeys } from "./messageKeys";
import { applyUnreadDeltas, getUnreadDeltas } from "./unreadCounts";

/** `queryKey` comes from `messageKeys.list` or `messageKeys.search`. */
export function applyEditsToList(
  queryClient: QueryClient,
  queryKey: QueryKey,
  list: ListData,
  edits: readonly MessageEdit[],
): ListData {
  const [, mailboxId = "", , listType, folder = "", filter = ""] =
    queryKey.map(String);
  if (listType === "search") return applyEditsToRows(list, edits);

  const folders = queryClient.getQueryData<Folder[]>(
    folderKeys.list(mailboxId),
  );
  // A list can load before the folders do. Its rows then identify the folder.
  const folderId = findFolder(folders, folder)?.id ?? list.items[0]?.folderId;
  return applyEditsToFolderList(list, edits, { folderId, filter });
}

export function applyEditsToUpcoming(
  items: UpcomingItem[],
  edits: readonly MessageEdit[],
): UpcomingItem[] {
  return items
    .map((item) => ({
      ...item,
      message: applyEditsToHeader(item.message, edits),
    }))
    .filter(({ message }) => !message.trashedAt);
}

function writeUnreadCounts(
  queryClient: QueryClient,
  mailboxId: string,
  edits: readonly MessageEdit[],
): void {
  const deltas = getUnreadDeltas(edits);
  if (deltas.size === 0) return;
  for (const queryKey of [mailboxKeys.list, folderKeys.list(mailboxId)]) {
    updateQueryData<(Mailbox | Folder)[]>(queryClient, queryKey, (counters) =>
      applyUnreadDeltas(counters, deltas),
    );
  }
}

/** Writes `edits` to every query that shows them, in one render. */
export function writeEdits(
  queryClient: QueryClient,
  mailboxId: string,
  edits: readonly MessageEdit[],
): void {
  notifyManager.batch(() => {
    for (const queryKey of getListKeys(queryClient, mailboxId)) {
      updateQueryData<ListData>(queryClient, queryKey, (list) =>
        applyEditsToList(queryClient, queryKey, list, edits),
      );
    }
    for (const { header } of edits) {
      updateQueryData<Message>(
        queryClient,
        messageKeys.detail(mailboxId, header.id),
        (message) => applyEditsToHeader(message, edits),
      );
    }
    updateQueryData<UpcomingItem[]>(
      queryClient,
      messageKeys.upcoming(mailboxId),
      (items) => applyEditsToUpcoming(items, edits),
    );
    writeUnreadCounts(queryClient, mailboxId, edits);
  });
}
