import { useIsFocused } from "expo-router";

import { useAppStatus } from "../../platform/useAppStatus";
import { useIsLocked } from "../../session";

/** False while the lock, another screen or another app is in front. */
export function useIsOnScreen(): boolean {
  const isFocused = useIsFocused();
  const isLocked = useIsLocked();
  const appStatus = useAppStatus();
  return isFocused && !isLocked && appStatus === "active";
}
