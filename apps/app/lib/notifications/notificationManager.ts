import { createStore, type StoreApi } from "zustand/vanilla";

import { createTaskQueue } from "../async/taskQueue";
import { hasErrorCode, toAppError } from "../errors/AppError";
import { reportError } from "../errors/reportError";
import { i18n } from "../i18n/i18n";
import { resolveLanguage } from "../i18n/languages";
import type { PushPermissionStatus } from "../platform/pushService";
import type { Services } from "../platform/services";
import type { Unsubscribe } from "../platform/subscription";
import type { UserScope } from "../session/userScope";
import {
  type NotificationSettings,
  readNotificationSettings,
  saveNotificationSettings,
} from "./notificationSettings";

export interface NotificationState {
  settings: NotificationSettings;
  /** Null until the system has answered. */
  permissionStatus: PushPermissionStatus | null;
  /** Why the server does not have the current token and settings. */
  registrationError: unknown;
}

export interface NotificationManager {
  store: StoreApi<NotificationState>;
  updateSettings(changes: Partial<NotificationSettings>): void;
  requestPermission(): Promise<void>;
  /** Sends the token, language and settings, if they changed. Never rejects. */
  registerDevice(): Promise<void>;
  /** Registers now, and after each resume, reconnect and change. */
  startRegistration(): Unsubscribe;
}

export function createNotificationManager(
  { api, storage, connectivity }: UserScope,
  { push, appState, crashReporter }: Services,
): NotificationManager {
  const store = createStore<NotificationState>(() => ({
    settings: readNotificationSettings(storage),
    permissionStatus: null,
    registrationError: null,
  }));
  let registeredJson: string | null = null;
  const enqueueTask = createTaskQueue();

  async function getPushToken(): Promise<string | null> {
    const permissionStatus = await push.getPermissionStatus();
    store.setState({ permissionStatus });
    if (permissionStatus !== "granted") return null;
    return push
      .register(i18n.t("session:notifications.channelName"))
      .catch((error: unknown) => {
        throw toAppError(
          error,
          connectivity.isOffline() ? "no_connection" : "push_failed",
        );
      });
  }

  async function sendRegistration(): Promise<void> {
    try {
      const body = {
        pushToken: await getPushToken(),
        language: resolveLanguage(i18n.language),
        ...store.getState().settings,
      };
      if (JSON.stringify(body) !== registeredJson) {
        // After a lost response the server can hold either version.
        registeredJson = null;
        await api.post("/devices", { body });
        registeredJson = JSON.stringify(body);
      }
      store.setState({ registrationError: null });
    } catch (error) {
      if (hasErrorCode(error, "cancelled")) return;
      reportError(crashReporter, error);
      store.setState({ registrationError: error });
    }
  }

  /** Each request replaces all the settings, so they must arrive in order. */
  function registerDevice(): Promise<void> {
    return enqueueTask(sendRegistration);
  }

  function startRegistration(): Unsubscribe {
    const subscriptions = [
      push.onTokenChange(registerDevice),
      appState.subscribe((status) => status === "active" && registerDevice()),
      connectivity.subscribe((isOffline) => !isOffline && registerDevice()),
    ];
    i18n.on("languageChanged", registerDevice);
    void registerDevice();
    return () => {
      for (const unsubscribe of subscriptions) unsubscribe();
      i18n.off("languageChanged", registerDevice);
    };
  }

  return {
    store,
    registerDevice,
    startRegistration,
    updateSettings(changes) {
      const settings = { ...store.getState().settings, ...changes };
      saveNotificationSettings(storage, settings);
      store.setState({ settings });
      void registerDevice();
    },
    async requestPermission() {
      await push.requestPermission();
      await registerDevice();
    },
  };
}
