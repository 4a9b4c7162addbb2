import { act, screen, waitFor } from "@testing-library/react-native";

import { findUnlabelledControls } from "../accessibility";
import { enterPin, findHeading, pressButton, setUpTestApp } from "../testApp";

const app = setUpTestApp();

async function signInAndChoosePin(buttonName = "Sign in with eID") {
  await pressButton(buttonName);
  await enterPin("Choose a PIN");
  await enterPin("Repeat your PIN");
}

async function signInAsMinor() {
  app.api.state.nextLogin = "minor";
  app.controls.push.setPermissionStatus("granted");
  app.launchApp();
  await signInAndChoosePin();
  await findHeading("You are under 15");
}

test("acceptance check 1: the first sign-in and a PIN lead to the Inbox", async () => {
  app.api.addMessage({ subject: "Your tax assessment" });
  app.controls.biometrics.setAvailableKind("face");
  app.launchApp();
  await findHeading("Your post from public authorities");
  expect(findUnlabelledControls()).toEqual([]);

  await signInAndChoosePin();
  await pressButton("Turn on");
  await pressButton("Turn on notifications");

  expect(await screen.findByText("Your tax assessment")).toBeOnTheScreen();
  expect(app.controls.biometrics.isBound()).toBe(true);
  await waitFor(() =>
    expect(app.api.state.devices.at(-1).settings).toMatchObject({
      pushToken: app.controls.push.getToken(),
    }),
  );
});

test("a failed sign-in shows a code, and the retry uses the same eID", async () => {
  app.launchApp();
  app.controls.signInBrowser.queueResult({
    status: "error",
    errorCode: "eid_unavailable",
  });

  await pressButton("Use the older eID");
  expect(await screen.findByText(/AUTH-04/)).toBeOnTheScreen();
  await pressButton("Try again");

  await findHeading("Choose a PIN");
  expect(app.api.state.users.citizen.eidMethod).toBe("legacy");
});

test("two different PINs start the setup over", async () => {
  app.launchApp();
  await pressButton("Sign in with eID");
  await enterPin("Choose a PIN");

  await enterPin("Repeat your PIN", "1111");

  expect(await screen.findByText(/did not match/)).toBeOnTheScreen();
  expect(await findHeading("Choose a PIN")).toBeOnTheScreen();
});

test("the language chosen on Welcome survives a restart", async () => {
  app.launchApp();
  await pressButton("Dansk");

  app.killApp();
  app.launchApp();

  expect(await findHeading("Din post fra det offentlige")).toBeOnTheScreen();
});

test("a rendering error is reported and offers a retry", async () => {
  const { device, crashReporter } = app.services;
  const consoleError = jest.spyOn(console, "error").mockReturnValue();
  const recordError = jest.spyOn(crashReporter, "recordError");
  const error = new Error("A defect");
  jest.spyOn(device, "getPreferredLanguage").mockImplementationOnce(() => {
    throw error;
  });

  app.launchApp();
  await screen.findByText("Error code APP-01");
  consoleError.mockRestore();
  await pressButton("Try again");

  await findHeading("Your post from public authorities");
  expect(recordError).toHaveBeenCalledWith("APP-01", error);
});

test("acceptance check 2: the under-15 notice appears once, before the Inbox", async () => {
  await signInAsMinor();
  expect(
    screen.queryByText("Inbox", { includeHiddenElements: true }),
  ).toBeNull();

  await pressButton("I understand");
  await findHeading("Inbox");
  await app.restartApp();

  await findHeading("Inbox");
  expect(screen.queryByText("You are under 15")).toBeNull();
});

test("the Inbox banner reopens the under-15 notice", async () => {
  await signInAsMinor();
  await pressButton("I understand");

  await pressButton(/Under 15/);

  expect(await findHeading("You are under 15")).toBeOnTheScreen();
});

test("a refused renewal returns to Sign-in, and a minor then sees the notice again", async () => {
  await signInAsMinor();
  await pressButton("I understand");
  app.api.state.refreshTokens.clear();
  await app.restartApp();

  expect(await screen.findByText(/AUTH-07/)).toBeOnTheScreen();
  await pressButton("Sign in with eID");

  expect(await findHeading("You are under 15")).toBeOnTheScreen();
});

test("acceptance check 12: a blocked device is wiped on resume and explains why", async () => {
  app.api.addMessage({ subject: "Your tax assessment" });
  await app.signIn();
  await screen.findByText("Your tax assessment");
  const device = app.api.state.devices.at(-1);
  await act(async () => app.controls.appState.setStatus("background"));
  expect(
    JSON.stringify(app.controls.cacheStorage.getEncryptedEntries()),
  ).toMatch("Your tax assessment");
  device.blocked = true;

  await act(async () => app.controls.appState.setStatus("active"));

  await findHeading("This device is blocked");
  expect(screen.getByText("Error code DEVICE-01")).toBeOnTheScreen();
  expect(findUnlabelledControls()).toEqual([]);
  await waitFor(() =>
    expect(app.controls.secureStorage.getEntries()).toEqual({}),
  );
  expect(device.wipeConfirmed).toBe(true);
  expect(app.controls.cacheStorage.getEncryptedEntries()).toEqual({});
  expect(app.controls.push.getBadgeCount()).toBe(0);
});
