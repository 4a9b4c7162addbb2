import { useSyncExternalStore } from "react";
import { Dimensions } from "react-native";

import {
  fitsFewRows,
  getLayoutSize,
  hasShortLines,
  isNarrow,
  isPhoneLandscape,
  isShortWindow,
  type LayoutSize,
  type WindowMetrics,
} from "./windowClasses";

function subscribeToWindow(listener: () => void): () => void {
  const subscription = Dimensions.addEventListener("change", listener);
  return () => subscription.remove();
}

/** A resize re-renders the caller only if the result of `classify` changes. */
function useWindowClass<Result>(
  classify: (metrics: WindowMetrics) => Result,
): Result {
  return useSyncExternalStore(subscribeToWindow, () =>
    classify(Dimensions.get("window")),
  );
}

export function useLayoutSize(): LayoutSize {
  return useWindowClass(getLayoutSize);
}

/** True if a small window or large text leaves a list room only for text. */
export function useIsNarrow(): boolean {
  return useWindowClass(isNarrow);
}

/** True where controls must sit beside a text to stay on screen. */
export function useIsPhoneLandscape(): boolean {
  return useWindowClass(isPhoneLandscape);
}

/** True where a long word may not fit a row beside its tile and its date. */
export function useHasShortLines(): boolean {
  return useWindowClass(hasShortLines);
}

/** True where a full-size illustration would push the controls off screen. */
export function useIsShortWindow(): boolean {
  return useWindowClass(isShortWindow);
}

/** True where three rows fill the screen below a list's header. */
export function useFitsFewRows(): boolean {
  return useWindowClass(fitsFewRows);
}
