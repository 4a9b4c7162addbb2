import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { type ColorName, createStyles, layout, spacing } from "../theme";
import { Column } from "./Column";
import { Icon, type IconName } from "./Icon";
import { useToastClearance } from "./overlay/useToastClearance";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

interface ActionBarProps {
  /** The main button, which takes the width that `children` leave. */
  primaryAction?: ReactNode;
  children?: ReactNode;
}

/** The bar at the bottom of a screen. It wraps when the text is large. */
export function ActionBar({
  primaryAction,
  children,
}: ActionBarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const handleLayout = useToastClearance();

  return (
    <View
      onLayout={handleLayout}
      style={[
        styles.bar,
        {
          // The bar's surface extends under the side insets that its screen pads.
          marginLeft: -insets.left,
          marginRight: -insets.right,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom: Math.max(insets.bottom, spacing.md),
        },
      ]}
    >
      <Column style={styles.row}>
        {primaryAction && <View style={styles.primary}>{primaryAction}</View>}
        {children && <View style={styles.actions}>{children}</View>}
      </Column>
    </View>
  );
}

interface ActionBarButtonProps extends Omit<
  TouchableProps,
  "children" | "onPress" | "style"
> {
  icon: IconName;
  label: string;
  onPress: () => void;
  iconColor?: ColorName;
}

export function ActionBarButton({
  icon,
  label,
  iconColor,
  ...touchableProps
}: ActionBarButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[styles.button, touchableProps.disabled && styles.disabled]}
    >
      <Icon name={icon} size={24} color={iconColor} />
      <Text variant="tabLabel" color="textSecondary" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.sm,
  },
  primary: { flexGrow: 100, minWidth: 120, maxWidth: "100%" },
  actions: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-around",
  },
  button: {
    minWidth: 60,
    minHeight: layout.buttonHeight,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xxs,
    paddingHorizontal: spacing.sm,
  },
  disabled: { opacity: 0.45 },
}));
