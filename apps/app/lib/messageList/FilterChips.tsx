import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Chip } from "../components";
import type { MessageFilter } from "../messages/listSource";
import { spacing } from "../theme";

interface FilterChipsProps {
  filters: readonly MessageFilter[];
  selectedFilter: MessageFilter;
  unreadCount: number | undefined;
  onSelect: (filter: MessageFilter) => void;
}

export function FilterChips({
  filters,
  selectedFilter,
  unreadCount,
  onSelect,
}: FilterChipsProps): ReactElement {
  const { t } = useTranslation("messageList");
  return (
    <View style={styles.chips}>
      {filters.map((filter) => (
        <Chip
          key={filter}
          label={t(`filter.${filter}`)}
          icon={filter === "flagged" ? "flag-outline" : undefined}
          count={filter === "unread" ? unreadCount : undefined}
          selected={filter === selectedFilter}
          onPress={() => onSelect(filter)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.sm,
    // Each chip's touch target extends this far beyond its shape.
    marginVertical: -spacing.xs,
  },
});
