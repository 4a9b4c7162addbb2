import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useMemo,
} from "react";
import { useStore } from "zustand";

import { useServices } from "../platform/ServicesProvider";
import { useUserScope } from "../session";
import {
  createNotificationManager,
  type NotificationManager,
  type NotificationState,
} from "./notificationManager";
import { useBadgeCount } from "./useBadgeCount";
import { usePushEvents } from "./usePushEvents";

const NotificationContext = createContext<NotificationManager | null>(null);

export function NotificationProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const services = useServices();
  const scope = useUserScope();
  const manager = useMemo(
    () => createNotificationManager(services, scope),
    [services, scope],
  );

  useEffect(() => manager.start(), [manager]);
  usePushEvents();
  useBadgeCount(
    useStore(manager.store, ({ settings }) => settings.mutedMailboxIds),
  );

  return <NotificationContext value={manager}>{children}</NotificationContext>;
}

export function useNotificationManager(): NotificationManager {
  const manager = use(NotificationContext);
  if (!manager) {
    throw new Error(
      "useNotificationManager requires a NotificationProvider ancestor.",
    );
  }
  return manager;
}

export function useNotificationState(): NotificationState {
  return useStore(useNotificationManager().store);
}
