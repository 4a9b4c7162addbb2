import { act, screen, waitFor } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";

import { addMailbox } from "../../../../dev/api-server/state";
import { findUnlabelledControls } from "../accessibility";
import { findSentHeading, typeText, writeMessage } from "../composeQueries";
import { createFile } from "../fileFixtures";
import { pressButton, setUpTestApp } from "../testApp";

const app = setUpTestApp();

const SENT_ROW = { name: /Skattestyrelsen.*Appeal/ };

function listSentMessages() {
  return app.api.state.messages.filter(({ status }) => status === "sent");
}

async function attachFiles(...names: string[]) {
  app.controls.pickers.queueFiles(names.map((name) => createFile(name)));
  await pressButton("Attach a file");
}

test("acceptance check 5: a message to an authority appears in Sent", async () => {
  await app.signIn();
  await pressButton("Write");
  await pressButton(/^To, /);
  await typeText("Search by name or topic", "århus");
  await pressButton(/^Aarhus Kommune/);
  await pressButton("Day care");
  await typeText("Subject", "Appeal");
  await typeText("Message", "I appeal the decision.");

  await pressButton("Send");

  await findSentHeading();
  await screen.findByRole("button", { name: /Aarhus Kommune.*Appeal/ });
  expect(screen.queryByText("Not sent")).toBeNull();
  expect(listSentMessages()).toMatchObject([
    {
      recipientName: "Aarhus Kommune",
      topic: "Day care",
      body: "I appeal the decision.",
    },
  ]);
});

test("acceptance check 6: an 11th attachment is rejected with the limit", async () => {
  await app.signIn();
  await pressButton("Write");

  await attachFiles(
    ...Array.from({ length: 11 }, (_, index) => `Page ${index + 1}.pdf`),
  );

  await screen.findByText("You can attach at most 10 files.");
  expect(screen.getByText("Page 11.pdf")).toBeOnTheScreen();
  expect(screen.getByText("Error code FILE-13")).toBeOnTheScreen();
  await pressButton("OK");
  expect(await screen.findByText(/^10 of 10/)).toBeOnTheScreen();
});

test("a draft continues after a restart, with its text and attachments", async () => {
  await app.signIn();
  await writeMessage();
  await app.setOnline(false);
  await attachFiles("Form.pdf");
  await screen.findByText("Form.pdf");

  await app.restartApp("/folders/sent");
  await pressButton(/^Draft, To Skattestyrelsen, Appeal/);

  expect(await screen.findByLabelText("Message")).toHaveDisplayValue(
    "I appeal the decision.",
  );
  expect(screen.getByText("Form.pdf")).toBeOnTheScreen();
});

test("a draft from another device opens and continues", async () => {
  const recipient = {
    type: "authority",
    identifier: "19552101",
    displayName: "Skattestyrelsen",
  } as const;
  const { id } = app.api.addMessage({
    direction: "out",
    status: "draft",
    revision: 3,
    recipient,
    subject: "Appeal",
    files: [{ fileName: "Form.pdf" }],
  });
  await app.signIn();
  await app.restartApp("/folders/sent");

  await pressButton(/^Draft, /);
  await typeText("Message", "Continued");
  await pressButton("Send");

  await findSentHeading();
  expect(app.api.state.messages).toMatchObject([
    {
      id,
      status: "sent",
      body: "Continued",
      attachments: [{ fileName: "Form.pdf" }],
    },
  ]);
});

test("offline, the cached directory works, and Send is disabled with the reason", async () => {
  await app.signIn();
  await waitFor(() => expect(app.countRequests("GET /authorities")).toBe(1));
  await screen.findByText("No post yet");
  await app.setOnline(false);

  await writeMessage();

  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
  expect(
    screen.getByText(/You can send it when you are back online/),
  ).toBeOnTheScreen();
});

test("the Inbox points to a failed message, which can be sent again", async () => {
  await app.signIn();
  await writeMessage();
  await waitFor(() => expect(app.api.state.messages).toHaveLength(1));
  app.api.refuseNext("POST /messages", "internal_error");
  await pressButton("Send");
  await screen.findByText("Not sent");
  await pressButton("Close");
  await pressButton("Keep draft");

  await pressButton(/A message was not sent/);
  await screen.findByRole("button", { name: /^Sending failed, / });
  expect(findUnlabelledControls()).toEqual([]);
  await pressButton("Send again");

  await screen.findByText("Message sent");
  expect(listSentMessages()).toHaveLength(1);
});

test("closing offers to discard, which deletes the server's draft too", async () => {
  await app.signIn();
  await writeMessage();
  await waitFor(() => expect(app.api.state.messages).toHaveLength(1));

  if (Platform.OS === "android") {
    act(() => DeviceEventEmitter.emit("hardwareBackPress"));
  } else await pressButton("Close");
  await pressButton("Discard draft");

  await screen.findByRole("heading", { name: "Inbox" });
  await waitFor(() => expect(app.api.state.messages).toEqual([]));
});

test("a message goes from the mailbox chosen under From", async () => {
  const company = addMailbox(app.api.state, {
    ownerName: "Bakery ApS",
    ownerType: "organisation",
    accessLevel: "full",
  });
  await app.signIn();
  await writeMessage();
  await pressButton("From, Mette Holm");
  await pressButton("Bakery ApS");

  await pressButton("Send");

  await findSentHeading();
  await screen.findByRole("button", SENT_ROW);
  expect(listSentMessages()).toMatchObject([{ mailboxId: company.id }]);
});

test("a denied camera gets an explanation and the link to settings", async () => {
  const openSystemSettings = jest.spyOn(
    app.services.links,
    "openSystemSettings",
  );
  app.controls.pickers.setCameraPermission("denied");
  await app.signIn();
  await pressButton("Write");

  await pressButton("Take a photo with the camera");
  await screen.findByText("Kuvert cannot use the camera");
  await pressButton("Open settings");

  expect(openSystemSettings).toHaveBeenCalledTimes(1);
});

test("a draft that the device cannot store is not called saved", async () => {
  await app.signIn();
  await pressButton("Write");
  jest.spyOn(app.storage.keyValues, "setItem").mockImplementation(() => {
    throw new Error("No space left on the device.");
  });

  await typeText("Subject", "Appeal");

  await screen.findByText("Error code DEVICE-03");
  expect(screen.queryByText("Draft saved")).toBeNull();
});

test("every control of the form and the directory has a role and a label", async () => {
  await app.signIn();
  await writeMessage();
  await attachFiles("Form.pdf");
  await screen.findByText("Form.pdf");
  expect(findUnlabelledControls()).toEqual([]);

  await pressButton(/^To, /);
  await screen.findByText("Accepts no messages");
  expect(findUnlabelledControls()).toEqual([]);
});
