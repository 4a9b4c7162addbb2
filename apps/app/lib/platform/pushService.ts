import type { Unsubscribe } from "./subscription";

export type PushPermissionStatus = "undetermined" | "granted" | "denied";

export interface PushNotification {
  title: string;
  mailboxName: string;
}

export interface PushService {
  getPermissionStatus(): Promise<PushPermissionStatus>;
  requestPermission(): Promise<PushPermissionStatus>;
  /**
   * Creates the Android notification channel, which system settings list as
   * `channelName`, and returns the APNs or FCM token. Rejects without a
   * network or in a build that has no push credentials.
   */
  register(channelName: string): Promise<string>;
  onTokenChange(listener: (token: string) => void): Unsubscribe;
  /** A notification arrived while the app was in the foreground. */
  onReceive(listener: (notification: PushNotification) => void): Unsubscribe;
  /**
   * The user tapped a notification. A tap that came before any listener, such
   * as the one that launched the app, goes to the first listener, once.
   */
  onOpen(listener: (notification: PushNotification) => void): Unsubscribe;
  setBadgeCount(count: number): Promise<void>;
  dismissAll(): Promise<void>;
}
