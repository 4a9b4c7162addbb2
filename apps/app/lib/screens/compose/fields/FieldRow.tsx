import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, Text, Touchable } from "../../../components";
import { useIsNarrow } from "../../../hooks";
import { layout, spacing } from "../../../theme";
import { FieldFooter } from "./FieldFooter";

interface FieldRowProps {
  label: string;
  value: string | null;
  placeholder?: string;
  error?: string;
  /** Opens a picker. Without it the row shows a padlock. */
  onPress?: () => void;
}

/** A row of the form whose value is chosen or fixed, not typed. */
export function FieldRow({
  label,
  value,
  placeholder,
  error,
  onPress,
}: FieldRowProps): ReactElement {
  const isNarrow = useIsNarrow();
  const text = value || placeholder;
  const rowProps = { "aria-label": `${label}, ${text}`, style: styles.row };
  const content = (
    <>
      <View style={styles.texts}>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Text weight="medium" color={value ? "text" : "textSecondary"}>
          {text}
        </Text>
      </View>
      <View style={isNarrow && styles.iconBesideLabel}>
        <Icon
          name={onPress ? "chevron-down" : "lock-closed-outline"}
          size={18}
        />
      </View>
    </>
  );

  return (
    <View>
      {onPress ? (
        <Touchable
          {...rowProps}
          feedback="highlight"
          accessibilityHint={error}
          onPress={onPress}
        >
          {content}
        </Touchable>
      ) : (
        <View {...rowProps} accessible>
          {content}
        </View>
      )}
      <FieldFooter error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: layout.rowPadding,
    paddingVertical: spacing.sm,
  },
  iconBesideLabel: {
    position: "absolute",
    top: spacing.sm,
    right: layout.rowPadding,
  },
  texts: { flex: 1, gap: spacing.xxs },
});
