import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { useActiveMailboxId } from "../../mailboxes/useActiveMailbox";
import { goBack } from "../../navigation/goBack";
import { MessageDetail } from "./MessageDetail";

export function MessageDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const mailboxId = useActiveMailboxId();
  return (
    <MessageDetail
      key={`${mailboxId} ${id}`}
      messageId={id}
      variant="screen"
      onClose={goBack}
    />
  );
}
