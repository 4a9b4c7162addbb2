import { useMemo } from "react";

import type { MessageHeader } from "../api/generated/schema";
import { useServices } from "../platform/ServicesProvider";
import { useCurrentUser } from "../session";
import { useMessageSync } from "./useMessageSync";
import { type MoveActions, useMoveActions } from "./useMoveActions";

interface MessageActions extends MoveActions {
  /** Call it once per view, when the body is on screen. */
  markOpened(header: MessageHeader): void;
  setFlagged(headers: MessageHeader[], flagged: boolean): void;
}

/** Each action is optimistic, shows its own toasts and outlives its caller. */
export function useMessageActions(): MessageActions {
  const { clock } = useServices();
  const ownMailboxId = useCurrentUser().mailboxId;
  const { queue } = useMessageSync();
  const moveActions = useMoveActions();

  return useMemo(
    () => ({
      ...moveActions,
      markOpened(header) {
        const { mailboxId, direction, openedAt } = header;
        if (direction === "out") return;
        // The server records a delegate's view even after the owner's.
        if (openedAt && mailboxId === ownMailboxId) return;
        const changedAt = new Date(clock.getWallTime()).toISOString();
        queue.enqueueChange({
          kind: "open",
          mailboxId,
          headers: [header],
          changedAt,
        });
      },
      setFlagged(headers, flagged) {
        if (!headers[0]) return;
        const { mailboxId } = headers[0];
        queue.enqueueChange({ kind: "flag", mailboxId, headers, flagged });
      },
    }),
    [clock, moveActions, ownMailboxId, queue],
  );
}
