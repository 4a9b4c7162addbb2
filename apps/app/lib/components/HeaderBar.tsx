import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useIsNarrow } from "../hooks";
import { layout, spacing } from "../theme";
import { Column } from "./Column";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

interface HeaderBarProps {
  onBack?: () => void;
  onClose?: () => void;
  title?: string;
  subtitle?: string;
  trailing?: ReactNode;
}

/** In a narrow window the titles have no room between the buttons, and go below. */
export function HeaderBar({
  onBack,
  onClose,
  title,
  subtitle,
  trailing,
}: HeaderBarProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const align = isNarrow ? undefined : "center";

  const titles = !!title && (
    <>
      <Text
        role="heading"
        variant={isNarrow ? "small" : "body"}
        weight="semibold"
        align={align}
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </Text>
      {!!subtitle && (
        <Text variant="caption" color="textSecondary" align={align}>
          {subtitle}
        </Text>
      )}
    </>
  );

  return (
    <Column>
      <View style={styles.bar}>
        <View style={styles.side}>
          {onBack && (
            <IconButton
              icon="chevron-back"
              label={t("back")}
              onPress={onBack}
            />
          )}
          {onClose && (
            <IconButton icon="close" label={t("close")} onPress={onClose} />
          )}
        </View>
        <View style={styles.center}>{!isNarrow && titles}</View>
        <View style={[styles.side, styles.trailing]}>{trailing}</View>
      </View>
      {isNarrow && titles && <View style={styles.titleRow}>{titles}</View>}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  side: { flexDirection: "row", gap: spacing.sm, minWidth: layout.touchTarget },
  center: { flex: 1 },
  trailing: { justifyContent: "flex-end" },
  title: { flexShrink: 1 },
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: spacing.md,
    paddingBottom: spacing.xs,
  },
});
