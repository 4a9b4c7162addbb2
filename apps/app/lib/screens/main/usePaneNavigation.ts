import { router, useIsFocused } from "expo-router";
import { useEffect } from "react";

import { useHasOverlay } from "../../components";
import { useLayoutSize } from "../../hooks";
import {
  useMailboxState,
  useMailboxStore,
} from "../../mailboxes/useMailboxStore";

// A resize moves the open message between the detail pane and its own route.
// That remounts it, so the move waits until nothing is on top of it.

/** False below another screen, a dialog or a sheet. */
function useIsTopmost(): boolean {
  const isFocused = useIsFocused();
  const hasOverlay = useHasOverlay();
  return isFocused && !hasOverlay;
}

/** For the tabs: on a phone, replaces the pane with the message's route. */
export function useMoveToRoute(): void {
  const mailboxStore = useMailboxStore();
  const messageId = useMailboxState((state) => state.paneMessageId);
  const isPhone = useLayoutSize() === "phone";
  const isTopmost = useIsTopmost();

  useEffect(() => {
    if (!isPhone || !isTopmost || !messageId) return;
    mailboxStore.setState({ paneMessageId: null });
    router.push({ pathname: "/message/[id]", params: { id: messageId } });
  }, [isPhone, isTopmost, mailboxStore, messageId]);
}

/** For the message's route: in a wide window, replaces it with the pane. */
export function useMoveToPane(messageId: string | null): void {
  const mailboxStore = useMailboxStore();
  const isPhone = useLayoutSize() === "phone";
  const isTopmost = useIsTopmost();

  useEffect(() => {
    if (isPhone || !isTopmost || !messageId) return;
    mailboxStore.setState({ paneMessageId: messageId });
    router.dismissAll();
  }, [isPhone, isTopmost, mailboxStore, messageId]);
}
