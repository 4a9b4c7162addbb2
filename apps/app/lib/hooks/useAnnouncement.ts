import { use, useEffect } from "react";
import { AccessibilityInfo } from "react-native";

import { IsBehindLockContext } from "./behindLockContext";

/**
 * Has the screen reader speak `message` when it appears or changes. Behind the
 * lock it waits for the unlock, because `message` can quote post.
 */
export function useAnnouncement(message: string | null | undefined): void {
  const isBehindLock = use(IsBehindLockContext);

  useEffect(() => {
    if (!message || isBehindLock) return;
    AccessibilityInfo.announceForAccessibility(message);
  }, [message, isBehindLock]);
}
