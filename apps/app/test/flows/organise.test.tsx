import {
  fireEvent,
  screen,
  waitFor,
  within,
} from "@testing-library/react-native";

import { addFolder } from "../../../../dev/api-server/state";
import { findUnlabelledControls } from "../accessibility";
import { findRow, runRowAction } from "../mailQueries";
import { pressButton, selectTab, setUpTestApp } from "../testApp";

const app = setUpTestApp();

const inDays = (dayCount) =>
  new Date(Date.now() + dayCount * 86_400_000).toISOString();

async function typeFolderName(name) {
  fireEvent.changeText(await screen.findByLabelText("Folder name"), name);
}

async function searchFor(text) {
  await selectTab("Search");
  fireEvent.changeText(await screen.findByLabelText("Search your post"), text);
}

describe("folders", () => {
  test("acceptance check 8: a deleted folder's 3 messages appear in the Inbox", async () => {
    const { id: folderId } = addFolder(app.api.state, "Tax");
    for (const number of [1, 2, 3]) {
      app.api.addMessage({ subject: `Assessment ${number}`, folderId });
    }
    await app.signIn();
    await selectTab("Folders");
    await pressButton("Edit Tax");
    await pressButton("Delete folder");
    await screen.findByText("Delete “Tax”?");
    await pressButton("Delete folder");
    await screen.findByText("Folder deleted. 3 letters moved to the Inbox");

    await selectTab("Inbox");
    await waitFor(() =>
      expect(screen.getAllByText(/^Assessment/)).toHaveLength(3),
    );
  });

  test("shows a taken name beside the field and keeps the text", async () => {
    addFolder(app.api.state, "Tax");
    await app.signIn();
    await selectTab("Folders");
    await pressButton("New folder");
    await typeFolderName("TAX");
    await pressButton("Create folder");
    await screen.findByText("A folder already has this name. Choose another.");
    expect(screen.getByDisplayValue("TAX")).toBeOnTheScreen();
  });

  test("renames a folder", async () => {
    addFolder(app.api.state, "Tax");
    await app.signIn();
    await selectTab("Folders");
    await pressButton("Edit Tax");
    await pressButton("Rename");
    await typeFolderName(" House ");
    await pressButton("Rename");
    expect(
      await screen.findByRole("button", { name: "Edit House" }),
    ).toBeOnTheScreen();
  });

  test("moves a letter into a folder that the Move sheet creates", async () => {
    const message = app.api.addMessage({ subject: "Building permit" });
    await app.signIn();
    await runRowAction("Building permit", "move");
    await pressButton("New folder");
    await typeFolderName("House");
    await pressButton("Create and move");
    await screen.findByText("Letter moved to House");
    expect(message.folderId).toBe(app.api.state.folders.at(-1).id);
  });

  test("offers no editing in a read-only mailbox", async () => {
    addFolder(app.api.state, "Pension", app.api.state.mailboxes[2].id);
    await app.signIn();
    await selectTab("Folders");
    await pressButton(/switch mailbox/);
    fireEvent.press(await screen.findByText("Inger Holm"));
    await screen.findByRole("button", { name: "Pension" });
    expect(
      screen.queryByRole("button", { name: /New folder|Edit Pension/ }),
    ).toBeNull();
  });
});

describe("search", () => {
  beforeEach(() => {
    app.api.addMessage({ subject: "Årsopgørelse 2026" });
    app.api.addMessage({
      subject: "Waste collection",
      body: "Din opgørelse er vedlagt",
    });
  });

  test("announces the number of results", async () => {
    await app.signIn();
    await searchFor("opgørelse");
    await waitFor(() =>
      expect(app.controls.screenReader.getAnnouncements()).toContain(
        "2 results",
      ),
    );
  });

  test("searches cached headers offline, and says so", async () => {
    await app.signIn();
    await findRow("Waste collection");
    await app.setOnline(false);
    await searchFor("opgørelse");
    await screen.findByText("1 result");
    expect(
      screen.getByText(/Searching only subjects and senders/),
    ).toBeOnTheScreen();
  });
});

describe("Upcoming", () => {
  const findCardItems = () =>
    screen.findAllByRole("button", { name: /^In \d+ days, / });

  test("shows the three soonest items, and the rest with Show all", async () => {
    for (const days of [20, 5, 15, 10]) {
      app.api.addMessage({
        subject: `Due ${days}`,
        replyDeadline: inDays(days),
      });
    }
    await app.signIn();
    const titles = (await findCardItems()).map(
      (item) => within(item).getByText(/^Due/).props.children,
    );
    expect(titles).toEqual(["Due 5", "Due 10", "Due 15"]);

    await pressButton("Show all");
    await waitFor(async () => expect(await findCardItems()).toHaveLength(4));
  });

  test("is absent when the only deadline is answered", async () => {
    app.api.addMessage({
      subject: "Hearing",
      replyDeadline: inDays(5),
      repliedAt: inDays(-1),
    });
    await app.signIn();
    await findRow("Hearing");
    await waitFor(() =>
      expect(app.countRequests("GET /mailboxes/{id}/upcoming")).toBe(1),
    );
    expect(screen.queryByText("Upcoming")).toBeNull();
  });
});

test("every control of Folders and Search has a role and a label", async () => {
  const { id: folderId } = addFolder(app.api.state, "Tax");
  app.api.addMessage({ subject: "Assessment", folderId });
  await app.signIn();

  await selectTab("Folders");
  await screen.findByRole("button", { name: "Edit Tax" });
  const unlabelledControls = findUnlabelledControls();
  await pressButton(/^Tax/);
  await findRow("Assessment");
  unlabelledControls.push(...findUnlabelledControls());
  await searchFor("assess");
  await screen.findByText("1 result");
  expect([...unlabelledControls, ...findUnlabelledControls()]).toEqual([]);
});
