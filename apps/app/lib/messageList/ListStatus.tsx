import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Column } from "../components";
import { ErrorBanner, ErrorView } from "../errors";
import type { MessageListState } from "../messages/useMessageList";
import { RowSkeletons } from "./row/RowSkeletons";

interface ListPlaceholderProps {
  list: MessageListState;
  emptyState: ReactNode;
  onRetry: () => void;
}

/** What a list without rows shows: loading, error or empty. */
export function ListPlaceholder({
  list: { messages, error, hasNextPage },
  emptyState,
  onRetry,
}: ListPlaceholderProps): ReactElement | null {
  if (hasNextPage) return null;
  return (
    <Column style={styles.placeholder}>
      {messages && emptyState}
      {!messages && !!error && <ErrorView error={error} onRetry={onRetry} />}
      {!messages && !error && <RowSkeletons rowCount={6} />}
    </Column>
  );
}

export function ListFooter({
  list,
}: {
  list: MessageListState;
}): ReactElement | null {
  if (!list.hasNextPage) return null;
  return (
    <Column>
      {list.pageError ? (
        <ErrorBanner error={list.pageError} onRetry={list.loadNextPage} />
      ) : (
        <RowSkeletons rowCount={2} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ placeholder: { flexGrow: 1 } });
