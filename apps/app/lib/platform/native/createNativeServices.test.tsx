import { fireEvent, render, screen } from "@testing-library/react-native";
import { getCalendars } from "expo-localization";
import * as SecureStore from "expo-secure-store";
import * as SplashScreen from "expo-splash-screen";
import {
  AccessibilityInfo,
  AppState,
  Linking,
  Platform,
  Share,
  type View,
} from "react-native";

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
  getCalendars: jest.fn(),
}));
jest.mock("expo-splash-screen", () => ({
  preventAutoHideAsync: jest.fn(),
  hide: jest.fn(),
}));
jest.mock("expo-crypto/build/ExpoCrypto", () => ({
  getRandomValues: (bytes: Uint8Array) => bytes.fill(7),
  digestStringAsync: async (
    algorithm: string,
    text: string,
    options: { encoding: "hex" },
  ) =>
    jest
      .requireActual("node:crypto")
      .createHash(algorithm)
      .update(text)
      .digest(options.encoding),
}));
jest.mock("expo-secure-store", () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const services = createNativeServices();

beforeEach(() => jest.clearAllMocks());

function renderPdfView() {
  const props = {
    uri: "file:///files/1.pdf",
    onLoad: jest.fn(),
    onPageChange: jest.fn(),
    onPasswordRequired: jest.fn(),
    onError: jest.fn(),
  };
  render(<services.PdfView {...props} />);
  return props;
}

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

test.each([
  ["America/Nuuk", "America/Nuuk"],
  ["GMT+01:00", "Europe/Copenhagen"],
  [null, "Europe/Copenhagen"],
])("maps the system time zone %s to %s", (timeZone, expected) => {
  (getCalendars as jest.Mock).mockReturnValue([{ timeZone }]);

  expect(services.device.getTimeZone()).toBe(expected);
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
  ["getItem", "getItemAsync"],
  ["deleteItem", "deleteItemAsync"],
] as const)(
  "%s uses the keychain service of setItem",
  async (method, functionName) => {
    await services.secureStorage.setItem("refreshToken", "secret");
    const options = jest.mocked(SecureStore.setItemAsync).mock.lastCall?.[2];

    await services.secureStorage[method]("refreshToken");

    expect(SecureStore[functionName]).toHaveBeenCalledWith(
      "refreshToken",
      options,
    );
  },
);

test("takes random bytes from the native generator", () => {
  expect([...services.crypto.getRandomBytes(3)]).toEqual([7, 7, 7]);
});

test("computes SHA-256 as lower-case hex", async () => {
  expect(await services.crypto.computeSha256("abc")).toBe(
    "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad",
  );
});

test("keeps the monotonic time when the wall clock is set back", () => {
  jest.useFakeTimers();
  const startTime = services.clock.getMonotonicTime();

  jest.setSystemTime(0);
  const elapsedMs = services.clock.getMonotonicTime() - startTime;
  jest.useRealTimers();

  expect(elapsedMs).toBe(0);
});

test("rejects a link that no app handles", async () => {
  jest
    .mocked(Linking.openURL)
    .mockRejectedValueOnce(new Error("Unable to open URL"));

  await expect(services.links.openUrl("tel:+4570101881")).rejects.toThrow(
    "Unable to open URL",
  );
});

test("opens the app's page in the system settings", async () => {
  await services.links.openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test("shares text with the title that each platform reads", async () => {
  const share = jest
    .spyOn(Share, "share")
    .mockResolvedValue({ action: "dismissedAction" });

  await services.sharing.shareText({ title: "Receipt", text: "Sent" });

  expect(share).toHaveBeenCalledWith(
    { title: "Receipt", message: "Sent" },
    { subject: "Receipt", dialogTitle: "Receipt" },
  );
});

test("moves the screen reader's focus with a focus event", () => {
  const view = {} as View;

  services.screenReader.moveFocus(view);

  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(
    view,
    "focus",
  );
});

test("queues an announcement behind the one being spoken", () => {
  services.screenReader.announceMessage("Sent");

  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ).toHaveBeenCalledWith("Sent", { queue: true });
});

test.each([
  ["preventAutoHide", "preventAutoHideAsync"],
  ["hideScreen", "hide"],
] as const)("the splash screen's %s calls %s", (method, functionName) => {
  services.splashScreen[method]();

  expect(SplashScreen[functionName]).toHaveBeenCalledTimes(1);
});

test("reports a change of the app state", () => {
  const listener = jest.fn();
  services.appState.subscribe(listener);
  const [, emitChange] = jest.mocked(AppState.addEventListener).mock.lastCall!;

  emitChange("background");

  expect(listener).toHaveBeenCalledWith("background");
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
  const props = renderPdfView();

  fireEvent(screen.root, "error", new Error(message));

  expect(props[handlerName]).toHaveBeenCalledTimes(1);
});

test("scrolling the PDF view sets no page, which would reload the file", () => {
  renderPdfView();

  fireEvent(screen.root, "pageChanged", 3, 5);

  expect(screen.root).toHaveProp("page", 1);
});

test("a new scale keeps the PDF view on the visible page", () => {
  const props = renderPdfView();
  fireEvent(screen.root, "pageChanged", 3, 5);

  screen.rerender(<services.PdfView {...props} scale={2} />);

  expect(screen.root.props).toMatchObject({ page: 3, scale: 2 });
});
