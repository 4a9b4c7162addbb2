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

export function HeaderBar({
  onBack,
  onClose,
  title,
  subtitle,
  trailing,
}: HeaderBarProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  return (
    <Column style={styles.bar}>
      <View style={styles.side}>
        {onBack && (
          <IconButton icon="chevron-back" label={t("back")} onPress={onBack} />
        )}
        {onClose && (
          <IconButton icon="close" label={t("close")} onPress={onClose} />
        )}
      </View>
      <View style={styles.titles}>
        {!!title && (
          <Text
            role="heading"
            variant={isNarrow ? "caption" : "body"}
            weight="semibold"
            align="center"
            numberOfLines={2}
          >
            {title}
          </Text>
        )}
        {!!subtitle && (
          <Text variant="caption" color="textSecondary" align="center">
            {subtitle}
          </Text>
        )}
      </View>
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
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
  titles: { flex: 1 },
  trailing: { justifyContent: "flex-end" },
});
