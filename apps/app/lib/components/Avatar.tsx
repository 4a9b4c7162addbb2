import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { layout, radii, type Tone, tones, useTheme } from "../theme";
import { getInitials } from "./getInitials";
import { Text } from "./Text";

const SOLID_COLORS = { foreground: "onPrimary", tint: "primary" } as const;

interface AvatarProps {
  name: string;
  /** Without a tone the avatar has the solid primary colour. */
  tone?: Tone;
  size?: number;
}

/** Decorative: the name is always beside it, so the initials do not scale. */
export function Avatar({
  name,
  tone,
  size = layout.tileSize,
}: AvatarProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, tint } = tone ? tones[tone] : SOLID_COLORS;
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: colors[tint] },
      ]}
    >
      <Text
        variant={size < layout.tileSize ? "caption" : "body"}
        weight="semibold"
        color={foreground}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
});
