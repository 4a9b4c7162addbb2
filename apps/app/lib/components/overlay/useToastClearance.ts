import { useEffect, useId } from "react";
import type { LayoutChangeEvent } from "react-native";
import { create } from "zustand";

const useBarHeights = create<Record<string, number>>(() => ({}));
const useFloatingHeight = create<number>(() => 0);

/** Returns the `onLayout` handler of a bottom bar that toasts must not cover. */
export function useToastClearance(): (event: LayoutChangeEvent) => void {
  const barId = useId();

  useEffect(
    () => () => {
      const heights = { ...useBarHeights.getState() };
      delete heights[barId];
      useBarHeights.setState(heights, true);
    },
    [barId],
  );

  return (event) =>
    useBarHeights.setState({ [barId]: event.nativeEvent.layout.height });
}

/** Keeps toasts a further `height` above the bar, for a floating button. */
export function useFloatingClearance(height: number): void {
  useEffect(() => {
    useFloatingHeight.setState((total) => total + height, true);
    return () => useFloatingHeight.setState((total) => total - height, true);
  }, [height]);
}

/** The height of the tallest mounted bottom bar and what floats above it. */
export function useBottomBarHeight(): number {
  const barHeight = useBarHeights((heights) =>
    Math.max(0, ...Object.values(heights)),
  );
  return barHeight + useFloatingHeight();
}
