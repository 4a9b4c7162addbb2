import { fireEvent, render, screen } from "@testing-library/react-native";
import * as SecureStore from "expo-secure-store";
import { AppState, Platform } from "react-native";

import { createNativeServices } from "./createNativeServices";

jest.mock("expo-constants", () => ({
  expoConfig: {
    version: "1.2.3",
    scheme: "kuvert",
    extra: { apiUrl: "https://api.kuvert.example", hasFirebase: false },
  },
}));
jest.mock("@react-native-firebase/crashlytics", () => {
  throw new Error("Native module RNFBAppModule not found.");
});
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-mmkv", () => ({ createMMKV: jest.fn() }));
jest.mock("react-native-pdf", () => jest.requireActual("react-native").View);
jest.mock("expo/fetch", () => ({}));
jest.mock("expo-calendar", () => ({}));
jest.mock("expo-image-manipulator", () => ({}));
jest.mock("expo-notifications", () => ({
  setNotificationHandler: jest.fn(),
  getLastNotificationResponse: () => null,
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
}));
jest.mock("expo-device", () => ({
  DeviceType: { TABLET: 2 },
  deviceType: 2,
  modelName: "Tablet 11",
}));
jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageCode: "da" }],
}));
jest.mock("expo-secure-store", () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
  setItemAsync: jest.fn(),
}));

const services = createNativeServices();

test("reads the settings of a build without Firebase", () => {
  expect(services.settings).toEqual({
    apiUrl: "https://api.kuvert.example",
    appVersion: "1.2.3",
    signInRedirectUri: "kuvert://sign-in",
  });
});

test("describes the device", () => {
  expect(services.device).toMatchObject({
    name: "Tablet 11",
    platform: Platform.OS,
    formFactor: "tablet",
  });
  expect(services.device.getPreferredLanguage()).toBe("da");
});

test("stores secrets for this device only, without a prompt", async () => {
  await services.secureStorage.setItem("refreshToken", "secret");

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
    "refreshToken",
    "secret",
    {
      keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    },
  );
});

test.each([
  ["background", "background"],
  ["inactive", "inactive"],
  ["unknown", "active"],
] as const)("maps the app state %s to %s", (state, expected) => {
  AppState.currentState = state;

  expect(services.appState.getStatus()).toBe(expected);
});

test.each([
  ["Password required or incorrect password.", "onPasswordRequired"],
  ["Load pdf failed. path=/files/1.pdf", "onError"],
] as const)("the PDF view maps %j to %s", (message, handlerName) => {
  const handlers = {
    onLoad: jest.fn(),
    onPageChange: jest.fn(),
    onPasswordRequired: jest.fn(),
    onError: jest.fn(),
  };
  render(<services.PdfView uri="file:///files/1.pdf" {...handlers} />);

  fireEvent(screen.root, "error", new Error(message));

  expect(handlers[handlerName]).toHaveBeenCalledTimes(1);
});
