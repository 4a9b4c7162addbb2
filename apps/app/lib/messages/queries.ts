import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";

import type {
  Message,
  MessageHeader,
  UpcomingItem,
} from "../api/generated/schema";
import { useActiveMailboxId } from "../mailboxes/useActiveMailbox";
import { useQueryCacheValue } from "../query/useQueryCacheValue";
import { useApi } from "../session";
import { applyEditsToHeader } from "./applyEdits";
import { findCachedHeader } from "./messageCache";
import { messageKeys } from "./messageKeys";
import { OtherMailboxError } from "./OtherMailboxError";
import { useMessageSync } from "./useMessageSync";
import { applyEditsToUpcoming } from "./writeEdits";

const PENDING_BODY_POLL_INTERVAL_MS = 3000;

/** A message of the active mailbox. Fetching does not mark it as opened. */
export function useMessage(messageId: string): UseQueryResult<Message> {
  const api = useApi();
  const mailboxId = useActiveMailboxId();
  const { updates } = useMessageSync();
  return useQuery({
    queryKey: messageKeys.detail(mailboxId, messageId),
    async queryFn({ signal }) {
      const { response, edits } = await updates.trackRequest(() =>
        api.get("/messages/{id}", { path: { id: messageId }, signal }),
      );
      // A link must not show one mailbox's post under the name of another.
      if (response.mailboxId !== mailboxId) {
        throw new OtherMailboxError(response.mailboxId);
      }
      return applyEditsToHeader(response, edits);
    },
    refetchInterval: ({ state }) =>
      state.data?.bodyPending && !state.error
        ? PENDING_BODY_POLL_INTERVAL_MS
        : false,
  });
}

/** The cached header from the detail or any list. It makes no request. */
export function useMessageHeader(messageId: string): MessageHeader | undefined {
  const queryClient = useQueryClient();
  const mailboxId = useActiveMailboxId();
  return useQueryCacheValue(() =>
    findCachedHeader(queryClient, mailboxId, messageId),
  );
}

export function useUpcomingItems(): UseQueryResult<UpcomingItem[]> {
  const api = useApi();
  const mailboxId = useActiveMailboxId();
  const { updates } = useMessageSync();
  return useQuery({
    queryKey: messageKeys.upcoming(mailboxId),
    async queryFn({ signal }) {
      const { response, edits } = await updates.trackRequest(() =>
        api.get("/mailboxes/{id}/upcoming", {
          path: { id: mailboxId },
          signal,
        }),
      );
      return applyEditsToUpcoming(response.items, edits);
    },
  });
}
