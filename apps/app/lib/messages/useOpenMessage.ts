import { router } from "expo-router";
import { createContext, use, useCallback } from "react";

import { useMailboxStore } from "../mailboxes/useMailboxStore";

/** True for the screens that share the window with the detail pane. */
export const HasDetailPaneContext = createContext(false);

/** Returns what a tap on a row does. */
export function useOpenMessage(): (messageId: string) => void {
  const hasDetailPane = use(HasDetailPaneContext);
  const mailboxStore = useMailboxStore();
  return useCallback(
    (id) => {
      if (hasDetailPane) mailboxStore.setState({ paneMessageId: id });
      else {
        router.push(
          { pathname: "/message/[id]", params: { id } },
          { dangerouslySingular: true },
        );
      }
    },
    [hasDetailPane, mailboxStore],
  );
}
