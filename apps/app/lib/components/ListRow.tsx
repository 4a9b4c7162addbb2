import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { useIsNarrow } from "../hooks";
import { type ColorName, createStyles, layout, spacing } from "../theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

interface ListRowProps extends Omit<TouchableProps, "children" | "onPress"> {
  title: string;
  subtitle?: string;
  value?: string;
  valueColor?: ColorName;
  /** Marks a row that is an action, such as "New folder" or "Sign out". */
  tone?: "primary" | "danger";
  /** A narrow row omits it, and `leading`. */
  icon?: IconName;
  /** A decorative tile or avatar, instead of `icon`. */
  leading?: ReactNode;
  /** Content that is part of the row, such as a badge. */
  trailing?: ReactNode;
  /** A control of its own. Screen readers cannot reach a nested control. */
  action?: ReactNode;
  chevron?: boolean;
  selected?: boolean;
  onPress?: () => void;
  /** Content below the title, such as a progress bar. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  value,
  valueColor = "textSecondary",
  tone,
  icon,
  leading,
  trailing,
  action,
  chevron,
  selected,
  onPress,
  children,
  style,
  ...touchableProps
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const label = [title, subtitle, value].filter(Boolean).join(", ");
  const contentStyle = [
    styles.content,
    !!action && styles.contentBeforeAction,
    touchableProps.disabled && styles.disabled,
  ];

  const content = (
    <>
      {icon && !isNarrow && (
        <Icon name={icon} size={layout.rowIconSize} color={tone ?? "primary"} />
      )}
      {!isNarrow && leading}
      <View style={styles.texts}>
        <View style={styles.titles}>
          <Text weight={tone ? "semibold" : "medium"} color={tone}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="small" color="textSecondary">
              {subtitle}
            </Text>
          )}
          {children}
        </View>
        {!!value && (
          <Text
            variant="small"
            weight={valueColor === "textSecondary" ? "regular" : "semibold"}
            color={valueColor}
            style={styles.value}
          >
            {value}
          </Text>
        )}
      </View>
      {trailing}
      {chevron && <Icon name="chevron-forward" size={18} />}
    </>
  );

  return (
    <View style={[styles.row, selected && styles.selected, style]}>
      {onPress ? (
        <Touchable
          feedback="highlight"
          aria-label={label}
          aria-selected={selected}
          {...touchableProps}
          onPress={onPress}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View
          accessible
          aria-label={touchableProps["aria-label"]}
          style={contentStyle}
        >
          {content}
        </View>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: "row", alignItems: "center", overflow: "hidden" },
  selected: { backgroundColor: colors.primaryTint },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: layout.rowPadding,
    paddingVertical: spacing.md,
  },
  contentBeforeAction: { paddingRight: 0 },
  disabled: { opacity: 0.45 },
  texts: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.md,
  },
  titles: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1 },
  action: { flexDirection: "row", paddingRight: spacing.xxs },
}));
