import type { MessageHeader } from "../api/generated/schema";
import { useActiveMailboxId } from "../mailboxes/useActiveMailbox";
import { useCurrentUser } from "../session";
import { type Draft, isUnsent } from "./draft";
import { useServerDrafts } from "./queries";
import { useDraftState } from "./useDraftManager";
import { useWritableMailboxes } from "./useWritableMailboxes";

/**
 * Returns a function that gives the mailbox whose Sent folder lists a draft.
 * That is the user's own if the user can no longer write from the draft's.
 */
function useListingMailboxId(): (draft: Draft) => string {
  const ownMailboxId = useCurrentUser().mailboxId;
  const mailboxes = useWritableMailboxes();
  return ({ mailboxId }) => {
    const hasAccess = mailboxes?.some(({ id }) => id === mailboxId) ?? true;
    return hasAccess ? mailboxId : ownMailboxId;
  };
}

/** The active mailbox's drafts on this device, the latest first. */
export function useLocalDraftIds(): string[] {
  const activeMailboxId = useActiveMailboxId();
  const getMailboxId = useListingMailboxId();
  return useDraftState(({ drafts }) =>
    Object.values(drafts)
      .filter(
        (draft) => isUnsent(draft) && getMailboxId(draft) === activeMailboxId,
      )
      .sort((first, second) => second.updatedAt - first.updatedAt)
      .map(({ id }) => id),
  );
}

/** For each failed message, the id of the mailbox that lists it. */
export function useFailedMailboxIds(): string[] {
  const getMailboxId = useListingMailboxId();
  return useDraftState(({ drafts }) =>
    Object.values(drafts)
      .filter(({ status }) => status === "failed")
      .map(getMailboxId),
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
