import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { Mailbox } from "../api/generated/schema";
import { invalidateMailboxesWithNewPost } from "../messages/invalidateMailbox";
import { keepEditedCounts } from "../messages/unreadCounts";
import { useMessageSync } from "../messages/useMessageSync";
import { useApi } from "../session";
import { mailboxKeys } from "./mailboxKeys";

/** The user's own mailbox first, then those that they have access to. */
export function useMailboxes(): UseQueryResult<Mailbox[]> {
  const api = useApi();
  const { updates } = useMessageSync();
  return useQuery({
    queryKey: mailboxKeys.list,
    async queryFn({ client, queryKey, signal }) {
      const { response, edits } = await updates.trackRequest(() =>
        api.get("/mailboxes", { signal }),
      );
      const cachedMailboxes = client.getQueryData<Mailbox[]>(queryKey) ?? [];
      const mailboxes = keepEditedCounts(
        response.items,
        cachedMailboxes,
        edits,
      );
      invalidateMailboxesWithNewPost(client, cachedMailboxes, mailboxes);
      return mailboxes;
    },
  });
}
