import {
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";

import type { Api } from "../api";
import type { Folder } from "../api/generated/schema";
import { useActiveMailboxId } from "../mailboxes/useActiveMailbox";
import type { OptimisticUpdates } from "../messages/optimisticUpdates";
import { keepEditedCounts } from "../messages/unreadCounts";
import { useMessageSync } from "../messages/useMessageSync";
import { useApi } from "../session";
import { folderKeys } from "./folderKeys";

export function getFoldersQueryOptions(
  api: Api,
  updates: OptimisticUpdates,
  mailboxId: string,
): UseQueryOptions<Folder[]> {
  return {
    queryKey: folderKeys.list(mailboxId),
    async queryFn({ client, queryKey, signal }) {
      const { response, edits } = await updates.trackRequest(() =>
        api.get("/mailboxes/{id}/folders", { path: { id: mailboxId }, signal }),
      );
      const cachedFolders = client.getQueryData<Folder[]>(queryKey);
      return keepEditedCounts(response.items, cachedFolders, edits);
    },
  };
}

/** The folders of the active mailbox, system folders first. */
export function useFolders(): UseQueryResult<Folder[]> {
  const { updates } = useMessageSync();
  return useQuery(
    getFoldersQueryOptions(useApi(), updates, useActiveMailboxId()),
  );
}
