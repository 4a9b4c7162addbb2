import type { Unsubscribe } from "./subscription";

/**
 * "inactive" occurs on iOS only: in the app switcher and under a system
 * prompt. Android reports "background" under a picker or a permission prompt.
 */
export type AppStatus = "active" | "inactive" | "background";

export interface AppStateService {
  getStatus(): AppStatus;
  subscribe(listener: (status: AppStatus) => void): Unsubscribe;
}
