import { useWindowDimensions } from "react-native";

const MIN_REGULAR_HEIGHT = 700;

/** True where a full-size illustration would push the controls off screen. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
