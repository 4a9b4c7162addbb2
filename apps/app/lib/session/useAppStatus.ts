import { useSyncExternalStore } from "react";

import type { AppStatus } from "../platform/appState";
import { useServices } from "../platform/ServicesProvider";

export function useAppStatus(): AppStatus {
  const { appState } = useServices();
  return useSyncExternalStore(appState.subscribe, appState.getStatus);
}
