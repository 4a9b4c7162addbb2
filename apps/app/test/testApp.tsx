import { join } from "node:path";

import { timeoutManager } from "@tanstack/react-query";
import {
  act,
  cleanupAsync,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
  within,
} from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { requireContext } from "expo-router/internal/testing";
import { Platform } from "react-native";

import {
  type ApiServer,
  startApiServer,
} from "../../../dev/api-server/startApiServer";
import {
  createFakeServices,
  type FakeDevice,
} from "../../../dev/services/createFakeServices";
import { i18n } from "../lib/i18n";
import { ServicesProvider } from "../lib/platform/ServicesProvider";
import { findUnlabelledControls } from "./accessibility";

export const PIN = "2580";
export const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

// An unmounted query's garbage collection timer would keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

const ROUTES = requireContext(join(__dirname, "../app"));
// Transforming the routes can take a minute, which no test's timeout should include.
for (const routePath of ROUTES.keys()) ROUTES(routePath);

// React Native loads components lazily, and a cold transform blocks the wait.
configure({ asyncUtilTimeout: 45_000 });

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole("button", { name }));
}

export async function selectTab(name: string) {
  // On iOS a tab is a button, and a folder can have the same name.
  const tabBar = await waitFor(() =>
    screen.UNSAFE_getByProps({ role: "tablist" }),
  );
  fireEvent.press(await within(tabBar).findByRole(TAB_ROLE, { name }));
}

export function findHeading(name: string | RegExp) {
  return screen.findByRole("heading", { name });
}

export async function enterPin(heading: string, pin = PIN) {
  await findHeading(heading);
  // One query for all keys, because nearly every test enters a PIN.
  const keys = await screen.findAllByLabelText(/^\d$/);
  const keysByDigit = new Map(
    keys.map((key) => [key.props.accessibilityLabel, key]),
  );
  for (const digit of pin) fireEvent.press(keysByDigit.get(digit)!);
}

/**
 * The whole app on a fake device, against a fresh API stand-in for each test.
 * Call it once, at the top of a file in flows/.
 */
export function setUpTestApp() {
  let api: ApiServer;
  let device: FakeDevice;
  let isLaunched = false;

  function createDevice(options = {}) {
    device = createFakeServices({
      apiUrl: api.url,
      device: { platform: Platform.OS },
      ...options,
    });
  }

  function launchApp(location = "/") {
    render(
      <ServicesProvider services={device.services}>
        <ExpoRoot context={ROUTES} location={location} />
      </ServicesProvider>,
    );
    isLaunched = true;
  }

  /** Ends the process; what the device has stored stays. */
  function killApp() {
    screen.unmount();
    isLaunched = false;
    createDevice({ storage: device.storage });
  }

  beforeEach(async () => {
    // Responses arrive over real HTTP at any time, so no act() can enclose them.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    api = await startApiServer();
    createDevice();
    await i18n.changeLanguage("en");
  });

  afterEach(async () => {
    // Covers every screen and state in which a test ends.
    const unlabelledControls = isLaunched ? findUnlabelledControls() : [];
    isLaunched = false;
    await cleanupAsync();
    jest.restoreAllMocks();
    jest.clearAllMocks();
    await api.close();
    expect(unlabelledControls).toEqual([]);
  });

  return {
    get api() {
      return api;
    },
    get controls() {
      return device.controls;
    },
    get storage() {
      return device.storage;
    },
    get services() {
      return device.services;
    },
    /** Replaces the device before launch, with options for `createFakeServices`. */
    createDevice,
    launchApp,
    killApp,
    /** From a fresh install to the Inbox. */
    async signIn() {
      device.controls.push.setPermissionStatus("granted");
      launchApp();
      await pressButton("Sign in with eID");
      await enterPin("Choose a PIN");
      await enterPin("Repeat your PIN");
      await findHeading("Inbox");
    },
    /** A cold start, up to and including the PIN. */
    async restartApp(location = "/") {
      killApp();
      launchApp(location);
      await enterPin("Enter your PIN");
    },
    /** Airplane mode: the device knows, and no request arrives. */
    async setOnline(isOnline: boolean) {
      api.setReachable(isOnline);
      await act(async () => device.controls.network.setOnline(isOnline));
    },
    countRequests(route: string) {
      return api.requests.filter((request) => request.route === route).length;
    },
  };
}
