import { type ReactElement, useCallback, useState } from "react";

import type { MessageHeader } from "../api/generated/schema";
import { MoveSheet } from "../folders/MoveSheet";
import { useActiveMailboxId } from "../mailboxes/useActiveMailbox";
import { PurgeDialog } from "../messages/PurgeDialog";
import { useMessageActions } from "../messages/useMessageActions";
import type { MessageAction } from "./messageActions";

interface Prompt {
  action: "move" | "purge";
  messages: MessageHeader[];
}

interface ListActions {
  runAction(action: MessageAction, messages: MessageHeader[]): void;
  /** The move sheet and the purge confirmation, which the list must render. */
  prompts: ReactElement;
}

/** `onDone` runs after an action, but not after a cancelled prompt. */
export function useListActions(onDone: () => void): ListActions {
  const { setFlagged, trashMessages, restoreMessages } = useMessageActions();
  const mailboxId = useActiveMailboxId();
  const [prompt, setPrompt] = useState<Prompt | null>(null);
  // A notification or a revoked grant can switch the mailbox behind a prompt.
  if (prompt && prompt.messages[0]?.mailboxId !== mailboxId) setPrompt(null);

  const runAction = useCallback(
    (action: MessageAction, messages: MessageHeader[]) => {
      if (action === "move" || action === "purge") {
        return setPrompt({ action, messages });
      }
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
        messages={prompt?.action === "move" ? prompt.messages : null}
        onClose={() => setPrompt(null)}
        onMoved={onDone}
      />
      <PurgeDialog
        messages={prompt?.action === "purge" ? prompt.messages : null}
        onClose={() => setPrompt(null)}
        onPurged={onDone}
      />
    </>
  );
  return { runAction, prompts };
}
