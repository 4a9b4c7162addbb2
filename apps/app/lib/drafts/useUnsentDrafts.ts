import { useActiveMailboxId } from "../mailboxes/useActiveMailbox";
import type { MessageHeader } from "../messages/types";
import { useCurrentUser } from "../session";
import { type Draft, isUnsent } from "./draft";
import { useDraftState } from "./DraftsProvider";
import { useServerDrafts } from "./queries";
import { useWritableMailboxes } from "./useWritableMailboxes";

/**
 * The active mailbox's drafts on this device, the latest first. The user's own
 * mailbox also lists those whose mailbox the user can no longer write from.
 */
export function useLocalDraftIds(status?: Draft["status"]): string[] {
  const activeMailboxId = useActiveMailboxId();
  const ownMailboxId = useCurrentUser().mailboxId;
  const mailboxes = useWritableMailboxes();

  function isListed({ mailboxId }: Draft): boolean {
    const hasAccess = mailboxes?.some(({ id }) => id === mailboxId) ?? true;
    return (hasAccess ? mailboxId : ownMailboxId) === activeMailboxId;
  }

  return useDraftState(({ drafts }) =>
    Object.values(drafts)
      .filter((draft) => isUnsent(draft) && isListed(draft))
      .filter((draft) => status === undefined || draft.status === status)
      .sort((first, second) => second.updatedAt - first.updatedAt)
      .map(({ id }) => id),
  );
}

/** Leaves out the server's drafts that this device holds, sent or discarded. */
export function useServerOnlyDrafts(): MessageHeader[] {
  const { data: serverDrafts = [] } = useServerDrafts();
  return useDraftState(({ drafts }) => {
    const knownIds = Object.values(drafts).map(({ messageId }) => messageId);
    return serverDrafts.filter(({ id }) => !knownIds.includes(id));
  });
}
