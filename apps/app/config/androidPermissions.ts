function qualifyNames(names: string[]): string[] {
  return names.map((name) => `android.permission.${name}`);
}

/** Everything that the app may hold, from its own or a library's manifest. */
export const USED_PERMISSIONS = qualifyNames([
  "ACCESS_NETWORK_STATE",
  "CAMERA",
  "INTERNET",
  "POST_NOTIFICATIONS",
  "READ_CALENDAR",
  "USE_BIOMETRIC",
  "USE_FINGERPRINT",
  "VIBRATE",
  "WAKE_LOCK",
  "WRITE_CALENDAR",
]);

/** Declared by the template or a library for a feature that the app lacks. */
export const BLOCKED_PERMISSIONS = qualifyNames([
  "ACCESS_WIFI_STATE",
  "DOWNLOAD_WITHOUT_NOTIFICATION",
  "READ_EXTERNAL_STORAGE",
  "RECEIVE_BOOT_COMPLETED",
  "RECORD_AUDIO",
  "SYSTEM_ALERT_WINDOW",
  "WRITE_EXTERNAL_STORAGE",
]);
