import { useEffect, useId } from "react";
import type { LayoutChangeEvent } from "react-native";
import { create } from "zustand";

const useBarHeights = create<Record<string, number>>(() => ({}));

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

/** The height of the tallest mounted bottom bar, or 0. */
export function useBottomBarHeight(): number {
  return useBarHeights((heights) => Math.max(0, ...Object.values(heights)));
}
