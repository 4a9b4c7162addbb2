import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { addMailbox } from "../../../../dev/api-server/state";
import { findUnlabelledControls } from "../accessibility";
import {
  findRow,
  pullToRefresh,
  queryRow,
  switchMailbox,
} from "../mailQueries";
import { findHeading, pressButton, setUpTestApp, TAB_ROLE } from "../testApp";

const LIST_ROUTE = "GET /mailboxes/{id}/messages";

const app = setUpTestApp();

async function signInWithTwoMailboxes() {
  const mailboxId = app.api.state.mailboxes[2].id;
  app.api.addMessage({ subject: "Own letter" });
  app.api.addMessage({
    subject: "Pension",
    mailboxId,
    files: [{ fileName: "Pension.pdf" }],
  });
  await app.signIn();
  await findRow("Own letter");
  return mailboxId;
}

describe("other mailboxes", () => {
  test("acceptance check 9: a delegated mailbox lists its post, says Reading access only and hides Write", async () => {
    await signInWithTwoMailboxes();
    expect(screen.getByRole("button", { name: "Write" })).toBeOnTheScreen();

    await switchMailbox("Inger Holm");

    const row = await findRow("Pension");
    expect(screen.getByText("Reading access only")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Write" })).toBeNull();
    expect(row.props.accessibilityActions).toEqual([
      { name: "flag", label: "Flag" },
      { name: "select", label: "Select" },
    ]);
  });

  test("the previous mailbox's post is gone in the render that shows the new name", async () => {
    await signInWithTwoMailboxes();
    app.api.holdNextResponse(LIST_ROUTE);

    await switchMailbox("Inger Holm");

    expect(
      screen.getByRole("button", { name: "Inger Holm, switch mailbox" }),
    ).toBeOnTheScreen();
    expect(
      screen.queryByText("Own letter", { includeHiddenElements: true }),
    ).toBeNull();
  });

  test("a late response for another mailbox never shows", async () => {
    const mailboxId = await signInWithTwoMailboxes();
    const releaseResponse = app.api.holdNextResponse(LIST_ROUTE);
    await switchMailbox("Inger Holm");
    await waitFor(() =>
      expect(app.api.requests.map(({ url }) => url).join()).toContain(
        `${mailboxId}/messages?folder=inbox`,
      ),
    );

    await switchMailbox("Mette Holm");
    releaseResponse();
    app.api.addMessage({ subject: "New letter" });
    await pullToRefresh();

    await findRow("New letter");
    expect(queryRow("Pension")).toBeNull();
  });

  test("the choice of mailbox survives a restart", async () => {
    await signInWithTwoMailboxes();
    await switchMailbox("Inger Holm");

    await app.restart();

    expect(await findRow("Pension")).toBeOnTheScreen();
  });

  test("the switcher finds one of 500 mailboxes without mounting them all", async () => {
    for (let index = 0; index < 500; index++) {
      addMailbox(app.api.state, {
        ownerName: `Bageri ${index}`,
        ownerType: "organisation",
      });
    }
    await app.signIn();
    await pressButton(/switch mailbox$/);
    const searchField = await screen.findByLabelText("Search mailboxes");
    expect(screen.getAllByText(/^Bageri/).length).toBeLessThan(40);

    fireEvent.changeText(searchField, "499");
    await pressButton(/^Bageri 499/);

    expect(
      await screen.findByRole("button", { name: "Bageri 499, switch mailbox" }),
    ).toBeOnTheScreen();
  });

  test("a revoked grant deletes the mailbox's post, explains and returns to the own Inbox", async () => {
    const mailboxId = await signInWithTwoMailboxes();
    await switchMailbox("Inger Holm");
    fireEvent.press(await findRow("Pension"));
    await pressButton(/^Pension\.pdf/);
    await waitFor(() =>
      expect(app.controls.files.listPaths().join()).toContain(mailboxId),
    );

    app.api.state.mailboxes.splice(2, 1);
    await app.setOnline(false);
    await app.setOnline(true);

    await screen.findByText(/no longer read the post of Inger Holm/);
    await pressButton("OK");
    await findRow("Own letter");
    app.kill();
    expect(app.controls.files.listPaths()).toEqual([]);
    expect(
      JSON.stringify(app.controls.cacheStorage.getEncryptedEntries()),
    ).not.toMatch(/Pension|Inger/);
  });
});

describe("on a tablet", () => {
  const phoneWindow = Dimensions.get("window");

  async function resizeWindow(width: number) {
    await act(async () =>
      Dimensions.set({ window: { ...phoneWindow, width } }),
    );
  }

  afterEach(() => resizeWindow(phoneWindow.width));

  async function openOwnLetter(width: number) {
    await resizeWindow(width);
    await signInWithTwoMailboxes();
    fireEvent.press(await findRow("Own letter"));
    await screen.findByRole("heading", { name: "Own letter" });
  }

  test("resizing in either direction keeps the open letter", async () => {
    await openOwnLetter(390);

    await resizeWindow(820);
    expect(await findRow("Own letter")).toBeSelected();
    expect(
      screen.getByRole("heading", { name: "Own letter" }),
    ).toBeOnTheScreen();

    await resizeWindow(390);
    await screen.findByRole("button", { name: "Back" });
    expect(
      screen.getByRole("heading", { name: "Own letter" }),
    ).toBeOnTheScreen();
  });

  test.each([
    [390, 820],
    [820, 390],
  ])(
    "resizing from %i to %i points keeps a letter's open dialog",
    async (initialWidth, width) => {
      await openOwnLetter(initialWidth);
      await pressButton("Move");
      await pressButton("New folder");
      fireEvent.changeText(await screen.findByLabelText("Folder name"), "Tax");

      await resizeWindow(width);

      expect(screen.getByDisplayValue("Tax")).toBeOnTheScreen();
    },
  );

  test("a letter that is moved from a sheet after a resize closes", async () => {
    await openOwnLetter(390);
    await pressButton("Move");
    await resizeWindow(820);

    await pressButton("Archive");

    expect(await findHeading("No letter is open")).toBeOnTheScreen();
  });

  test("resizing in either direction keeps an open reply", async () => {
    await openOwnLetter(1180);
    await pressButton("Reply");
    fireEvent.changeText(await screen.findByLabelText("Message"), "I object.");

    await resizeWindow(390);
    expect(screen.getByDisplayValue("I object.")).toBeOnTheScreen();

    await resizeWindow(1180);
    expect(screen.getByDisplayValue("I object.")).toBeOnTheScreen();
  });

  test("switching mailbox closes the open letter", async () => {
    await openOwnLetter(820);

    await switchMailbox("Inger Holm");

    expect(
      screen.getByRole("heading", { name: "No letter is open" }),
    ).toBeOnTheScreen();
  });

  test("from 1,024 points a labelled sidebar replaces the tab bar", async () => {
    await resizeWindow(1024);
    await signInWithTwoMailboxes();

    expect(
      await screen.findByRole("button", { name: "Inbox, 1 unread" }),
    ).toBeSelected();
    expect(screen.queryByRole(TAB_ROLE, { name: "Folders" })).toBeNull();
    expect(findUnlabelledControls()).toEqual([]);
  });
});
