import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";

import { addMailbox } from "../../../../dev/api-server/state";
import { findUnlabelledControls } from "../accessibility";
import { enterPin, findHeading, pressButton, setUpTestApp } from "../testApp";

const app = setUpTestApp();

async function openSettings() {
  await act(async () => router.navigate("/settings"));
  await findHeading("Settings");
}

async function toggleSwitch(name: string | RegExp) {
  fireEvent.press(await screen.findByRole("switch", { name, disabled: false }));
}

function getDeviceSettings() {
  return app.api.state.devices.at(-1).settings;
}

describe("Settings", () => {
  beforeEach(async () => {
    await app.signIn();
    await openSettings();
  });

  test("the notification toggles reach the server", async () => {
    await toggleSwitch(/Reminders/);
    expect(findUnlabelledControls()).toEqual([]);
    await pressButton(/Mailboxes/);
    await toggleSwitch("Inger Holm");
    expect(findUnlabelledControls()).toEqual([]);

    await waitFor(() =>
      expect(getDeviceSettings()).toMatchObject({
        remindersEnabled: false,
        mutedMailboxIds: [app.api.state.mailboxes[2].id],
      }),
    );
  });

  test("a denied permission shows that notifications are off", async () => {
    app.controls.push.setPermissionStatus("denied");
    await act(async () => app.controls.appState.setStatus("active"));

    await screen.findByText(/Notifications are off/);
    await pressButton(/Open settings/i);

    expect(app.controls.links.getSystemSettingsOpenCount()).toBe(1);
  });

  test("changing the PIN takes the current one first", async () => {
    await pressButton("Change PIN");
    await enterPin("Enter your current PIN", "1111");
    await screen.findByText("Wrong PIN. 4 attempts left.");
    await enterPin("Enter your current PIN");
    await enterPin("Choose a new PIN", "1379");
    await enterPin("Repeat your PIN", "1379");
    await screen.findByText("Your PIN has been changed");

    app.killApp();
    app.launchApp();
    await enterPin("Enter your PIN", "1379");

    expect(await findHeading("Inbox")).toBeOnTheScreen();
  });

  test("the Security page shows the eID, the devices and the portal", async () => {
    await pressButton(/^Security/);

    expect(await screen.findByText("This device")).toBeOnTheScreen();
    expect(screen.getByText("Blocked")).toBeOnTheScreen();
    expect(screen.getByText("The current eID")).toBeOnTheScreen();
    await screen.findByText("https://kuvert.example/portal");
    expect(findUnlabelledControls()).toEqual([]);
  });

  test("the support dialog calls the support number", async () => {
    await pressButton("Contact support");
    await pressButton("Call support");

    expect(app.controls.links.getOpenedUrls()).toEqual(["tel:+4570000000"]);
  });
});

describe("sign-out", () => {
  test("warns about a draft that is only on the device", async () => {
    await app.signIn();
    await app.setOnline(false);
    await pressButton("Write");
    fireEvent.changeText(await screen.findByLabelText("Subject"), "My appeal");
    await app.restartApp("/settings");

    await pressButton("Sign out");

    expect(await screen.findByText(/1 draft is saved only/)).toBeOnTheScreen();
  });

  test("the next user starts in their own Inbox", async () => {
    app.api.addMessage({ subject: "Your tax assessment" });
    await app.signIn();
    await screen.findByText("Your tax assessment");
    await openSettings();
    await pressButton("Sign out");
    await findHeading("Sign out?");
    await pressButton("Sign out");

    app.api.state.nextLogin = "minor";
    await pressButton("Sign in with eID");
    await enterPin("Choose a PIN");
    await enterPin("Repeat your PIN");
    await pressButton("I understand");

    expect(await screen.findByText("No post yet")).toBeOnTheScreen();
    expect(
      screen.queryByText(/Your tax assessment|Mette/, {
        includeHiddenElements: true,
      }),
    ).toBeNull();
  });
});

describe("a push", () => {
  const createPush = (mailboxName) => ({ title: "New post", mailboxName });

  test("in the foreground refreshes the list and the badge", async () => {
    await app.signIn();
    await screen.findByText("No post yet");
    await screen.findByRole("button", { name: /switch mailbox/ });
    app.api.addMessage({ subject: "Your tax assessment" });

    await act(async () =>
      app.controls.push.emitNotification(createPush("Mette Holm")),
    );

    expect(await screen.findByText("Your tax assessment")).toBeOnTheScreen();
    await waitFor(() => expect(app.controls.push.getBadgeCount()).toBe(1));
  });

  test("that launched the app opens its mailbox after the PIN", async () => {
    const mailboxId = app.api.state.mailboxes[2].id;
    app.api.addMessage({ mailboxId, subject: "Your pension" });
    await app.signIn();
    app.killApp();
    app.controls.push.openNotification(createPush("Inger Holm"));

    app.launchApp();
    await enterPin("Enter your PIN");

    expect(await screen.findByText("Your pension")).toBeOnTheScreen();
  });

  test("with an ambiguous name opens the switcher above the Inbox", async () => {
    addMailbox(app.api.state, { ownerName: "Inger Holm" });
    await app.signIn();
    await openSettings();

    await act(async () =>
      app.controls.push.openNotification(createPush("Inger Holm")),
    );

    expect(await findHeading("Mailboxes")).toBeOnTheScreen();
    await pressButton(/^Mette Holm, Your/);
    expect(await findHeading("Inbox")).toBeOnTheScreen();
  });
});
