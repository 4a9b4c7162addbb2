import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";

import { createStyles, radii, spacing } from "../theme";

interface CardProps extends ViewProps {
  /** Rows bring their own padding; other content needs the card's. */
  padded?: boolean;
}

export function Card({
  padded = false,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      {...viewProps}
      style={[styles.card, padded && styles.padded, style]}
    />
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  card: {
    overflow: "hidden",
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  padded: { gap: spacing.md, padding: spacing.lg },
}));
