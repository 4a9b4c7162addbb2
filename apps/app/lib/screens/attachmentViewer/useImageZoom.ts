import { useState } from "react";
import type { ViewStyle } from "react-native";
import { type ComposedGesture, Gesture } from "react-native-gesture-handler";
import {
  type AnimatedStyle,
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { springs } from "../../theme";
import { MAX_SCALE, MIN_SCALE } from "./ZoomBar";

const DOUBLE_TAP_SCALE = 2.5;

interface ImageZoom {
  /** The scale after the last finished gesture. */
  scale: number;
  zoomTo(scale: number): void;
  gesture: ComposedGesture;
  transformStyle: AnimatedStyle<ViewStyle>;
}

/** Limits `offset` so that the scaled content still covers `length`. */
function clampOffset(offset: number, length: number, scale: number): number {
  "worklet";
  const maxOffset = Math.max(0, (length * (scale - 1)) / 2);
  return clamp(offset, -maxOffset, maxOffset);
}

/** Pinch, drag and double tap for content that fills the viewport. */
export function useImageZoom({
  width,
  height,
}: {
  width: number;
  height: number;
}): ImageZoom {
  const [scale, setScale] = useState(MIN_SCALE);
  const liveScale = useSharedValue(MIN_SCALE);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function zoomTo(nextScale: number): void {
    setScale(nextScale);
    liveScale.set(withSpring(nextScale, springs.snappy));
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => {
      liveScale.set(clamp(liveScale.get() * scaleChange, MIN_SCALE, MAX_SCALE));
    })
    .onEnd(() => scheduleOnRN(setScale, liveScale.get()));
  const pan = Gesture.Pan()
    // At full size the drag belongs to the back gesture.
    .enabled(scale > MIN_SCALE)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, width, liveScale.get()));
      offsetY.set(
        clampOffset(offsetY.get() + changeY, height, liveScale.get()),
      );
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .runOnJS(true)
    .onStart(() => zoomTo(scale > MIN_SCALE ? MIN_SCALE : DOUBLE_TAP_SCALE));

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width, liveScale.get()) },
      { translateY: clampOffset(offsetY.get(), height, liveScale.get()) },
      { scale: liveScale.get() },
    ],
  }));

  return {
    scale,
    zoomTo,
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    transformStyle,
  };
}
