import * as Haptics from "expo-haptics";
import { Platform } from "react-native";

import { createNativeHaptics } from "./nativeHaptics";

jest.mock("react-native", () => ({ Platform: { OS: "ios" } }));
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics/src/Haptics.types"),
  selectionAsync: jest.fn(async () => undefined),
  impactAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
  performAndroidHapticsAsync: jest.fn(async () => undefined),
}));

beforeEach(() => jest.clearAllMocks());

test.each([
  ["selection", "selectionAsync", []],
  ["impact", "impactAsync", ["light"]],
  ["success", "notificationAsync", ["success"]],
  ["error", "notificationAsync", ["error"]],
] as const)("plays %s on iOS with %s", (effect, functionName, expected) => {
  Platform.OS = "ios";

  createNativeHaptics().playEffect(effect);

  expect(Haptics[functionName]).toHaveBeenCalledWith(...expected);
});

test.each([
  ["selection", "virtual-key"],
  ["impact", "context-click"],
  ["success", "confirm"],
  ["error", "reject"],
] as const)("plays %s on Android as the system's %s", (effect, expected) => {
  Platform.OS = "android";

  createNativeHaptics().playEffect(effect);

  expect(Haptics.performAndroidHapticsAsync).toHaveBeenCalledWith(expected);
});
