import type { AppStateService } from "../../apps/app/lib/platform/appState";
import type {
  PushNotification,
  PushPermissionStatus,
  PushService,
} from "../../apps/app/lib/platform/pushService";
import {
  createBufferedEmitter,
  createEmitter,
} from "../../apps/app/lib/platform/subscription";
import { createSystemState, type DeviceStorage } from "./deviceStorage";
import type { Fake } from "./fake";

interface PushState {
  permissionStatus: PushPermissionStatus;
  token: string;
  badgeCount: number;
  presentedNotifications: PushNotification[];
}

export interface PushControls {
  /** As the system settings would. The default is "undetermined". */
  setPermissionStatus(status: PushPermissionStatus): void;
  getToken(): string;
  changeToken(token: string): void;
  /** Presents a notification, and tells the app if it is in the foreground. */
  emitNotification(notification: PushNotification): void;
  /** The user taps a notification; before the app renders, a cold start. */
  openNotification(notification: PushNotification): void;
  getPresentedNotifications(): PushNotification[];
  getBadgeCount(): number;
}

export function createFakePushService(
  storage: DeviceStorage,
  appState: AppStateService,
): Fake<PushService, PushControls> {
  const state = createSystemState<PushState>(storage, "push", {
    permissionStatus: "undetermined",
    token: `fake-push-token-${crypto.randomUUID()}`,
    badgeCount: 0,
    presentedNotifications: [],
  });
  // Persists the generated token, so that a restart keeps it.
  state.updateState({});
  const tokenChanges = createEmitter<string>();
  const arrivals = createEmitter<PushNotification>();
  const taps = createBufferedEmitter<PushNotification>();

  return {
    service: {
      getPermissionStatus: async () => state.getState().permissionStatus,
      async requestPermission() {
        const { permissionStatus } = state.getState();
        if (permissionStatus !== "undetermined") return permissionStatus;
        state.updateState({ permissionStatus: "granted" });
        return "granted";
      },
      register: async () => state.getState().token,
      onTokenChange: tokenChanges.subscribe,
      onReceive: arrivals.subscribe,
      onOpen: taps.subscribe,
      setBadgeCount: async (badgeCount) => state.updateState({ badgeCount }),
      dismissAll: async () => state.updateState({ presentedNotifications: [] }),
    },
    controls: {
      setPermissionStatus: (permissionStatus) =>
        state.updateState({ permissionStatus }),
      getToken: () => state.getState().token,
      changeToken(token) {
        state.updateState({ token });
        tokenChanges.emit(token);
      },
      emitNotification(notification) {
        const { presentedNotifications } = state.getState();
        state.updateState({
          presentedNotifications: [...presentedNotifications, notification],
        });
        if (appState.getStatus() === "active") arrivals.emit(notification);
      },
      openNotification: taps.emit,
      getPresentedNotifications: () => state.getState().presentedNotifications,
      getBadgeCount: () => state.getState().badgeCount,
    },
  };
}
