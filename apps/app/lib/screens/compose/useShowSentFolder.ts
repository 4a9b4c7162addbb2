import { router } from "expo-router";

import { SENT_FOLDER_ROUTE } from "../../drafts/navigation";
import { useDraftManager } from "../../drafts/useDraftManager";
import { useWritableMailboxes } from "../../drafts/useWritableMailboxes";
import { useActiveMailboxId } from "../../mailboxes/useActiveMailbox";
import { useMailboxControls } from "../../mailboxes/useMailboxControls";

/** Leaves the form for the Sent folder of the mailbox that it writes from. */
export function useShowSentFolder(draftId: string): () => void {
  const { store } = useDraftManager();
  const { switchMailbox } = useMailboxControls();
  const activeMailboxId = useActiveMailboxId();
  const mailboxes = useWritableMailboxes();

  return () => {
    const { mailboxId } = store.getDraft(draftId);
    const hasAccess = mailboxes?.some(({ id }) => id === mailboxId);
    if (hasAccess && mailboxId !== activeMailboxId) switchMailbox(mailboxId);
    router.dismissTo(SENT_FOLDER_ROUTE, { withAnchor: true });
  };
}
