import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useCallback,
  useId,
  useLayoutEffect,
  useState,
} from "react";
import { StyleSheet, View } from "react-native";
import Animated, { FadeIn, FadeOut } from "react-native-reanimated";

import { DoubleTapGuard } from "../DoubleTapGuard";

const FADE_DURATION_MS = 160;

/** Sets the content of a layer, or removes the layer if `content` is null. */
type SetLayer = (layerId: string, content: ReactElement | null) => void;

const PortalContext = createContext<SetLayer | null>(null);
const HasOverlayContext = createContext(false);

/** True while a dialog or sheet is open. */
export function useHasOverlay(): boolean {
  return use(HasOverlayContext);
}

/**
 * Stacks portal content over `children` in the same native window. React
 * Native's Modal opens another window, which the app lock could not cover.
 */
export function PortalHost({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [layers, setLayers] = useState(new Map<string, ReactElement>());
  const [closeCount, setCloseCount] = useState(0);

  const setLayer = useCallback<SetLayer>((layerId, content) => {
    if (!content) setCloseCount((count) => count + 1);
    setLayers((previousLayers) => {
      const nextLayers = new Map(previousLayers);
      if (content) nextLayers.set(layerId, content);
      else nextLayers.delete(layerId);
      return nextLayers;
    });
  }, []);

  return (
    <PortalContext value={setLayer}>
      <View
        aria-hidden={layers.size > 0}
        collapsable={false}
        style={styles.content}
      >
        <HasOverlayContext value={layers.size > 0}>
          {children}
        </HasOverlayContext>
      </View>
      {Array.from(layers, ([layerId, content], index) => (
        <Animated.View
          key={layerId}
          aria-hidden={index < layers.size - 1}
          entering={FadeIn.duration(FADE_DURATION_MS)}
          exiting={FadeOut.duration(FADE_DURATION_MS)}
          style={StyleSheet.absoluteFill}
        >
          {content}
        </Animated.View>
      ))}
      {closeCount > 0 && <DoubleTapGuard key={closeCount} />}
    </PortalContext>
  );
}

/** Renders `children` in the host, with the contexts that are above the host. */
export function Portal({ children }: { children: ReactElement }): null {
  const setLayer = use(PortalContext);
  if (!setLayer) {
    throw new Error("Portal requires an OverlayProvider ancestor.");
  }
  const layerId = useId();

  // A passive effect would give a controlled input its value one frame late.
  useLayoutEffect(
    () => setLayer(layerId, children),
    [setLayer, layerId, children],
  );
  useLayoutEffect(() => () => setLayer(layerId, null), [setLayer, layerId]);

  return null;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
