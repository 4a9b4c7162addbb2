import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { getFolderId } from "../../../../dev/api-server/state";
import { findRow, pullToRefresh, queryRow, runRowAction } from "../mailQueries";
import { pressButton, selectTab, setUpTestApp } from "../testApp";

const CHANGE_ROUTE = "PATCH /messages/{id}";

const app = setUpTestApp();

async function signInWithMessage(subject = "Pension") {
  const message = app.api.addMessage({ subject });
  await app.signIn();
  await findRow(subject);
  return message;
}

function waitForFlag(isFlagged: boolean) {
  const name = isFlagged ? /Pension, [^,]+, Flagged$/ : /Pension, [^,]+$/;
  return screen.findByRole("button", { name });
}

test("a swipe flags the letter before the server answers", async () => {
  await signInWithMessage();
  app.api.holdNextResponse(CHANGE_ROUTE);

  fireEvent(await findRow("Pension"), "swipeableWillOpen", "right");

  expect(await waitForFlag(true)).toBeOnTheScreen();
});

test("a refused flag rolls back with a coded error", async () => {
  await signInWithMessage();
  app.api.refuseNext(CHANGE_ROUTE, "internal_error");

  await runRowAction("Pension", "flag");

  await screen.findByText(/SERVER-01/);
  expect(await waitForFlag(false)).toBeOnTheScreen();
});

test("a layout event that arrives after its row is deleted is ignored", async () => {
  await signInWithMessage();
  const { onLayout } = screen.UNSAFE_root.find(
    ({ type, props }) => typeof type === "string" && props.index === 0,
  ).props;
  const event = { nativeEvent: { layout: { width: 400, height: 80 } } };

  await runRowAction("Pension", "trash");
  await screen.findByText("Letter moved to Trash");

  expect(() => onLayout(event)).not.toThrow();
});

test("rapid toggles end in the last state", async () => {
  const message = await signInWithMessage();
  const releaseResponse = app.api.holdNextResponse(CHANGE_ROUTE);

  for (const isFlagged of [true, false, true, false]) {
    await runRowAction("Pension", isFlagged ? "flag" : "unflag");
    await waitForFlag(isFlagged);
  }
  releaseResponse();

  await waitFor(() => expect(app.countRequests(CHANGE_ROUTE)).toBe(4));
  expect(message.flagged).toBe(false);
  expect(await waitForFlag(false)).toBeOnTheScreen();
});

test("a refetch that started before a flag does not revert it", async () => {
  const message = await signInWithMessage();
  app.api.addMessage({ subject: "New letter" });
  const releaseList = app.api.holdNextResponse("GET /mailboxes/{id}/messages");
  await pullToRefresh();
  await screen.findByRole("button", { name: "Unread, 2" });

  await runRowAction("Pension", "flag");
  await waitFor(() => expect(message.flagged).toBe(true));
  releaseList();

  await findRow("New letter");
  expect(await findRow("Pension")).toHaveAccessibleName(/Flagged/);
});

test("a flag made offline survives a restart and is sent on reconnect", async () => {
  const message = await signInWithMessage();
  await app.setOnline(false);
  await runRowAction("Pension", "flag");

  await app.restartApp();
  await waitForFlag(true);
  expect(message.flagged).toBe(false);
  await app.setOnline(true);

  await waitFor(() => expect(message.flagged).toBe(true));
});

test("Undo returns a selection that one request deleted", async () => {
  const messages = [
    app.api.addMessage({ subject: "Tax" }),
    await signInWithMessage(),
  ];
  fireEvent(await findRow("Tax"), "longPress");
  fireEvent.press(screen.getByRole("checkbox", { name: /Pension/ }));

  await pressButton("Delete");
  await screen.findByText("2 letters moved to Trash");
  expect(app.countRequests("PATCH /mailboxes/{id}/messages")).toBe(1);
  expect(queryRow("Tax")).toBeNull();
  await pressButton("Undo");

  await screen.findByText("2 letters moved to Inbox");
  expect(messages.map(({ trashedAt }) => trashedAt)).toEqual([null, null]);
  expect(await findRow("Tax")).toBeOnTheScreen();
});

test("a letter that cannot be deleted offline returns to the list", async () => {
  await signInWithMessage();
  await screen.findByRole("button", { name: "Unread, 1" });
  await app.setOnline(false);

  await runRowAction("Pension", "trash");

  await screen.findByText(/NET-01/);
  expect(await findRow("Pension")).toBeOnTheScreen();
});

describe("in Trash", () => {
  async function openTrash() {
    const message = app.api.addMessage({
      subject: "Pension",
      folderId: getFolderId(app.api.state, "trash"),
      restoreFolderId: getFolderId(app.api.state, "archive"),
      trashedAt: new Date().toISOString(),
    });
    await app.signIn();
    await selectTab("Folders");
    await pressButton(/^Trash/);
    return message;
  }

  test("Restore returns a letter to the folder that it came from", async () => {
    const message = await openTrash();

    await runRowAction("Pension", "restore");

    await screen.findByText("Letter moved to Archive");
    expect(message.folderId).toBe(getFolderId(app.api.state, "archive"));
  });

  test("deleting for good waits for a confirmation", async () => {
    await openTrash();

    await runRowAction("Pension", "purge");
    await screen.findByRole("heading", {
      name: "Delete this letter for good?",
    });
    expect(app.api.state.messages).toHaveLength(1);
    await pressButton("Delete for good");

    await screen.findByText("Letter deleted for good");
    expect(app.api.state.messages).toEqual([]);
  });
});
