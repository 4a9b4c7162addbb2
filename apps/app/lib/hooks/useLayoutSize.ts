import { useWindowDimensions } from "react-native";

import { layout } from "../theme";

type LayoutSize = "phone" | "twoPane" | "threePane";

export function useLayoutSize(): LayoutSize {
  const { width } = useWindowDimensions();
  if (width >= layout.threePaneMinWidth) return "threePane";
  return width >= layout.twoPaneMinWidth ? "twoPane" : "phone";
}
