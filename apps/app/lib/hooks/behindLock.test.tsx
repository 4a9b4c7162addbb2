import { renderHook } from "@testing-library/react-native";
import type { ReactNode } from "react";
import { AccessibilityInfo, BackHandler, Platform } from "react-native";

import { IsBehindLockContext } from "./behindLockContext";
import { useAnnouncement } from "./useAnnouncement";
import { useBackHandler } from "./useBackHandler";

const BACK_PRESS = { type: "hardwareBackPress", timeStamp: 0 };

function renderBehindLock(useHook: () => void) {
  let isBehindLock = true;
  const { rerender } = renderHook(useHook, {
    wrapper: ({ children }: { children: ReactNode }) => (
      <IsBehindLockContext value={isBehindLock}>{children}</IsBehindLockContext>
    ),
  });
  return {
    unlock() {
      isBehindLock = false;
      rerender(undefined);
    },
  };
}

test("an announcement waits for the unlock", () => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
  const { unlock } = renderBehindLock(() => useAnnouncement("Appeal.pdf"));
  expect(announce).not.toHaveBeenCalled();

  unlock();

  expect(announce).toHaveBeenCalledWith("Appeal.pdf");
});

test("a Back handler is skipped until the unlock, and registers once", () => {
  jest.replaceProperty(Platform, "OS", "android");
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  const onBack = jest.fn();
  const { unlock } = renderBehindLock(() => useBackHandler(true, onBack));
  const [, handleBack] = addListener.mock.lastCall!;
  expect(handleBack(BACK_PRESS)).toBe(false);

  unlock();

  expect(handleBack(BACK_PRESS)).toBe(true);
  expect(onBack).toHaveBeenCalledTimes(1);
  expect(addListener).toHaveBeenCalledTimes(1);
});
