import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";

import { useActiveMailboxId } from "../../mailboxes/useActiveMailbox";
import { goBack } from "../../navigation/goBack";
import { useMoveToPane } from "../main/usePaneNavigation";
import { MessageDetail } from "./MessageDetail";

export function MessageDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const mailboxId = useActiveMailboxId();
  // The route stays focused for one more render after `goBack`.
  const [isClosing, setIsClosing] = useState(false);
  useMoveToPane(isClosing ? null : id);

  function closeMessage(): void {
    setIsClosing(true);
    goBack();
  }

  return (
    <MessageDetail
      key={`${mailboxId} ${id}`}
      messageId={id}
      variant="screen"
      onClose={closeMessage}
    />
  );
}
