import { type ReactElement, useCallback, useState } from "react";

import { MoveSheet } from "../folders/MoveSheet";
import { PurgeDialog } from "../messages/PurgeDialog";
import type { MessageHeader } from "../messages/types";
import { useMessageActions } from "../messages/useMessageActions";
import type { MessageAction } from "./messageActions";

interface ListActions {
  runAction(action: MessageAction, messages: MessageHeader[]): void;
  /** The move sheet and the purge confirmation, which the list must render. */
  prompts: ReactElement;
}

/** `onDone` runs after an action, but not after a cancelled prompt. */
export function useListActions(onDone: () => void): ListActions {
  const { setFlagged, trashMessages, restoreMessages } = useMessageActions();
  const [messagesToMove, setMessagesToMove] = useState<MessageHeader[] | null>(
    null,
  );
  const [messagesToPurge, setMessagesToPurge] = useState<
    MessageHeader[] | null
  >(null);

  const runAction = useCallback(
    (action: MessageAction, messages: MessageHeader[]) => {
      if (action === "move") return setMessagesToMove(messages);
      if (action === "purge") return setMessagesToPurge(messages);
      if (action === "trash") trashMessages(messages);
      else if (action === "restore") restoreMessages(messages);
      else setFlagged(messages, action === "flag");
      onDone();
    },
    [onDone, restoreMessages, setFlagged, trashMessages],
  );

  const prompts = (
    <>
      <MoveSheet
        messages={messagesToMove}
        onClose={() => setMessagesToMove(null)}
        onMoved={onDone}
      />
      <PurgeDialog
        messages={messagesToPurge}
        onClose={() => setMessagesToPurge(null)}
        onPurged={onDone}
      />
    </>
  );
  return { runAction, prompts };
}
