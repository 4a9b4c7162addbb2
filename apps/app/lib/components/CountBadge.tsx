import type { ReactElement } from "react";
import { View } from "react-native";

import { useIsNarrow } from "../hooks";
import { createStyles, radii, spacing } from "../theme";
import { Text } from "./Text";

const MAX_COUNT = 999;

export function CountBadge({ count }: { count: number }): ReactElement | null {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  if (count === 0) return null;
  return (
    <View style={[styles.badge, isNarrow && styles.largeTextBadge]}>
      <Text
        variant="caption"
        weight="semibold"
        color="onPrimary"
        align="center"
      >
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    minWidth: 24,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  largeTextBadge: { paddingHorizontal: spacing.md },
}));
