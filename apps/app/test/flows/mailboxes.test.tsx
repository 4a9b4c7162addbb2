import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { addMailbox } from "../../../../dev/api-server/state";
import {
  findRow,
  pullToRefresh,
  queryRow,
  switchMailbox,
} from "../mailQueries";
import { pressButton, setUpTestApp } from "../testApp";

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

    await app.restartApp();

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
    expect(screen.getByText("Error code MAIL-02")).toBeVisible();
    await pressButton("OK");
    await findRow("Own letter");
    app.killApp();
    expect(app.controls.files.listPaths()).toEqual([]);
    expect(
      JSON.stringify(app.controls.cacheStorage.getEncryptedEntries()),
    ).not.toMatch(/Pension|Inger/);
  });
});
