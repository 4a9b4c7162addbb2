import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName, Text } from "../../components";
import { spacing } from "../../theme";

/** A quiet remark. */
export function Note({
  icon,
  text,
}: {
  icon: IconName;
  text: string;
}): ReactElement {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={18} />
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: "row",
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  text: { flex: 1 },
});
