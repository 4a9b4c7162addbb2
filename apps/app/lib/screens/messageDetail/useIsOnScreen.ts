import { useIsFocused } from "expo-router";

import { useIsLocked } from "../../session";
import { useAppStatus } from "../../session/useAppStatus";

/** False while the lock, another screen or another app is in front. */
export function useIsOnScreen(): boolean {
  const isFocused = useIsFocused();
  const isLocked = useIsLocked();
  const appStatus = useAppStatus();
  return isFocused && !isLocked && appStatus === "active";
}
