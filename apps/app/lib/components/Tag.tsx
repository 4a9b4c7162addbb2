import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radii, spacing, type Tone, tones, useTheme } from "../theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface TagProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Tag({ label, tone, icon }: TagProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, tint } = tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[tint] }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text
        variant="caption"
        weight="medium"
        color={foreground}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    gap: spacing.xs,
    maxWidth: "100%",
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.tag,
  },
  label: { flexShrink: 1 },
});
