import * as Notifications from "expo-notifications";

import type { KeyValueStore } from "../cacheStorage";
import type {
  PushNotification,
  PushPermissionStatus,
  PushService,
} from "../pushService";
import {
  createBufferedEmitter,
  createEmitter,
  type Emitter,
} from "../subscription";

/** The `defaultChannel` of config/plugins.ts. */
const CHANNEL_ID = "post";
const PERMISSION_REQUESTED_KEY = "pushPermissionRequested";

function toPushNotification({
  request,
}: Notifications.Notification): PushNotification {
  const { title, body, data } = request.content;
  // A tap on a notification that Android itself displayed carries only `data`.
  return {
    title: title ?? "",
    mailboxName: body ?? String(data?.mailboxName ?? ""),
  };
}

function createTapEmitter(): Emitter<PushNotification> {
  const taps = createBufferedEmitter<PushNotification>();

  function emitTap(response: Notifications.NotificationResponse | null): void {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    taps.emit(toPushNotification(response.notification));
  }

  emitTap(Notifications.getLastNotificationResponse());
  Notifications.addNotificationResponseReceivedListener(emitTap);
  return taps;
}

/** Every request for the token fires the library's listener, changed or not. */
function createTokenChangeEmitter(): Emitter<string> {
  const tokenChanges = createEmitter<string>();
  let lastToken: string | null = null;
  Notifications.addPushTokenListener(({ data: token }) => {
    if (token === lastToken) return;
    lastToken = token;
    tokenChanges.emit(token);
  });
  return tokenChanges;
}

export function createNativePushService(
  plainStore: KeyValueStore,
): PushService {
  // Android 13 reports "denied" with `canAskAgain` both before the first
  // prompt and after one refusal, so the adapter remembers that it asked.
  function toPermissionStatus({
    granted,
    canAskAgain,
  }: Notifications.NotificationPermissionsStatus): PushPermissionStatus {
    if (granted) return "granted";
    const wasRequested = plainStore.getItem(PERMISSION_REQUESTED_KEY) !== null;
    return canAskAgain && !wasRequested ? "undetermined" : "denied";
  }

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermissionStatus: async () =>
      toPermissionStatus(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      const permission = await Notifications.requestPermissionsAsync();
      plainStore.setItem(PERMISSION_REQUESTED_KEY, "true");
      return toPermissionStatus(permission);
    },
    async register(channelName) {
      // Does nothing on iOS.
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: channelName,
        importance: Notifications.AndroidImportance.HIGH,
      });
      return (await Notifications.getDevicePushTokenAsync()).data;
    },
    onTokenChange: createTokenChangeEmitter().subscribe,
    onReceive(listener) {
      const subscription = Notifications.addNotificationReceivedListener(
        (notification) => listener(toPushNotification(notification)),
      );
      return () => subscription.remove();
    },
    onOpen: createTapEmitter().subscribe,
    async setBadgeCount(count) {
      await Notifications.setBadgeCountAsync(count);
    },
    dismissAll: Notifications.dismissAllNotificationsAsync,
  };
}
