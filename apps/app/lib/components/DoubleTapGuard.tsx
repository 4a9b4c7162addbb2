import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * Covers its parent briefly after it mounts, so that the second half of a double
 * tap does not reach a control that the first half revealed.
 */
export function DoubleTapGuard(): ReactElement | null {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isActive) return null;
  return (
    <View aria-hidden collapsable={false} style={StyleSheet.absoluteFill} />
  );
}
