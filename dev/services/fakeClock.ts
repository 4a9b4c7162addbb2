import type { Clock } from "../../apps/app/lib/platform/clock";
import { createSystemState, type DeviceStorage } from "./deviceStorage";
import type { Fake } from "./fake";

export interface ClockControls {
  /** Moves both clocks forward. It fires no timer. */
  advanceTime(milliseconds: number): void;
  /** The user sets the clock: monotonic time is not affected. */
  setWallTime(epochMilliseconds: number): void;
}

/** Real time plus an offset. */
export function createFakeClock(
  storage: DeviceStorage,
): Fake<Clock, ClockControls> {
  const state = createSystemState(storage, "clock", { wallOffset: 0 });
  let monotonicOffset = 0;
  return {
    service: {
      getWallTime: () => Date.now() + state.getState().wallOffset,
      getMonotonicTime: () => performance.now() + monotonicOffset,
    },
    controls: {
      advanceTime(milliseconds) {
        state.updateState({
          wallOffset: state.getState().wallOffset + milliseconds,
        });
        monotonicOffset += milliseconds;
      },
      setWallTime: (epochMilliseconds) =>
        state.updateState({ wallOffset: epochMilliseconds - Date.now() }),
    },
  };
}
