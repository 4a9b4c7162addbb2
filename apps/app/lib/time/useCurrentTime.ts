import { useEffect, useState } from "react";

import { useServices } from "../platform/ServicesProvider";

const UPDATE_INTERVAL_MS = 60_000;

/** The wall time, updated each minute and when the app returns to the front. */
export function useCurrentTime(): number {
  const { clock, appState } = useServices();
  const [now, setNow] = useState(() => clock.getWallTime());

  useEffect(() => {
    const updateTime = (): void => setNow(clock.getWallTime());
    const timer = setInterval(updateTime, UPDATE_INTERVAL_MS);
    const unsubscribe = appState.subscribe(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [appState, clock]);

  return now;
}
