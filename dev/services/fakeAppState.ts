import type {
  AppStateService,
  AppStatus,
} from "../../apps/app/lib/platform/appState";
import { createEmitter } from "../../apps/app/lib/platform/subscription";
import type { Fake } from "./fake";

export interface AppStateControls {
  setStatus(status: AppStatus): void;
}

export function createFakeAppState(): Fake<AppStateService, AppStateControls> {
  const changes = createEmitter<AppStatus>();
  let currentStatus: AppStatus = "active";
  return {
    service: { getStatus: () => currentStatus, subscribe: changes.subscribe },
    controls: {
      setStatus(status) {
        currentStatus = status;
        changes.emit(status);
      },
    },
  };
}
