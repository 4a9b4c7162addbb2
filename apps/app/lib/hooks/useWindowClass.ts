import { useSyncExternalStore } from "react";
import { Dimensions } from "react-native";

import {
  getLayoutSize,
  isNarrow,
  isPhoneLandscape,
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
