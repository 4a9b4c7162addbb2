import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { findUnlabelledControls } from "../accessibility";
import {
  addMessages,
  findRow,
  pullToRefresh,
  queryRow,
  runRowAction,
  scrollToRow,
} from "../mailQueries";
import { pressButton, setUpTestApp } from "../testApp";

const LIST_ROUTE = "GET /mailboxes/{id}/messages";

const app = setUpTestApp();

function countPageRequests() {
  return app.api.requests.filter(({ url }) => url.includes("cursor=")).length;
}

test("acceptance check 3: an opened letter shows as opened and the unread count drops by 1", async () => {
  addMessages(app.api, 2);
  await app.signIn();
  await screen.findByLabelText("Unread, 2");

  fireEvent.press(await findRow("Letter 0"));
  await screen.findByText("We have processed your case.");
  await pressButton("Back");

  await screen.findByLabelText("Unread, 1");
  expect(await findRow("Letter 0")).toHaveAccessibleName(/^Opened/);
  expect(await findRow("Letter 1")).toHaveAccessibleName(/^Unopened/);
  await waitFor(() =>
    expect(app.api.state.messages[0].openedAt).not.toBeNull(),
  );
});

test("acceptance check 11: a refresh offline says No connection and keeps the rows", async () => {
  addMessages(app.api, 1);
  await app.signIn();
  await findRow("Letter 0");
  await app.setOnline(false);

  await pullToRefresh();

  expect(await screen.findByText(/^No connection/)).toHaveTextContent(/NET-01/);
  expect(screen.getByText(/^Offline\. Showing post saved/)).toBeOnTheScreen();
  expect(queryRow("Letter 0")).toBeOnTheScreen();
});

test("a list that fails to load offers a retry", async () => {
  await app.signIn();
  await screen.findByRole("heading", { name: "No post yet" });
  addMessages(app.api, 1);
  app.api.refuseNext(LIST_ROUTE, "internal_error");

  await pressButton("Refresh");
  await screen.findAllByText(/SERVER-01/);
  fireEvent.press(screen.getAllByRole("button", { name: "Try again" })[0]);

  expect(await findRow("Letter 0")).toBeOnTheScreen();
});

test("a late response for another filter never shows", async () => {
  addMessages(app.api, 1);
  await app.signIn();
  await findRow("Letter 0");
  const releaseResponse = app.api.holdNextResponse(LIST_ROUTE);
  await pressButton(/^Unread/);
  await waitFor(() =>
    expect(app.api.requests.at(-1)?.url).toContain("filter=unread"),
  );

  await pressButton("Flagged");
  releaseResponse();
  await pullToRefresh();

  await screen.findByRole("heading", { name: "No flagged post" });
  expect(queryRow("Letter 0")).toBeNull();
});

test("a failed page has a retry", async () => {
  addMessages(app.api, 55);
  await app.signIn();
  await findRow("Letter 0");
  app.api.refuseNext(LIST_ROUTE, "internal_error");

  scrollToRow(42);
  await pressButton("Try again");

  expect(await findRow("Letter 50")).toBeOnTheScreen();
});

test("a page that fails directly after a refresh has a retry", async () => {
  addMessages(app.api, 55);
  await app.signIn();
  await findRow("Letter 0");
  scrollToRow(42);
  await findRow("Letter 50");
  const releaseRefresh = app.api.holdNextResponse(LIST_ROUTE);
  const requestCount = app.countRequests(LIST_ROUTE);
  await pullToRefresh();
  // A refresh requests the first page and the drafts from the same route.
  await waitFor(() =>
    expect(app.countRequests(LIST_ROUTE)).toBe(requestCount + 2),
  );

  app.api.refuseNext(LIST_ROUTE, "internal_error");
  releaseRefresh();

  expect(await screen.findByText("Try again")).toBeOnTheScreen();
});

test("a refresh that overlaps a page load gives no duplicate or missing row", async () => {
  addMessages(app.api, 55);
  await app.signIn();
  await findRow("Letter 0");
  const releasePage = app.api.holdNextResponse(LIST_ROUTE);
  scrollToRow(42);
  await waitFor(() => expect(countPageRequests()).toBe(1));

  app.api.addMessage({ subject: "New letter" });
  await pullToRefresh();
  await screen.findByLabelText("Unread, 56");
  releasePage();

  await findRow("Letter 51");
  for (const index of [48, 49, 50]) {
    expect(await findRow(`Letter ${index}`)).toBeOnTheScreen();
  }
});

test("a refresh of a long list requests only its first page", async () => {
  addMessages(app.api, 120);
  await app.signIn();
  await findRow("Letter 0");
  scrollToRow(45);
  await findRow("Letter 52");
  scrollToRow(0);
  await findRow("Letter 0");

  app.api.addMessage({ subject: "New letter" });
  await pullToRefresh();
  await findRow("New letter");

  expect(countPageRequests()).toBe(1);
});

test("the Inbox, selection mode and the switcher label every control", async () => {
  addMessages(app.api, 2);
  await app.signIn();
  await findRow("Letter 0");
  expect(findUnlabelledControls()).toEqual([]);

  await runRowAction("Letter 0", "select");
  expect(screen.getByRole("checkbox", { checked: true })).toHaveAccessibleName(
    /Letter 0/,
  );
  expect(findUnlabelledControls()).toEqual([]);

  await pressButton(/switch mailbox$/);
  await screen.findByRole("heading", { name: "Mailboxes" });
  expect(findUnlabelledControls()).toEqual([]);
});
