import { useEffect, useRef } from "react";

import type { MessageHeader } from "../../api/generated/schema";
import { useMessageActions } from "../../messages/useMessageActions";
import { useIsOnScreen } from "./useIsOnScreen";

/** Marks the message as opened the first time that the user can see the caller. */
export function useMarkOpened(header: MessageHeader): void {
  const { markOpened } = useMessageActions();
  const isOnScreen = useIsOnScreen();
  // A refusal rolls `openedAt` back, so it cannot tell whether the mark was sent.
  const hasMarked = useRef(false);

  useEffect(() => {
    if (!isOnScreen || hasMarked.current) return;
    hasMarked.current = true;
    markOpened(header);
  }, [header, isOnScreen, markOpened]);
}
