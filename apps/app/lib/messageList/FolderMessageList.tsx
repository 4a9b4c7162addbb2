import { router } from "expo-router";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { LIMITS } from "../api/generated/limits";
import { Banner, FloatingActionButton, IconButton } from "../components";
import { useUnsentCount } from "../drafts/useUnsentCount";
import { ErrorBanner } from "../errors";
import { findFolder, getFolderKind } from "../folders/findFolder";
import { useFolders } from "../folders/queries";
import { useIsNarrow, useIsPhoneLandscape, useLayoutSize } from "../hooks";
import { ReadOnlyBanner } from "../mailboxes/ReadOnlyBanner";
import { useActiveMailboxId, useCanWrite } from "../mailboxes/useActiveMailbox";
import type { MessageFilter } from "../messages/listSource";
import { useMessageList } from "../messages/useMessageList";
import { OfflineBanner, useIsOffline } from "../query";
import { DraftsSection } from "../screens/drafts/DraftsSection";
import { FilterChips } from "./FilterChips";
import { FolderEmptyState } from "./FolderEmptyState";
import { ListTitle } from "./ListTitle";
import { MessageList } from "./MessageList";
import { useRefresh } from "./useRefresh";

interface FolderMessageListProps {
  /** The kind of a system folder, or the id of a custom folder. */
  folder: string;
  title: string;
  /** Content above the title. */
  header?: ReactNode;
  /** Content between the banners and the filters. */
  notices?: ReactNode;
  /** Content above the rows, while no filter is selected. */
  pinnedContent?: ReactNode;
}

/** A filter that carried over to another `scope` would hide post there. */
function useFilter(
  scope: string,
): [MessageFilter, (filter: MessageFilter) => void] {
  const [state, setState] = useState<{
    scope: string;
    filter: MessageFilter;
  }>();
  if (state && state.scope !== scope) setState(undefined);
  return [state?.filter ?? "all", (filter) => setState({ scope, filter })];
}

export function FolderMessageList({
  folder,
  title,
  header,
  notices,
  pinnedContent,
}: FolderMessageListProps): ReactElement {
  const { t } = useTranslation(["messageList", "navigation"]);
  const mailboxId = useActiveMailboxId();
  const [filter, setFilter] = useFilter(`${mailboxId}/${folder}`);
  const list = useMessageList({ folder, filter });
  const { startRefresh } = useRefresh(list);
  const { data: folders } = useFolders();
  const unsentCount = useUnsentCount();
  const isOffline = useIsOffline();
  const canWrite = useCanWrite();
  const hasSidebar = useLayoutSize() === "threePane";
  const isNarrow = useIsNarrow();
  const isPhoneLandscape = useIsPhoneLandscape();
  // Otherwise the button would cover much of what little the list can show.
  const canFloatButton = !isNarrow && !isPhoneLandscape;

  const kind = getFolderKind(folder);
  const showsUnsent = kind === "sent" && filter === "all" && unsentCount > 0;
  const isOutdated = !!list.messages && !!list.error && !isOffline;
  const offersWrite = canWrite && !hasSidebar && kind !== "trash";
  const writeAction = {
    icon: "create-outline",
    label: t("navigation:write"),
    onPress: () => router.navigate("/compose"),
  } as const;

  return (
    <MessageList
      list={list}
      header={
        <>
          {/* Without a header, its gap still aligns the title with the pane's. */}
          {header || <View />}
          <ListTitle
            title={title}
            list={list}
            action={
              offersWrite &&
              !canFloatButton && (
                <IconButton variant="primary" {...writeAction} />
              )
            }
          />
          <ReadOnlyBanner />
          {list.messages && <OfflineBanner savedAt={list.updatedAt} />}
          {isOutdated && (
            <ErrorBanner error={list.error} onRetry={startRefresh} />
          )}
          {kind === "trash" && (
            <Banner
              tone="primary"
              icon="information-circle-outline"
              message={t("trashNote", { days: LIMITS.trashRetentionDays })}
            />
          )}
          {notices}
          <FilterChips
            filters={
              kind === "sent"
                ? ["all", "flagged"]
                : ["all", "unread", "flagged"]
            }
            selectedFilter={filter}
            unreadCount={findFolder(folders, folder)?.unreadCount}
            onSelect={setFilter}
          />
          {filter === "all" && pinnedContent}
          {showsUnsent && <DraftsSection />}
        </>
      }
      emptyState={
        !showsUnsent && <FolderEmptyState kind={kind} filter={filter} />
      }
      floatingButton={
        offersWrite &&
        canFloatButton && <FloatingActionButton {...writeAction} />
      }
    />
  );
}
