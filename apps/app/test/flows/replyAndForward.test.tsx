import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { removeMessages } from "../../../../dev/api-server/messages";
import { addMailbox } from "../../../../dev/api-server/state";
import { findUnlabelledControls } from "../accessibility";
import { findSentHeading, typeText } from "../composeQueries";
import { switchMailbox } from "../mailQueries";
import { pressButton, selectTab, setUpTestApp } from "../testApp";

const app = setUpTestApp();

async function startFromMessage(action: "Reply" | "Forward", fields = {}) {
  const message = app.api.addMessage({
    subject: "Day care",
    body: "We offer a place.",
    ...fields,
  });
  await app.signIn();
  await pressButton(/, Day care, /);
  await pressButton(action);
  await screen.findByRole("heading", { name: action });
  return message;
}

function listSentMessages() {
  return app.api.state.messages.filter(({ status }) => status === "sent");
}

test("a reply has the subject, the quote and the deadline, and leads to Sent", async () => {
  const message = await startFromMessage("Reply", {
    replyDeadline: "2099-01-19T11:00:00Z",
  });
  expect(screen.getByLabelText("Subject")).toHaveDisplayValue("Re: Day care");
  expect(
    screen.getByText(/^Reply by Monday,? 19 January 2099, 12:00$/),
  ).toBeOnTheScreen();
  await pressButton(/^Aarhus Kommune wrote on/);
  expect(screen.getByText("We offer a place.")).toBeOnTheScreen();

  await typeText("Message", "We accept.");
  await pressButton("Send");

  await findSentHeading();
  expect(listSentMessages()).toMatchObject([
    { replyToId: message.id, body: "We accept." },
  ]);
});

test("after a send, the list of folders lies below Sent", async () => {
  await startFromMessage("Reply");
  await typeText("Message", "We accept.");
  await pressButton("Send");
  await findSentHeading();

  act(() => router.back());

  expect(
    await screen.findByRole("heading", { name: "Folders" }),
  ).toBeOnTheScreen();
});

test("a reply whose original is gone keeps its text as a new message", async () => {
  const message = await startFromMessage("Reply");
  await typeText("Message", "We accept.");
  removeMessages(app.api.state, [message.id]);
  await pressButton("Send");

  await pressButton("Make it a new message");

  await screen.findByRole("heading", { name: "New message" });
  expect(screen.getByLabelText("Message")).toHaveDisplayValue("We accept.");
});

test("a reply from a mailbox whose access ended continues in the user's own", async () => {
  const { state } = app.api;
  const company = addMailbox(state, {
    ownerName: "Bakery ApS",
    ownerType: "organisation",
    accessLevel: "full",
  });
  app.api.addMessage({ mailboxId: company.id, subject: "Inspection" });
  await app.signIn();
  await switchMailbox("Bakery ApS");
  await pressButton(/, Inspection, /);
  await pressButton("Reply");
  await typeText("Message", "We object.");
  state.mailboxes = state.mailboxes.filter(({ id }) => id !== company.id);
  await app.restartApp();
  await pressButton("OK");

  await selectTab("Folders");
  await pressButton(/^Sent, 1 draft/);
  await pressButton(/^Draft, /);
  await pressButton("Write from your own mailbox");

  await screen.findByRole("heading", { name: "New message" });
  expect(screen.getByLabelText("Message")).toHaveDisplayValue("We object.");
});

test("acceptance check 7: a 9-digit ID shows an error and blocks the forward", async () => {
  await startFromMessage("Forward");
  await typeText("CPR number", "050348123");

  await pressButton("Send");

  await screen.findByText("A CPR number has 10 digits.");
  expect(screen.queryByText("Forward to this number?")).toBeNull();
  expect(listSentMessages()).toEqual([]);
});

test("a forward repeats the typed number before it is sent", async () => {
  const message = await startFromMessage("Forward", {
    files: [{ fileName: "Offer.pdf" }],
  });
  await screen.findByText("Offer.pdf");
  expect(findUnlabelledControls()).toEqual([]);
  await pressButton("Business");
  await typeText("CVR number", "DK11223344");

  await pressButton("Send");
  await screen.findByText("11 22 33 44");
  expect(listSentMessages()).toEqual([]);
  await pressButton("Forward");

  await findSentHeading();
  expect(listSentMessages()).toMatchObject([
    {
      forwardOfId: message.id,
      recipient: { type: "business", identifier: "11223344" },
    },
  ]);
});

test("the server's refusal of a number lands on its field", async () => {
  await startFromMessage("Forward");
  await typeText("CPR number", "010101-0000");
  await pressButton("Send");
  await screen.findByText("Forward to this number?");
  // Both, because the draft's delayed save may come first.
  const fieldErrors = [
    {
      field: "recipient",
      code: "unknown_recipient" as const,
      message: "has no mailbox",
    },
  ];
  app.api.refuseNext("POST /messages", "validation_failed", { fieldErrors });
  app.api.refuseNext("POST /messages", "validation_failed", { fieldErrors });

  await pressButton("Forward");

  await screen.findByText(/There is no mailbox with this number/);
  expect(screen.getByLabelText("CPR number")).toHaveProp(
    "accessibilityHint",
    expect.stringContaining("no mailbox"),
  );
});

test("a sent message can be forwarded only to an authority", async () => {
  const { id } = app.api.addMessage({ direction: "out", status: "sent" });
  await app.signIn();

  await app.restartApp(`/compose?forwardOfId=${id}`);

  await screen.findByText(/can only be forwarded to an authority/);
  expect(screen.queryByRole("button", { name: "Person" })).toBeNull();
});
