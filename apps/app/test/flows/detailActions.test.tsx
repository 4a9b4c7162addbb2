import { screen, waitFor } from "@testing-library/react-native";

import { getFolderId } from "../../../../dev/api-server/state";
import { findRow } from "../mailQueries";
import { BODY, createMessageSteps, SUBJECT } from "../messageSteps";
import { findHeading, pressButton, setUpTestApp } from "../testApp";

const app = setUpTestApp();
const { openMessage } = createMessageSteps(app);

async function readMessage() {
  const message = await openMessage();
  await screen.findByText(BODY);
  return message;
}

test("Flag also shows in the list", async () => {
  const message = await readMessage();

  await pressButton("Flag");
  await screen.findByRole("button", { name: "Unflag" });
  await pressButton("Back");

  expect(await findRow(SUBJECT)).toHaveAccessibleName(/Flagged/);
  await waitFor(() => expect(message.flagged).toBe(true));
});

test("Move files the letter and returns to the list", async () => {
  const message = await readMessage();

  await pressButton("Move");
  await pressButton("Archive");

  await screen.findByText("Letter moved to Archive");
  expect(await findHeading("No post yet")).toBeOnTheScreen();
  expect(message.folderId).toBe(getFolderId(app.api.state, "archive"));
});

test("Delete moves the letter to Trash and returns to the list", async () => {
  const message = await readMessage();

  await pressButton("Delete");

  await screen.findByText("Letter moved to Trash");
  expect(await findHeading("No post yet")).toBeOnTheScreen();
  expect(message.folderId).toBe(getFolderId(app.api.state, "trash"));
});
