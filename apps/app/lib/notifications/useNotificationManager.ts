import { useStore } from "zustand";

import { createScopedHook } from "../session/createScopedHook";
import {
  createNotificationManager,
  type NotificationState,
} from "./notificationManager";

export const useNotificationManager = createScopedHook(
  createNotificationManager,
);

export function useNotificationState(): NotificationState {
  return useStore(useNotificationManager().store);
}
