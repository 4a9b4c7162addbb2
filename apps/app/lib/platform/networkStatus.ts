import type { Unsubscribe } from "./subscription";

/** Whether the device has a network. The server may still be unreachable. */
export interface NetworkStatus {
  isOnline(): boolean;
  /** Calls `listener` on each change, not with the current value. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
