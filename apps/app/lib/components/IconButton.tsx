import type { ReactElement } from "react";

import { type ColorName, createStyles, radii } from "../theme";
import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

const ICON_COLORS = {
  surface: "text",
  primary: "onPrimary",
  plain: "textSecondary",
} satisfies Record<string, ColorName>;

interface IconButtonProps extends Omit<TouchableProps, "children" | "onPress"> {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** "surface" and "primary" are circles on the canvas; "plain" sits in a card. */
  variant?: keyof typeof ICON_COLORS;
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  variant = "surface",
  color,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[
        styles.button,
        styles[variant],
        touchableProps.disabled && styles.disabled,
        style,
      ]}
    >
      <Icon
        name={icon}
        size={variant === "plain" ? 20 : 22}
        color={color ?? ICON_COLORS[variant]}
      />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  button: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  surface: { backgroundColor: colors.surface, boxShadow: shadows.card },
  primary: { backgroundColor: colors.primary, boxShadow: shadows.card },
  plain: {},
  disabled: { opacity: 0.45 },
}));
