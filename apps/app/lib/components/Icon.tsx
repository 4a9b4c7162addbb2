import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";

import { type ColorName, layout, useTheme } from "../theme";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or row around it carries the accessible label. */
export function Icon({
  name,
  size = 22,
  color = "textSecondary",
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Ionicons
      aria-hidden
      allowFontScaling
      maxFontSizeMultiplier={layout.maxIconScale}
      name={name}
      size={size}
      color={colors[color]}
    />
  );
}
