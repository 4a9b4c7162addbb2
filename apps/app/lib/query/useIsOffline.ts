import { useSyncExternalStore } from "react";

import { useSession } from "../session/SessionProvider";

/** True if the device has no network or the server is unreachable. */
export function useIsOffline(): boolean {
  const { connectivity } = useSession().transport;
  return useSyncExternalStore(connectivity.subscribe, connectivity.isOffline);
}
