import { Image } from "expo-image";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";

import { createStyles } from "../../theme";
import { useImageZoom } from "./useImageZoom";
import { ZoomBar } from "./ZoomBar";

interface ImageViewerProps {
  uri: string;
  label: string;
  onError: () => void;
}

export function ImageViewer({
  uri,
  label,
  onError,
}: ImageViewerProps): ReactElement {
  const styles = useStyles();
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const { scale, zoomTo, gesture, transformStyle } = useImageZoom(viewport);

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
          style={styles.viewport}
        >
          <Animated.View style={[StyleSheet.absoluteFill, transformStyle]}>
            <View collapsable={false} style={styles.imageFrame}>
              <Image
                accessible
                accessibilityRole="image"
                accessibilityLabel={label}
                source={{ uri }}
                contentFit="contain"
                // A wipe would miss the library's disk cache.
                cachePolicy="none"
                onError={onError}
                style={StyleSheet.absoluteFill}
              />
            </View>
          </Animated.View>
        </View>
      </GestureDetector>
      <ZoomBar scale={scale} onScaleChange={zoomTo} />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  viewport: {
    flex: 1,
    overflow: "hidden",
    backgroundColor: colors.surfaceMuted,
  },
  // The image is decoded at its own size: twice the viewport, which stays sharp
  // when zoomed. Android cannot draw a large scan at its full resolution.
  imageFrame: {
    position: "absolute",
    top: "-50%",
    left: "-50%",
    width: "200%",
    height: "200%",
    transform: [{ scale: 0.5 }],
  },
}));
