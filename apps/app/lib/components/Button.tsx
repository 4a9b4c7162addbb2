import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import { useIsNarrow } from "../hooks";
import {
  type ColorName,
  createStyles,
  layout,
  radii,
  spacing,
  useTheme,
} from "../theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

const VARIANTS = {
  primary: { foreground: "onPrimary", background: "primary" },
  tonal: { foreground: "primary", background: "primaryTint" },
  text: { foreground: "primary", background: null },
  danger: { foreground: "onPrimary", background: "danger" },
  dangerTonal: { foreground: "danger", background: "dangerTint" },
} satisfies Record<
  string,
  { foreground: ColorName; background: ColorName | null }
>;

type ButtonVariant = keyof typeof VARIANTS;

interface ButtonProps extends Omit<TouchableProps, "children" | "onPress"> {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** "regular" is 52 points high; "compact" and "pill" are 44. */
  size?: "regular" | "compact" | "pill";
  /** A narrow window omits it. */
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
}

export function Button({
  label,
  variant = "primary",
  size = "regular",
  icon,
  loading = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isNarrow = useIsNarrow();
  const { foreground, background } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      {...touchableProps}
      disabled={disabled || loading}
      style={[
        styles.button,
        styles[size],
        background && { backgroundColor: colors[background] },
        disabled && styles.disabled,
        style,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !loading && !isNarrow && (
        <Icon name={icon} size={20} color={foreground} />
      )}
      <Text
        variant={size === "compact" ? "subject" : "body"}
        weight="semibold"
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(() => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  regular: { minHeight: layout.buttonHeight, borderRadius: radii.card },
  compact: { paddingHorizontal: spacing.md, borderRadius: radii.tile },
  pill: { borderRadius: radii.pill },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
}));
