import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from "react-native-reanimated";

import { useAnnouncement } from "../../hooks";
import { createStyles, radii, springs } from "../../theme";

const SHAKE_DISTANCE = 12;
const SHAKE_STEP_MS = 60;

interface PinDotsProps {
  length: number;
  enteredCount: number;
  /** Each new error shakes the dots. */
  error?: string;
}

export function PinDots({
  length,
  enteredCount,
  error,
}: PinDotsProps): ReactElement {
  const { t } = useTranslation("session");
  const styles = useStyles();
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));
  const label = t("pin.progress", { enteredCount, length });
  useAnnouncement(enteredCount > 0 && enteredCount < length ? label : null);

  useEffect(() => {
    if (!error) return;
    offset.set(
      withSequence(
        withTiming(-SHAKE_DISTANCE, { duration: SHAKE_STEP_MS }),
        withTiming(SHAKE_DISTANCE, { duration: SHAKE_STEP_MS }),
        withSpring(0, springs.snappy),
      ),
    );
  }, [error, offset]);

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={label}
      style={[styles.dots, shakeStyle]}
    >
      {Array.from({ length }, (_value, index) => (
        <View
          key={index}
          style={[styles.dot, index < enteredCount && styles.filledDot]}
        />
      ))}
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  dots: { flexDirection: "row", gap: 18 },
  dot: {
    width: 16,
    height: 16,
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: radii.pill,
  },
  filledDot: { backgroundColor: colors.primary },
}));
