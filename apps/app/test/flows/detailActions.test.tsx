import { screen, waitFor } from "@testing-library/react-native";

import { getFolderId } from "../../../../dev/api-server/state";
import { BODY, createLetterSteps, SUBJECT } from "../letterSteps";
import { findRow } from "../mailQueries";
import { findHeading, pressButton, setUpTestApp } from "../testApp";

const app = setUpTestApp();
const { openLetter } = createLetterSteps(app);

async function readLetter() {
  const letter = await openLetter();
  await screen.findByText(BODY);
  return letter;
}

test("Flag also shows in the list", async () => {
  const letter = await readLetter();

  await pressButton("Flag");
  await screen.findByRole("button", { name: "Unflag" });
  await pressButton("Back");

  expect(await findRow(SUBJECT)).toHaveAccessibleName(/Flagged/);
  await waitFor(() => expect(letter.flagged).toBe(true));
});

test("Move files the letter and returns to the list", async () => {
  const letter = await readLetter();

  await pressButton("Move");
  await pressButton("Archive");

  await screen.findByText("Letter moved to Archive");
  expect(await findHeading("No post yet")).toBeOnTheScreen();
  expect(letter.folderId).toBe(getFolderId(app.api.state, "archive"));
});

test("Delete moves the letter to Trash and returns to the list", async () => {
  const letter = await readLetter();

  await pressButton("Delete");

  await screen.findByText("Letter moved to Trash");
  expect(await findHeading("No post yet")).toBeOnTheScreen();
  expect(letter.folderId).toBe(getFolderId(app.api.state, "trash"));
});
