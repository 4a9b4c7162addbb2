import type { Folder } from "../api/generated/schema";
import { useActiveMailboxId } from "../mailboxes/useActiveMailbox";
import { invalidateMailbox } from "../messages/invalidateMailbox";
import { useUserScope } from "../session";
import { folderKeys } from "./folderKeys";

interface FolderActions {
  createFolder(name: string): Promise<Folder>;
  renameFolder(folderId: string, name: string): Promise<Folder>;
  /** Resolves with the number of messages that moved to the Inbox. */
  deleteFolder(folderId: string): Promise<number>;
}

/**
 * Each action waits for the server, and then updates the cached folders. It
 * refetches after a failure too, because only the response may have been lost.
 */
export function useFolderActions(): FolderActions {
  const { api, queryClient } = useUserScope();
  const mailboxId = useActiveMailboxId();
  const queryKey = folderKeys.list(mailboxId);

  function removeCachedFolder(folderId: string): void {
    queryClient.setQueryData<Folder[]>(queryKey, (folders) =>
      folders?.filter(({ id }) => id !== folderId),
    );
  }

  function cacheFolder(folder: Folder): Folder {
    queryClient.setQueryData<Folder[]>(queryKey, (folders) => {
      const others = folders?.filter(({ id }) => id !== folder.id);
      return (
        others && [
          ...others.slice(0, folder.sortOrder),
          folder,
          ...others.slice(folder.sortOrder),
        ]
      );
    });
    return folder;
  }

  function invalidateFolders(): void {
    void queryClient.invalidateQueries({ queryKey });
  }

  return {
    createFolder: (name) =>
      api
        .post("/mailboxes/{id}/folders", {
          path: { id: mailboxId },
          body: { name },
        })
        .then(cacheFolder)
        .finally(invalidateFolders),
    renameFolder: (id, name) =>
      api
        .patch("/folders/{id}", { path: { id }, body: { name } })
        .then(cacheFolder)
        .finally(invalidateFolders),
    async deleteFolder(id) {
      try {
        const { movedCount } = await api.delete("/folders/{id}", {
          path: { id },
        });
        removeCachedFolder(id);
        return movedCount;
      } finally {
        void invalidateMailbox(queryClient, mailboxId);
      }
    },
  };
}
