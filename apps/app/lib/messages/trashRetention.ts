import type { QueryClient } from "@tanstack/react-query";

import { LIMITS } from "../api/generated/limits";
import type { Mailbox, Message } from "../api/generated/schema";
import { mailboxKeys } from "../mailboxes/mailboxKeys";
import { DAY_MS } from "../time/constants";
import { messageKeys } from "./messageKeys";

function countDaysInTrash(trashedAt: string, now: number): number {
  return Math.max(0, Math.floor((now - Date.parse(trashedAt)) / DAY_MS));
}

/** Days until the server purges the message, from 1 to the retention period. */
export function countDaysInTrashLeft(trashedAt: string, now: number): number {
  return Math.max(
    1,
    LIMITS.trashRetentionDays - countDaysInTrash(trashedAt, now),
  );
}

/** Removes the cached messages that the server has purged from Trash by `now`. */
export function removeExpiredTrash(
  queryClient: QueryClient,
  now: number,
): void {
  const mailboxes = queryClient.getQueryData<Mailbox[]>(mailboxKeys.list) ?? [];
  const details = mailboxes.flatMap(({ id }) =>
    queryClient.getQueriesData<Message>({
      queryKey: messageKeys.details(id),
      type: "inactive",
    }),
  );
  for (const [queryKey, message] of details) {
    if (!message?.trashedAt) continue;
    if (countDaysInTrash(message.trashedAt, now) >= LIMITS.trashRetentionDays) {
      queryClient.removeQueries({ queryKey });
    }
  }
}
