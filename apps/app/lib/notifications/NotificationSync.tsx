import { useEffect } from "react";

import { useBadgeCount } from "./useBadgeCount";
import {
  useNotificationManager,
  useNotificationState,
} from "./useNotificationManager";
import { usePushEvents } from "./usePushEvents";

/** Registers the device, handles pushes and sets the badge while it is mounted. */
export function NotificationSync(): null {
  const manager = useNotificationManager();

  useEffect(() => manager.startRegistration(), [manager]);
  usePushEvents();
  useBadgeCount(useNotificationState().settings.mutedMailboxIds);

  return null;
}
