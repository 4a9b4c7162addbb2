import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { BackHandler, Platform } from "react-native";

import { findUnlabelledControls } from "../accessibility";
import { enterPin, pressButton, setUpTestApp } from "../testApp";

const SUBJECT = "Your tax assessment";
const BODY = "You get 1,200 kroner back.";
const app = setUpTestApp();

async function signInWithMessage() {
  const message = app.api.addMessage({ subject: SUBJECT, body: BODY });
  await app.signIn();
  await screen.findByText(SUBJECT);
  return message;
}

async function lockApp() {
  await act(async () => app.controls.appState.setStatus("background"));
  app.controls.clock.advanceTime(5 * 60_000);
  await act(async () => app.controls.appState.setStatus("active"));
}

test("a cold start renders no post before the PIN, even for a link", async () => {
  const message = await signInWithMessage();
  app.killApp();

  app.launchApp(`/message/${message.id}`);

  await screen.findByRole("heading", { name: "Enter your PIN" });
  expect(
    screen.queryByText(SUBJECT, { includeHiddenElements: true }),
  ).toBeNull();
  expect(findUnlabelledControls()).toEqual([]);
  await enterPin("Enter your PIN");
  expect(await screen.findByText(BODY)).toBeOnTheScreen();
});

test("an expired token with no network shows cached post after the PIN", async () => {
  await signInWithMessage();
  await app.setOnline(false);
  app.api.state.accessTokens.clear();

  await app.restartApp();

  expect(await screen.findByText(SUBJECT)).toBeOnTheScreen();
  expect(screen.getByText(/Showing post saved/)).toBeOnTheScreen();
});

test("the lock hides an open sheet, and the unlock returns to it", async () => {
  await signInWithMessage();
  await pressButton(/switch mailbox/);
  await screen.findByText("Inger Holm");

  await lockApp();

  expect(screen.queryByText("Inger Holm")).toBeNull();
  expect(screen.queryByText(SUBJECT)).toBeNull();
  await enterPin("Enter your PIN");
  expect(await screen.findByText("Inger Holm")).toBeOnTheScreen();
});

test("the unlock returns to the draft", async () => {
  await app.signIn();
  await pressButton("Write");
  fireEvent.changeText(await screen.findByLabelText("Subject"), "My appeal");

  await lockApp();

  expect(screen.queryByDisplayValue("My appeal")).toBeNull();
  await enterPin("Enter your PIN");
  expect(await screen.findByDisplayValue("My appeal")).toBeOnTheScreen();
});

test("a link under the lock opens its letter only after the PIN", async () => {
  const message = await signInWithMessage();
  await lockApp();

  await act(async () => router.push(`/message/${message.id}`));
  await enterPin("Enter your PIN", "1111");
  await screen.findByText("Wrong PIN. 4 attempts left.");

  expect(app.countRequests("GET /messages/{id}")).toBe(0);
  expect(message.openedAt).toBeNull();
  await enterPin("Enter your PIN");
  expect(await screen.findByText(BODY)).toBeOnTheScreen();
});

if (Platform.OS === "android") {
  test("Back leaves the app and does not dismiss the lock", async () => {
    await app.signIn();
    const addListener = jest.spyOn(BackHandler, "addEventListener");
    const exitApp = jest.spyOn(BackHandler, "exitApp").mockReturnValue();
    await lockApp();

    const [, handleBack] = addListener.mock.lastCall;

    expect(handleBack()).toBe(true);
    expect(exitApp).toHaveBeenCalled();
    expect(screen.getByText("Enter your PIN")).toBeOnTheScreen();
  });
}

test("the app switcher shows a cover", async () => {
  await app.signIn();

  await act(async () => app.controls.appState.setStatus("inactive"));
  expect(screen.getByTestId("privacy-cover")).toBeOnTheScreen();

  await act(async () => app.controls.appState.setStatus("active"));
  expect(screen.queryByTestId("privacy-cover")).toBeNull();
});

describe("with biometric unlock", () => {
  beforeEach(async () => {
    await app.signIn();
    app.controls.biometrics.setAvailableKind("fingerprint");
    await act(async () => router.push("/settings"));
    const name = "Unlock with your fingerprint";
    fireEvent.press(await screen.findByRole("switch", { name }));
    await screen.findByRole("switch", { name, checked: true });
  });

  test("a cold start needs no PIN", async () => {
    app.killApp();
    app.launchApp();

    expect(
      await screen.findByRole("heading", { name: "Inbox" }),
    ).toBeOnTheScreen();
  });

  test("a changed enrolment asks for the PIN, and says why", async () => {
    app.controls.biometrics.changeEnrolment();

    await lockApp();

    expect(await screen.findByText(/have changed/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /fingerprint/ })).toBeNull();
  });
});

test("Forgot your PIN? leads through eID to a new PIN", async () => {
  await app.signIn();
  await lockApp();

  await pressButton("Forgot your PIN?");
  await pressButton("Sign in with eID");
  await enterPin("Choose a PIN", "1379");
  await enterPin("Repeat your PIN", "1379");

  await waitFor(() =>
    expect(screen.getByRole("heading", { name: "Inbox" })).toBeOnTheScreen(),
  );
});
