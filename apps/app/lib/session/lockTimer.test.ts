import { startLockTimer } from "./lockTimer";

test.each([
  ["just under 5 minutes pass", 299, 299, false],
  ["exactly 5 minutes pass", 300, 300, true],
  ["the device sleeps for 5 minutes", 300, 2, true],
  ["the clock is set back to hide 5 minutes", 10, 300, true],
  ["the clock is set back to before the app left", -3600, 5, true],
  ["the clock is set back by less than the time away", 20, 60, true],
  ["time synchronisation corrects the clock by a second", 9, 10, false],
])(
  "when %s (wall %i s, monotonic %i s), locking is %s",
  (_name, wallSeconds, monotonicSeconds, expected) => {
    const clock = { getWallTime: () => 0, getMonotonicTime: () => 0 };
    const isLockDue = startLockTimer(clock);

    clock.getWallTime = () => wallSeconds * 1000;
    clock.getMonotonicTime = () => monotonicSeconds * 1000;

    expect(isLockDue()).toBe(expected);
  },
);
