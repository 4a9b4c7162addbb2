import NetInfo from "@react-native-community/netinfo";

import type { NetworkStatus } from "../networkStatus";
import { createEmitter } from "../subscription";

export function createNativeNetworkStatus(): NetworkStatus {
  const changes = createEmitter<boolean>();
  let isOnline = true;

  // By default NetInfo polls a Google address to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    // Null means unknown, and must not stop a request.
    const nextIsOnline = isConnected !== false;
    if (nextIsOnline === isOnline) return;
    isOnline = nextIsOnline;
    changes.emit(isOnline);
  });

  return { isOnline: () => isOnline, subscribe: changes.subscribe };
}
