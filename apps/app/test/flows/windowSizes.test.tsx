import { act, fireEvent, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { findRow, switchMailbox } from "../mailQueries";
import { findHeading, pressButton, setUpTestApp, TAB_ROLE } from "../testApp";

const DEFAULT_WINDOW = Dimensions.get("window");

const app = setUpTestApp();

async function resizeWindow(width: number, fontScale = 1) {
  await act(async () =>
    Dimensions.set({ window: { ...DEFAULT_WINDOW, width, fontScale } }),
  );
}

afterEach(() => resizeWindow(DEFAULT_WINDOW.width, DEFAULT_WINDOW.fontScale));

async function signInWithMessage() {
  app.api.addMessage({ subject: "Tax return" });
  await app.signIn();
  await findRow("Tax return");
}

describe("on a tablet", () => {
  async function openMessage(width: number) {
    await resizeWindow(width);
    await signInWithMessage();
    fireEvent.press(await findRow("Tax return"));
    await screen.findByRole("heading", { name: "Tax return" });
  }

  test("resizing in either direction keeps the open letter", async () => {
    await openMessage(390);

    await resizeWindow(820);
    expect(await findRow("Tax return")).toBeSelected();
    expect(
      screen.getByRole("heading", { name: "Tax return" }),
    ).toBeOnTheScreen();

    await resizeWindow(390);
    await screen.findByRole("button", { name: "Back" });
    expect(
      screen.getByRole("heading", { name: "Tax return" }),
    ).toBeOnTheScreen();
  });

  test.each([
    [390, 820],
    [820, 390],
  ])(
    "resizing from %i to %i points keeps a letter's open dialog",
    async (initialWidth, width) => {
      await openMessage(initialWidth);
      await pressButton("Move");
      await pressButton("New folder");
      fireEvent.changeText(await screen.findByLabelText("Folder name"), "Tax");

      await resizeWindow(width);

      expect(screen.getByDisplayValue("Tax")).toBeOnTheScreen();
    },
  );

  test("a letter that is moved from a sheet after a resize closes", async () => {
    await openMessage(390);
    await pressButton("Move");
    await resizeWindow(820);

    await pressButton("Archive");

    expect(await findHeading("No letter is open")).toBeOnTheScreen();
  });

  test("resizing in either direction keeps an open reply", async () => {
    await openMessage(1180);
    await pressButton("Reply");
    fireEvent.changeText(await screen.findByLabelText("Message"), "I object.");

    await resizeWindow(390);
    expect(screen.getByDisplayValue("I object.")).toBeOnTheScreen();

    await resizeWindow(1180);
    expect(screen.getByDisplayValue("I object.")).toBeOnTheScreen();
  });

  test("switching mailbox closes the open letter", async () => {
    await openMessage(820);

    await switchMailbox("Inger Holm");

    expect(
      screen.getByRole("heading", { name: "No letter is open" }),
    ).toBeOnTheScreen();
  });

  test("from 1,024 points a labelled sidebar replaces the tab bar", async () => {
    await resizeWindow(1024);
    await signInWithMessage();

    expect(
      await screen.findByRole("button", { name: "Inbox, 1 unread" }),
    ).toBeSelected();
    expect(screen.queryByRole(TAB_ROLE, { name: "Folders" })).toBeNull();
  });
});

describe("at 320 points and 200% text", () => {
  beforeEach(() => resizeWindow(320, 2));

  test("Write opens Compose", async () => {
    await app.signIn();

    await pressButton("Write");

    expect(await findHeading("New message")).toBeOnTheScreen();
  });

  test("a row hyphenates a long word, but not in its label", async () => {
    app.api.addMessage({ subject: "Ejendomsvurdering" });

    await app.signIn();

    expect(await findRow("Ejendomsvurdering")).toHaveTextContent(
      /Ejen\u00addoms\u00advur/,
    );
  });
});
