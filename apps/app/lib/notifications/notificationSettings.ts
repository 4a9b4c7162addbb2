import type { KeyValueStore } from "../platform/cacheStorage";
import { readJson, writeJson } from "../storage/jsonStorage";

const SETTINGS_KEY = "notifications.settings";

export interface NotificationSettings {
  notificationsEnabled: boolean;
  remindersEnabled: boolean;
  /** Muted rather than enabled ids, so that a new mailbox notifies. */
  mutedMailboxIds: string[];
}

export function readNotificationSettings(
  storage: KeyValueStore,
): NotificationSettings {
  return {
    notificationsEnabled: true,
    remindersEnabled: true,
    mutedMailboxIds: [],
    ...readJson<NotificationSettings>(storage, SETTINGS_KEY),
  };
}

export function saveNotificationSettings(
  storage: KeyValueStore,
  settings: NotificationSettings,
): void {
  writeJson(storage, SETTINGS_KEY, settings);
}
