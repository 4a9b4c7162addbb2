import { notifyManager, useQueryClient } from "@tanstack/react-query";
import { useCallback, useSyncExternalStore } from "react";

/**
 * A value that is derived from several queries. `readValue` runs after each
 * cache event, and must return the same object while the value is unchanged.
 */
export function useQueryCacheValue<Value>(readValue: () => Value): Value {
  const queryClient = useQueryClient();
  const subscribe = useCallback(
    (listener: () => void) =>
      queryClient.getQueryCache().subscribe(notifyManager.batchCalls(listener)),
    [queryClient],
  );
  return useSyncExternalStore(subscribe, readValue);
}
