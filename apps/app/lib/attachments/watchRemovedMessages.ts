import { hashKey, type QueryClient } from "@tanstack/react-query";

import { hasErrorCode } from "../errors/AppError";
import { messageKeys } from "../messages/messageKeys";
import type { Unsubscribe } from "../platform/subscription";

/** Reports each message that the server no longer has, or that leaves the cache. */
export function watchRemovedMessages(
  queryClient: QueryClient,
  onRemoved: (mailboxId: string, messageId: string) => void,
): Unsubscribe {
  return queryClient.getQueryCache().subscribe((event) => {
    const isNotFound =
      event.type === "updated" &&
      event.action.type === "error" &&
      hasErrorCode(event.action.error, "message_not_found");
    if (!isNotFound && event.type !== "removed") return;

    const { queryKey, queryHash } = event.query;
    const mailboxId = String(queryKey[1]);
    const messageId = String(queryKey.at(-1));
    const isDetail =
      queryHash === hashKey(messageKeys.detail(mailboxId, messageId));
    // A query without data can come from a link, so its id is not a safe path.
    if (isDetail && event.query.state.data) onRemoved(mailboxId, messageId);
  });
}
