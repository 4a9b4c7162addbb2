import { renderHook } from "@testing-library/react-native";
import type { ReactNode } from "react";
import { BackHandler, Platform } from "react-native";

import { createFakeServices } from "../../../../dev/services/createFakeServices";
import { ServicesProvider } from "../platform/ServicesProvider";
import { IsBehindLockContext } from "./behindLockContext";
import { useAnnouncement } from "./useAnnouncement";
import { useBackHandler } from "./useBackHandler";

const BACK_PRESS = { type: "hardwareBackPress", timeStamp: 0 };

function renderBehindLock(useHook: () => void) {
  const { services, controls } = createFakeServices({
    apiUrl: "http://127.0.0.1",
  });
  let isBehindLock = true;
  const { rerender } = renderHook(useHook, {
    wrapper: ({ children }: { children: ReactNode }) => (
      <ServicesProvider services={services}>
        <IsBehindLockContext value={isBehindLock}>
          {children}
        </IsBehindLockContext>
      </ServicesProvider>
    ),
  });
  return {
    controls,
    unlock() {
      isBehindLock = false;
      rerender(undefined);
    },
  };
}

test("an announcement waits for the unlock", () => {
  const { controls, unlock } = renderBehindLock(() =>
    useAnnouncement("Appeal.pdf"),
  );
  expect(controls.screenReader.getAnnouncements()).toEqual([]);

  unlock();

  expect(controls.screenReader.getAnnouncements()).toEqual(["Appeal.pdf"]);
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
