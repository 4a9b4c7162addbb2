import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/**
 * Consumes Android's Back button while `isEnabled`. Of several handlers, the
 * one that was enabled last runs.
 */
export function useBackHandler(isEnabled: boolean, onBack: () => void): void {
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isEnabled || Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => {
        handleBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isEnabled]);
}
