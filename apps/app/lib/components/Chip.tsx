import type { ReactElement } from "react";
import { View } from "react-native";

import { createStyles, radii, spacing } from "../theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

interface ChipProps extends Omit<
  TouchableProps,
  "children" | "onPress" | "style"
> {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Shown after the label when it is greater than 0. */
  count?: number;
  selected?: boolean;
}

export function Chip({
  label,
  icon,
  count = 0,
  selected,
  ...touchableProps
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = selected ? "onPrimary" : "textSecondary";
  return (
    <Touchable
      aria-label={count > 0 ? `${label}, ${count}` : label}
      aria-selected={selected}
      {...touchableProps}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text
          variant="small"
          weight="medium"
          color={color}
          style={styles.label}
        >
          {label}
        </Text>
        {count > 0 && (
          <Text
            variant="small"
            weight="semibold"
            color={selected ? "onPrimary" : "primary"}
          >
            {count}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { maxWidth: "100%", paddingVertical: spacing.xs },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
