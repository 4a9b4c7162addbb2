import type { QueryClient } from "@tanstack/react-query";

import { invalidateUnreadCounts } from "./invalidateMailbox";
import type { MessageEdit } from "./messageChange";
import { messageKeys } from "./messageKeys";
import { getUnreadDeltas } from "./unreadCounts";

/** Refetches what an accepted change affects and the app cannot compute. */
export function invalidateAfterChange(
  queryClient: QueryClient,
  mailboxId: string,
  edits: readonly MessageEdit[],
): void {
  for (const { kind, header } of edits) {
    const queryKey = messageKeys.detail(mailboxId, header.id);
    if (kind === "purge") queryClient.removeQueries({ queryKey });
    // The time of service comes from the server's clock.
    if (kind === "open" && header.legalNotification) {
      void queryClient.invalidateQueries({ queryKey });
    }
  }
  if (edits.some(({ kind, header }) => kind === "move" && header.trashedAt)) {
    const queryKey = messageKeys.upcoming(mailboxId);
    void queryClient.invalidateQueries({ queryKey });
  }
  if (getUnreadDeltas(edits).size > 0) {
    void invalidateUnreadCounts(queryClient, mailboxId);
  }
}
