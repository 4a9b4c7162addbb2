import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StatusView, Text } from "../../components";
import { useAnnouncement } from "../../hooks";
import { MessageList } from "../../messageList/MessageList";
import { OfflineBanner, useIsOffline } from "../../query";
import { useSearchResults } from "../../search/useSearchResults";

export function SearchResults({ query }: { query: string }): ReactElement {
  const { t } = useTranslation("search");
  const list = useSearchResults(query);
  const isOffline = useIsOffline();
  const count = list.messages?.length ?? 0;
  const countText = list.hasNextPage
    ? t("moreResults", { count })
    : t("resultCount", { count });
  useAnnouncement(list.messages && !list.isPlaceholder ? countText : undefined);

  return (
    <MessageList
      list={list}
      header={
        <>
          <OfflineBanner message={t("offline")} />
          {count > 0 && (
            <Text variant="small" color="textSecondary" align="right">
              {countText}
            </Text>
          )}
        </>
      }
      emptyState={
        <StatusView
          icon="search-outline"
          title={t("empty.title")}
          message={t(isOffline ? "empty.offlineMessage" : "empty.message", {
            query,
          })}
        />
      }
    />
  );
}
