import { use, useEffect } from "react";

import { useServices } from "../platform/ServicesProvider";
import { IsBehindLockContext } from "./behindLockContext";

/**
 * Has the screen reader speak `message` when it appears or changes. Behind the
 * lock it waits for the unlock, because `message` can quote post.
 */
export function useAnnouncement(message: string | null | undefined): void {
  const { screenReader } = useServices();
  const isBehindLock = use(IsBehindLockContext);

  useEffect(() => {
    if (!message || isBehindLock) return;
    screenReader.announceMessage(message);
  }, [message, isBehindLock, screenReader]);
}
