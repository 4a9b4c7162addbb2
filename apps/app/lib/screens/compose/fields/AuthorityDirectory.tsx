import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";

import type { Authority } from "../../../api/generated/schema";
import { useAuthorities } from "../../../authorities/queries";
import {
  searchAuthorities,
  summarizeTopics,
} from "../../../authorities/searchAuthorities";
import {
  Icon,
  SearchField,
  SectionHeader,
  SectorTile,
  SheetRow,
  Skeleton,
  SkeletonGroup,
  StatusView,
  Text,
} from "../../../components";
import { ErrorView } from "../../../errors";
import {
  useAnnouncement,
  useDebouncedValue,
  useIsNarrow,
} from "../../../hooks";
import { layout, radii, spacing } from "../../../theme";

/** The sheet mounts every row, and the national directory has hundreds. */
const MAX_ROW_COUNT = 40;
const ANNOUNCEMENT_DELAY_MS = 700;

interface AuthorityDirectoryProps {
  selectedId: string;
  onSelect: (authority: Authority) => void;
}

export function AuthorityDirectory({
  selectedId,
  onSelect,
}: AuthorityDirectoryProps): ReactElement {
  const { t } = useTranslation("compose");
  const { data: authorities, error, refetch } = useAuthorities();
  const isNarrow = useIsNarrow();
  const [query, setQuery] = useState("");
  const { recent, others } = searchAuthorities(authorities ?? [], query);
  const count = recent.length + others.length;
  useAnnouncement(
    useDebouncedValue(
      query ? t("directory.resultCount", { count }) : undefined,
      ANNOUNCEMENT_DELAY_MS,
    ),
  );

  function handleSelect(authority: Authority): void {
    Keyboard.dismiss();
    onSelect(authority);
  }

  function renderSection(
    title: string,
    items: Authority[],
  ): ReactElement | null {
    if (items.length === 0) return null;
    return (
      <View>
        <SectionHeader title={title} style={styles.sectionHeader} />
        {items.map((authority) => (
          <SheetRow
            key={authority.id}
            leading={!isNarrow && <SectorTile sector={authority.sector} />}
            title={authority.name}
            subtitle={
              authority.acceptsMessages
                ? summarizeTopics(authority, query)
                : t("directory.acceptsNoMessages")
            }
            selected={authority.id === selectedId}
            trailing={
              !authority.acceptsMessages && (
                <Icon name="ban-outline" size={18} />
              )
            }
            onPress={
              authority.acceptsMessages
                ? () => handleSelect(authority)
                : undefined
            }
          />
        ))}
      </View>
    );
  }

  if (!authorities && error) {
    return <ErrorView error={error} onRetry={() => void refetch()} />;
  }
  if (!authorities) {
    return (
      <SkeletonGroup style={styles.skeletons}>
        {[0, 1, 2, 3].map((index) => (
          <Skeleton
            key={index}
            height={layout.buttonHeight}
            radius={radii.card}
          />
        ))}
      </SkeletonGroup>
    );
  }

  return (
    <>
      <SearchField
        label={t("directory.search")}
        placeholder={t(isNarrow ? "directory.shortSearch" : "directory.search")}
        value={query}
        onChangeText={setQuery}
      />
      {renderSection(t("directory.recent"), recent)}
      {renderSection(t("directory.all"), others.slice(0, MAX_ROW_COUNT))}
      {others.length > MAX_ROW_COUNT && (
        <Text variant="small" color="textSecondary" align="center">
          {t("directory.more")}
        </Text>
      )}
      {count === 0 && (
        <StatusView
          icon="search-outline"
          tone="primary"
          title={t("directory.noMatchTitle")}
          message={t("directory.noMatchMessage")}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sectionHeader: {
    paddingHorizontal: layout.rowPadding,
    paddingTop: spacing.sm,
  },
  skeletons: { gap: spacing.md },
});
