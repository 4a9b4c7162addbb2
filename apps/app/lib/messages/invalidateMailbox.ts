import type { QueryClient } from "@tanstack/react-query";

import type { Mailbox } from "../api/generated/schema";
import { folderKeys } from "../folders/folderKeys";
import { mailboxKeys } from "../mailboxes/mailboxKeys";
import { messageKeys } from "./messageKeys";

export async function invalidateUnreadCounts(
  queryClient: QueryClient,
  mailboxId: string,
): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: mailboxKeys.list }),
    queryClient.invalidateQueries({ queryKey: folderKeys.list(mailboxId) }),
  ]);
}

/** Refetches what is on screen from the mailbox, and the rest on its next use. */
export async function invalidateMailbox(
  queryClient: QueryClient,
  mailboxId: string,
): Promise<void> {
  const queryKey = messageKeys.all(mailboxId);
  // An invalidation restarts a request only if the query has data. Otherwise
  // it would accept the response in flight, which can predate the change.
  void queryClient.cancelQueries({
    queryKey,
    type: "active",
    predicate: ({ state }) => state.data === undefined,
  });
  await Promise.all([
    queryClient.invalidateQueries({ queryKey }),
    invalidateUnreadCounts(queryClient, mailboxId),
  ]);
}

/**
 * Without notifications, a higher unread count is the only sign of new post,
 * and the lists must not lack a letter that the count includes.
 */
export function invalidateMailboxesWithNewPost(
  queryClient: QueryClient,
  cachedMailboxes: Mailbox[],
  fetchedMailboxes: Mailbox[],
): void {
  const cachedCounts = new Map(
    cachedMailboxes.map(({ id, unreadCount }) => [id, unreadCount]),
  );
  for (const { id, unreadCount } of fetchedMailboxes) {
    if (unreadCount <= (cachedCounts.get(id) ?? unreadCount)) continue;
    for (const queryKey of [messageKeys.all(id), folderKeys.list(id)]) {
      // A refresh of the whole mailbox may be in flight already.
      void queryClient.invalidateQueries(
        { queryKey },
        { cancelRefetch: false },
      );
    }
  }
}
