import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { spacing } from "../theme";
import { Text } from "./Text";

interface SectionHeaderProps {
  title: string;
  detail?: string;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({
  title,
  detail,
  style,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={[styles.header, style]}>
      <Text
        role="heading"
        variant="small"
        weight="semibold"
        color="textSecondary"
        style={styles.text}
      >
        {title}
      </Text>
      {!!detail && (
        <Text variant="small" color="textSecondary" style={styles.text}>
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.md,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  text: { flexShrink: 1 },
});
