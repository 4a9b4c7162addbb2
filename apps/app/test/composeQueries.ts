import { fireEvent, screen } from "@testing-library/react-native";

import { pressButton } from "./testApp";

export async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** From the Inbox to a form that is ready to send. */
export async function writeMessage() {
  await pressButton("Write");
  await pressButton(/^To, /);
  await pressButton("Skattestyrelsen");
  await typeText("Subject", "Appeal");
  await typeText("Message", "I appeal the decision.");
}

export function findSentHeading() {
  return screen.findByRole("heading", { name: "Sent" });
}
