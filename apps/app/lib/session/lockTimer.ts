import type { Clock } from "../platform/clock";

const LOCK_AFTER_MS = 5 * 60_000;
/** Time synchronisation can move the wall clock back by this much. */
const CLOCK_TOLERANCE_MS = 2000;

/**
 * Returns a function that tells whether the app must lock by now. The wall
 * clock can be set and the monotonic clock pauses in sleep, so both count.
 */
export function startLockTimer(clock: Clock): () => boolean {
  const wallStart = clock.getWallTime();
  const monotonicStart = clock.getMonotonicTime();

  return () => {
    const wallElapsedMs = clock.getWallTime() - wallStart;
    const monotonicElapsedMs = clock.getMonotonicTime() - monotonicStart;
    const isClockSetBack =
      wallElapsedMs < monotonicElapsedMs - CLOCK_TOLERANCE_MS;
    return (
      isClockSetBack ||
      Math.max(wallElapsedMs, monotonicElapsedMs) >= LOCK_AFTER_MS
    );
  };
}
