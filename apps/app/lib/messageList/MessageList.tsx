import { FlashList, type FlashListRef } from "@shopify/flash-list";
import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useRef,
} from "react";
import { RefreshControl, StyleSheet, View } from "react-native";

import type { MessageHeader } from "../api/generated/schema";
import { Column, FLOATING_BUTTON_CLEARANCE, ListCell } from "../components";
import { findFolder } from "../folders/findFolder";
import { useFolders } from "../folders/queries";
import { useCanWrite } from "../mailboxes/useActiveMailbox";
import { useMailboxState } from "../mailboxes/useMailboxStore";
import type { MessageListState } from "../messages/useMessageList";
import { useOpenMessage } from "../messages/useOpenMessage";
import { spacing, useTheme } from "../theme";
import { useCurrentTime } from "../time/useCurrentTime";
import { ListFooter, ListPlaceholder } from "./ListStatus";
import { MessageCell } from "./row/MessageCell";
import type { RowAction } from "./row/MessageRow";
import { SelectionBar } from "./SelectionBar";
import { useListActions } from "./useListActions";
import { usePaging } from "./usePaging";
import { useRefresh } from "./useRefresh";
import { useSelection } from "./useSelection";

const NO_MESSAGES: MessageHeader[] = [];
// Anchoring to the first visible row would hide new post above the viewport.
const NO_SCROLL_ANCHOR = { disabled: true };

interface MessageListProps {
  list: MessageListState;
  /** Scrolls with the rows. */
  header?: ReactNode;
  emptyState: ReactNode;
  floatingButton?: ReactNode;
}

/** The list body of the Inbox, every folder and search results. */
export function MessageList({
  list,
  header,
  emptyState,
  floatingButton,
}: MessageListProps): ReactElement {
  const { listId, source, messages = NO_MESSAGES } = list;
  const searchQuery = "query" in source ? source.query : undefined;
  const { colors } = useTheme();
  const now = useCurrentTime();
  const canWrite = useCanWrite();
  const { data: folders } = useFolders();
  const paneMessageId = useMailboxState((state) => state.paneMessageId);
  const openMessage = useOpenMessage();
  const { isRefreshing, startRefresh } = useRefresh(list);
  const handleViewableItemsChanged = usePaging(list);
  const { selectedMessages, toggleMessage, clearSelection } = useSelection(
    listId,
    messages,
  );
  const { runAction, prompts } = useListActions(clearSelection);
  const isSelecting = selectedMessages.length > 0;

  const listRef = useRef<FlashListRef<MessageHeader>>(null);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [listId]);

  const handleRowAction = useCallback(
    (action: RowAction, message: MessageHeader) => {
      if (action === "open") openMessage(message.id);
      else if (action === "select") toggleMessage(message.id);
      else runAction(action, [message]);
    },
    [openMessage, runAction, toggleMessage],
  );

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        data={messages}
        keyExtractor={({ id }) => id}
        CellRendererComponent={ListCell}
        renderItem={({ item, index }) => (
          <MessageCell
            header={item}
            previousDate={messages[index - 1]?.receivedAt}
            nextDate={messages[index + 1]?.receivedAt}
            now={now}
            canWrite={canWrite}
            isActive={item.id === paneMessageId}
            isSelected={
              isSelecting ? selectedMessages.includes(item) : undefined
            }
            searchQuery={searchQuery}
            folder={
              searchQuery ? findFolder(folders, item.folderId) : undefined
            }
            onAction={handleRowAction}
          />
        )}
        ListHeaderComponent={<Column style={styles.header}>{header}</Column>}
        ListEmptyComponent={
          <ListPlaceholder
            list={list}
            emptyState={emptyState}
            onRetry={startRefresh}
          />
        }
        ListFooterComponent={<ListFooter list={list} />}
        onViewableItemsChanged={handleViewableItemsChanged}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={startRefresh}
            tintColor={colors.textSecondary}
            colors={[colors.primary]}
            progressBackgroundColor={colors.surface}
          />
        }
        maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={
          floatingButton ? styles.contentAboveButton : styles.content
        }
      />
      {isSelecting ? (
        <SelectionBar
          messages={selectedMessages}
          onAction={runAction}
          onCancel={clearSelection}
        />
      ) : (
        floatingButton
      )}
      {prompts}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  header: {
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.sm,
  },
  content: { flexGrow: 1, paddingBottom: spacing.xl },
  contentAboveButton: { flexGrow: 1, paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
