import { useWindowDimensions } from "react-native";

import { layout } from "../theme";

/** In points at 100% text size. */
const MIN_REGULAR_WIDTH = 330;

/** True if a small window or large text leaves a list room only for text. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  const listWidth =
    width < layout.twoPaneMinWidth ? width : layout.listPaneWidth;
  return listWidth / fontScale < MIN_REGULAR_WIDTH;
}
