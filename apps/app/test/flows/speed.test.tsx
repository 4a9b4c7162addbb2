import { screen, waitFor } from "@testing-library/react-native";

import { typeText, writeMessage } from "../composeQueries";
import {
  addMessages,
  findRow,
  getRows,
  runRowAction,
  scrollToRow,
} from "../mailQueries";
import { BODY, createMessageSteps } from "../messageSteps";
import { enterPin, setUpTestApp } from "../testApp";

const REFRESH_ROUTE = "POST /auth/refresh";
const LIST_ROUTE = "GET /mailboxes/{id}/messages";
const DETAIL_ROUTE = "GET /messages/{id}";

const app = setUpTestApp();
const { addMessage, pressRow } = createMessageSteps(app);

/** Returns `value`, and prints it in `npm run bench`. */
function reportFigure(label: string, value: number) {
  if (process.env.npm_lifecycle_event === "bench") {
    process.stdout.write(`${label}: ${value}\n`);
  }
  return value;
}

/**
 * Leaves every route but `routes` unanswered from now on. The returned function
 * counts the routes that have answered since, which bounds the round trips.
 */
function answerOnly(...routes: string[]) {
  const start = app.api.requests.length;
  app.api.holdAllResponsesExcept(routes);
  return () => {
    const requests = app.api.requests.slice(start);
    return routes.filter((route) =>
      requests.some((request) => request.route === route),
    ).length;
  };
}

async function signInWithMessages(count: number) {
  addMessages(app.api, count);
  await app.signIn();
  await findRow("Letter 0");
}

test("after unlock, cached rows need no request", async () => {
  await signInWithMessages(1);
  const countRoundTrips = answerOnly();

  await app.restartApp();

  expect(await findRow("Letter 0")).toBeOnTheScreen();
  reportFigure("Round trips from unlock to cached rows", countRoundTrips());
});

test("after unlock, uncached rows need at most two round trips", async () => {
  await signInWithMessages(1);
  app.killApp();
  const { keyValues } = app.storage;
  const cacheKeys = keyValues.getAllKeys().filter((key) => /query:/.test(key));
  cacheKeys.forEach(keyValues.deleteItem);
  const countRoundTrips = answerOnly(REFRESH_ROUTE, LIST_ROUTE);

  app.launchApp();
  await enterPin("Enter your PIN");
  await findRow("Letter 0");

  expect(
    reportFigure("Round trips from unlock to uncached rows", countRoundTrips()),
  ).toBe(2);
});

test("opening a letter needs one round trip", async () => {
  addMessage();
  await app.signIn();
  await screen.findByLabelText("Unread, 1");
  await screen.findByLabelText(/^Unopened, /);
  const countRoundTrips = answerOnly(DETAIL_ROUTE);

  await pressRow();
  await screen.findByText(BODY);

  expect(reportFigure("Round trips to open a letter", countRoundTrips())).toBe(
    1,
  );
});

test("with 10,000 messages, fewer than 40 rows are mounted", async () => {
  await signInWithMessages(10_000);

  scrollToRow(45);
  await findRow("Letter 52");

  expect(
    reportFigure("Rows mounted with 10,000 messages", getRows().length),
  ).toBeLessThan(40);
});

test("a flag re-renders only its row", async () => {
  await signInWithMessages(5);
  await screen.findByLabelText("Unread, 5");
  // A row creates this handler anew in each render.
  const getHandlers = () =>
    getRows().map(({ props }) => props.onAccessibilityAction);
  const previousHandlers = getHandlers();

  await runRowAction("Letter 3", "flag");
  await waitFor(() => expect(app.api.state.messages[3].flagged).toBe(true));

  expect(await findRow("Letter 3")).toHaveAccessibleName(/Flagged/);
  const renderedRows = getHandlers().filter(
    (handler) => !previousHandlers.includes(handler),
  );
  expect(reportFigure("Rows that a flag renders", renderedRows.length)).toBe(1);
});

test("a keystroke re-renders only its field", async () => {
  await app.signIn();
  await writeMessage();
  await screen.findByText("Draft saved");
  // A component that renders again gives its host elements new props.
  const listHosts = () =>
    screen.UNSAFE_root.findAll(({ type }) => typeof type === "string");
  const previousProps = new Set(listHosts().map(({ props }) => props));

  await typeText("Message", "I appeal the decision. A");

  const renderedTypes = listHosts()
    .filter(({ props }) => !previousProps.has(props))
    .map(({ type }) => type);
  reportFigure(
    "Fields that a keystroke renders",
    renderedTypes.filter((type) => type === "TextInput").length,
  );
  expect(renderedTypes).toEqual(["View", "TextInput"]);
});
