import type { ReactElement } from "react";

import { type ColorName, createStyles, radii } from "../theme";
import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

interface IconButtonProps extends Omit<TouchableProps, "children" | "onPress"> {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** "surface" is a raised circle on the canvas; "plain" sits inside a card. */
  variant?: "surface" | "plain";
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
  const isRaised = variant === "surface";
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[
        styles.button,
        isRaised && styles.raised,
        touchableProps.disabled && styles.disabled,
        style,
      ]}
    >
      <Icon
        name={icon}
        size={isRaised ? 22 : 20}
        color={color ?? (isRaised ? "text" : "textSecondary")}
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
  raised: { backgroundColor: colors.surface, boxShadow: shadows.card },
  disabled: { opacity: 0.45 },
}));
