import type { ReactElement } from "react";
import Svg, { Circle, Path, Rect } from "react-native-svg";

import { useTheme } from "../../theme";

/** The sealed envelope. `size` is the diameter of its circle. */
export function BrandMark({ size = 192 }: { size?: number }): ReactElement {
  const { colors } = useTheme();
  const line = {
    fill: "none",
    stroke: colors.onPrimary,
    strokeLinecap: "round",
    strokeLinejoin: "round",
  } as const;

  return (
    <Svg aria-hidden width={size} height={size} viewBox="16 1 168 168">
      <Circle cx={100} cy={85} r={84} fill={colors.primaryTint} />
      <Rect
        x={34}
        y={42}
        width={132}
        height={90}
        rx={12}
        fill={colors.primary}
      />
      <Path
        {...line}
        d="M40 50l60 46 60-46"
        strokeWidth={4}
        strokeOpacity={0.9}
      />
      <Circle
        cx={100}
        cy={96}
        r={15}
        fill={colors.flag}
        stroke={colors.onPrimary}
        strokeWidth={3}
      />
      <Path {...line} d="M94 96l4.5 4.5 8-8.5" strokeWidth={3} />
    </Svg>
  );
}
