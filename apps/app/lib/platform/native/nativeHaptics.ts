import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from "expo-haptics";
import { Platform } from "react-native";

import type { HapticEffect, Haptics } from "../haptics";

const IOS_EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  selection: selectionAsync,
  impact: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

// On Android the functions above drive the vibration motor directly, instead
// of playing the system's touch feedback.
const ANDROID_EFFECTS: Record<HapticEffect, AndroidHaptics> = {
  selection: AndroidHaptics.Virtual_Key,
  impact: AndroidHaptics.Context_Click,
  success: AndroidHaptics.Confirm,
  error: AndroidHaptics.Reject,
};

export function createNativeHaptics(): Haptics {
  return {
    playEffect(effect) {
      const playback =
        Platform.OS === "android"
          ? performAndroidHapticsAsync(ANDROID_EFFECTS[effect])
          : IOS_EFFECTS[effect]();
      // Android 10 rejects Confirm and Reject. A missing effect is harmless.
      playback.catch(() => undefined);
    },
  };
}
