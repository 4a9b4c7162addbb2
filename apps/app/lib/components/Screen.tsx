import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { type Edge, useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "../theme";

interface ScreenProps {
  /** The edges that get safe area padding. A bottom bar pads its own edge. */
  edges?: readonly Edge[];
  children: ReactNode;
}

/** The gradient canvas. Its content spans the full width and does not scroll. */
export function Screen({
  edges = ["top", "left", "right"],
  children,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  function getInset(edge: Edge): number {
    return edges.includes(edge) ? insets[edge] : 0;
  }

  return (
    <LinearGradient
      colors={[colors.canvasTop, colors.canvasBottom]}
      style={[
        styles.canvas,
        {
          paddingTop: getInset("top"),
          paddingRight: getInset("right"),
          paddingBottom: getInset("bottom"),
          paddingLeft: getInset("left"),
        },
      ]}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ canvas: { flex: 1 } });
