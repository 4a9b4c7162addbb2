import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { Api } from "../api";
import type { Message, MessageHeader } from "../api/generated/schema";
import { useActiveMailboxId } from "../mailboxes/useActiveMailbox";
import { messageKeys } from "../messages/messageKeys";
import { TRANSIENT_QUERY_OPTIONS } from "../query";
import { refreshDrafts } from "./refreshDrafts";
import { useDraftManager } from "./useDraftManager";

const PAGE_SIZE = 10;

/** Drafts come first in Sent, so the first sent message ends the list. */
async function fetchDraftHeaders(
  api: Api,
  mailboxId: string,
  cursor?: string,
): Promise<MessageHeader[]> {
  const { items, nextCursor } = await api.get("/mailboxes/{id}/messages", {
    path: { id: mailboxId },
    query: { folder: "sent", limit: PAGE_SIZE, cursor },
  });
  const drafts = items.filter(({ status }) => status === "draft");
  if (nextCursor === null || drafts.length < items.length) return drafts;
  return [...drafts, ...(await fetchDraftHeaders(api, mailboxId, nextCursor))];
}

/** The active mailbox's drafts on the server. Refreshes the device's too. */
export function useServerDrafts(): UseQueryResult<MessageHeader[]> {
  const manager = useDraftManager();
  const mailboxId = useActiveMailboxId();
  return useQuery({
    queryKey: [...messageKeys.all(mailboxId), "drafts"],
    queryFn() {
      void refreshDrafts(manager);
      return fetchDraftHeaders(manager.api, mailboxId);
    },
  });
}

/** Never from the cache, because an edit must start from the last revision. */
export function useServerDraft(messageId: string): UseQueryResult<Message> {
  const { api } = useDraftManager();
  return useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: ["serverDraft", messageId],
    queryFn: ({ signal }) =>
      api.get("/messages/{id}", { path: { id: messageId }, signal }),
    gcTime: 0,
    // Once loaded, the device's copy is the one that is edited.
    enabled: ({ state }) => state.data === undefined,
  });
}
