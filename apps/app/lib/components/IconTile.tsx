import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { layout, radii, type Tone, tones, useTheme } from "../theme";
import { Icon, type IconName } from "./Icon";

export interface IconTileProps {
  icon: IconName;
  tone?: Tone;
}

export function IconTile({
  icon,
  tone = "muted",
}: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, tint } = tones[tone];
  return (
    <View style={[styles.tile, { backgroundColor: colors[tint] }]}>
      <Icon name={icon} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: layout.tileSize,
    height: layout.tileSize,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.tile,
  },
});
