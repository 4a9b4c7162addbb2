import { useFocusEffect } from "expo-router";
import { useCallback, useEffect, useState } from "react";

import { LIMITS } from "../api/generated/limits";
import type { MessageHeader } from "../api/generated/schema";
import { useBackHandler } from "../hooks";
import { useMailboxStore } from "../mailboxes/useMailboxStore";
import { useServices } from "../platform/ServicesProvider";

interface Selection {
  /** Empty outside selection mode. Only rows that are still in the list. */
  selectedMessages: MessageHeader[];
  toggleMessage(messageId: string): void;
  clearSelection(): void;
}

/** The selection ends when `listId` changes or the screen loses focus. */
export function useSelection(
  listId: string,
  messages: readonly MessageHeader[],
): Selection {
  const { haptics } = useServices();
  const mailboxStore = useMailboxStore();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(
    new Set(),
  );
  const [selectedListId, setSelectedListId] = useState(listId);
  if (selectedListId !== listId) {
    setSelectedListId(listId);
    setSelectedIds(new Set());
  }

  const selectedMessages = messages.filter(({ id }) => selectedIds.has(id));
  const isSelecting = selectedMessages.length > 0;

  const clearSelection = useCallback(() => setSelectedIds(new Set()), []);
  const toggleMessage = useCallback(
    (messageId: string) => {
      haptics.playEffect("selection");
      setSelectedIds((previousIds) => {
        const nextIds = new Set(previousIds);
        const wasSelected = nextIds.delete(messageId);
        const hasRoom = nextIds.size < LIMITS.batchMaxSize;
        return !wasSelected && hasRoom ? nextIds.add(messageId) : nextIds;
      });
    },
    [haptics],
  );

  useBackHandler(isSelecting, clearSelection);
  useFocusEffect(useCallback(() => clearSelection, [clearSelection]));
  useEffect(() => {
    if (!isSelecting) return;
    mailboxStore.setState({ isSelecting: true });
    return () => mailboxStore.setState({ isSelecting: false });
  }, [isSelecting, mailboxStore]);

  return { selectedMessages, toggleMessage, clearSelection };
}
