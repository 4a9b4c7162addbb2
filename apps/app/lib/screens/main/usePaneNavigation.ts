import { router, useIsFocused, usePathname } from "expo-router";
import { useEffect } from "react";

import {
  useMailboxState,
  useMailboxStore,
} from "../../mailboxes/useMailboxStore";

const MESSAGE_PATH = /^\/message\/([^/]+)$/;

/**
 * Keeps the open message across a resize: it moves between the detail pane and
 * its own route, once no other screen, such as Compose, is on top of it.
 */
export function usePaneNavigation({
  isWide,
  isInSettings,
}: {
  isWide: boolean;
  isInSettings: boolean;
}): void {
  const mailboxStore = useMailboxStore();
  const paneMessageId = useMailboxState((state) => state.paneMessageId);
  const areTabsFocused = useIsFocused();
  const routeMessageId = MESSAGE_PATH.exec(usePathname())?.[1];

  useEffect(() => {
    if (isInSettings) mailboxStore.setState({ paneMessageId: null });
  }, [isInSettings, mailboxStore]);

  useEffect(() => {
    if (!isWide || !routeMessageId) return;
    mailboxStore.setState({ paneMessageId: routeMessageId });
    router.dismissAll();
  }, [isWide, mailboxStore, routeMessageId]);

  useEffect(() => {
    if (isWide || !areTabsFocused || !paneMessageId) return;
    mailboxStore.setState({ paneMessageId: null });
    router.push({ pathname: "/message/[id]", params: { id: paneMessageId } });
  }, [areTabsFocused, isWide, mailboxStore, paneMessageId]);
}
