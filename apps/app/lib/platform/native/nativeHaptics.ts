import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from "expo-haptics";

import type { HapticEffect, Haptics } from "../haptics";

const EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  selection: selectionAsync,
  impact: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function createNativeHaptics(): Haptics {
  return {
    playEffect(effect) {
      // A missing vibration is not worth an error to the user.
      EFFECTS[effect]().catch(() => undefined);
    },
  };
}
