import { useSyncExternalStore } from "react";

import type { AppStatus } from "./appState";
import { useServices } from "./ServicesProvider";

export function useAppStatus(): AppStatus {
  const { appState } = useServices();
  return useSyncExternalStore(appState.subscribe, appState.getStatus);
}
