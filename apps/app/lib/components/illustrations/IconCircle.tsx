import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radii, type Tone, tones, useTheme } from "../../theme";
import { Icon, type IconName } from "../Icon";

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({
  icon,
  tone = "primary",
  size = 128,
}: IconCircleProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, tint } = tones[tone];
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: colors[tint] },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.46)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
});
