import { AppState, type AppStateStatus } from "react-native";

import type { AppStateService, AppStatus } from "../appState";

/** iOS reports "unknown" during launch. */
function toAppStatus(status: AppStateStatus): AppStatus {
  return status === "background" || status === "inactive" ? status : "active";
}

export function createNativeAppState(): AppStateService {
  return {
    getStatus: () => toAppStatus(AppState.currentState),
    subscribe(listener) {
      const subscription = AppState.addEventListener("change", (status) =>
        listener(toAppStatus(status)),
      );
      return () => subscription.remove();
    },
  };
}
