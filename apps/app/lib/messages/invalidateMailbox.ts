import type { QueryClient } from "@tanstack/react-query";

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
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: messageKeys.all(mailboxId) }),
    invalidateUnreadCounts(queryClient, mailboxId),
  ]);
}
