import type { NetworkStatus } from "../../apps/app/lib/platform/networkStatus";
import { createEmitter } from "../../apps/app/lib/platform/subscription";
import { createSystemState, type DeviceStorage } from "./deviceStorage";
import type { Fake } from "./fake";

export interface NetworkControls {
  /** Changes what the device reports. It blocks no request. */
  setOnline(isOnline: boolean): void;
}

export function createFakeNetworkStatus(
  storage: DeviceStorage,
): Fake<NetworkStatus, NetworkControls> {
  const state = createSystemState(storage, "network", { isOnline: true });
  const changes = createEmitter<boolean>();
  return {
    service: {
      isOnline: () => state.getState().isOnline,
      subscribe: changes.subscribe,
    },
    controls: {
      setOnline(isOnline) {
        if (isOnline === state.getState().isOnline) return;
        state.updateState({ isOnline });
        changes.emit(isOnline);
      },
    },
  };
}
