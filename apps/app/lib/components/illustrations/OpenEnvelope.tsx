import type { ReactElement } from "react";
import Svg, { Circle, Path, Rect } from "react-native-svg";

import { useTheme } from "../../theme";

export function OpenEnvelope({ size = 142 }: { size?: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 142 142">
      <Circle cx={71} cy={71} r={71} fill={colors.primaryTint} />
      <Path
        d="M18 60L71 23l53 37v20H18z"
        fill={colors.primary}
        fillOpacity={0.55}
      />
      <Rect x={30} y={38} width={82} height={64} rx={5} fill={colors.paper} />
      <Path
        d="M42 52h38M42 62h58"
        stroke={colors.paperLine}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Path
        d="M18 60l53 34 53-34v48a8 8 0 0 1-8 8H26a8 8 0 0 1-8-8z"
        fill={colors.primary}
      />
    </Svg>
  );
}
