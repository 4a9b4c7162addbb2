import { use, useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

import { IsBehindLockContext } from "./behindLockContext";

/**
 * Consumes Android's Back button while `isEnabled`. Of several handlers, the
 * one that was enabled last runs. A handler behind the lock is skipped but
 * stays registered, so that the order is the same after the unlock.
 */
export function useBackHandler(isEnabled: boolean, onBack: () => void): void {
  const isBehindLock = use(IsBehindLockContext);
  const handleBack = useEffectEvent(() => {
    if (isBehindLock) return false;
    onBack();
    return true;
  });

  useEffect(() => {
    if (!isEnabled || Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () =>
      handleBack(),
    );
    return () => subscription.remove();
  }, [isEnabled]);
}
