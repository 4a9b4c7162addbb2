import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";

import { FAKE_PDF_PASSWORD } from "../../../../dev/services/fakePdfView";
import { findUnlabelledControls } from "../accessibility";
import {
  APPOINTMENT,
  BODY,
  createMessageSteps,
  openLink,
} from "../messageSteps";
import { pressButton, setUpTestApp } from "../testApp";

const app = setUpTestApp();
const { addMessage, openMessage } = createMessageSteps(app);

const DOWNLOAD_ROUTE = "GET /attachments/{id}";
const FILE_NAME = "Afgørelse på klage (1).pdf";
const TWO_PAGE_PDF = "%PDF-1.4 /Type /Page /Type /Page æøå";

function pressFileRow() {
  return pressButton(/^Afgørelse på klage/);
}

async function openFile(content = TWO_PAGE_PDF, fields = {}) {
  app.api.addMessage({
    subject: "Your appeal",
    files: [{ fileName: FILE_NAME, content: Buffer.from(content), ...fields }],
  });
  await app.signIn();
  await pressButton(/Your appeal/);
  await pressFileRow();
}

async function submitPassword(password) {
  fireEvent.changeText(await screen.findByLabelText("Password"), password);
  await pressButton("Open");
}

test("keeps a file's name and bytes up to the share sheet", async () => {
  await openFile();

  await pressButton("Share");

  await waitFor(() =>
    expect(app.controls.sharing.getSharedFiles()).toHaveLength(1),
  );
  const [{ fileName, content }] = app.controls.sharing.getSharedFiles();
  expect(fileName).toBe(FILE_NAME);
  expect(Buffer.from(content).toString()).toBe(TWO_PAGE_PDF);
});

test("counts a PDF's pages and zooms with labelled buttons", async () => {
  await openFile();
  await screen.findByText("Page 1 of 2");

  fireEvent(screen.getByTestId("pdf-view"), "pageChange", 2);
  await pressButton("Zoom in");

  expect(await screen.findByText("Page 2 of 2")).toBeVisible();
  expect(screen.getByText("150%")).toBeVisible();
  expect(findUnlabelledControls()).toEqual([]);
});

test("asks for a PDF's password until it is right", async () => {
  await openFile(`${TWO_PAGE_PDF} /Encrypt`);

  await submitPassword("wrong");
  await screen.findByText(/not the right password.*FILE-12/s);
  await submitPassword(FAKE_PDF_PASSWORD);

  expect(await screen.findByText("Page 1 of 2")).toBeVisible();
});

test("says that a file which is no PDF cannot be displayed", async () => {
  await openFile("This is a test");

  expect(
    await screen.findByText("This file cannot be displayed"),
  ).toBeVisible();
  expect(
    screen.getByRole("button", { name: "Open in another app" }),
  ).toBeVisible();
});

test("shows an image inline", async () => {
  await openFile("image", {
    fileName: "Afgørelse på klage.png",
    mimeType: "image/png",
  });

  expect(await screen.findByLabelText("Afgørelse på klage.png")).toBeVisible();
});

test("retries a failed download", async () => {
  // After a 503 the app would retry by itself, as on any reconnect.
  app.api.refuseNext(DOWNLOAD_ROUTE, "internal_error");
  await openFile();

  await pressButton("Try again");

  expect(await screen.findByText("Page 1 of 2")).toBeVisible();
});

test("stores nothing of a cancelled download", async () => {
  const releaseResponse = app.api.holdNextResponse(DOWNLOAD_ROUTE);
  await openFile();
  await waitFor(() => expect(app.countRequests(DOWNLOAD_ROUTE)).toBe(1));

  await pressButton("Cancel");
  await screen.findByRole("heading", { name: "Your appeal" });
  releaseResponse();
  await pressFileRow();

  await screen.findByText("Page 1 of 2");
  expect(app.countRequests(DOWNLOAD_ROUTE)).toBe(2);
});

test("opens a downloaded file again after an offline restart", async () => {
  await openFile();
  await screen.findByText("Page 1 of 2");
  await app.setOnline(false);
  act(() => app.controls.appState.setStatus("background"));

  await app.restartApp();
  await pressButton(/Your appeal/);
  await pressFileRow();

  expect(await screen.findByText("Page 1 of 2")).toBeVisible();
});

test("opens no file from a link", async () => {
  const message = app.api.addMessage({
    legalNotification: true,
    files: [{ fileName: FILE_NAME }],
  });
  await app.signIn();

  act(() => router.push(`/attachment/${message.attachments[0].id}`));

  await screen.findByText("Open the file from its letter");
  expect(app.countRequests(DOWNLOAD_ROUTE)).toBe(0);
});

test("offers a PDF letter without text as a document", async () => {
  await openMessage({
    bodyFormat: "pdf",
    body: "",
    files: [{ fileName: "Scan.pdf", role: "main" }],
  });

  await screen.findByRole("heading", { name: "Official version" });
  await pressButton("Read the document");

  expect(await screen.findByText("Page 1 of 1")).toBeVisible();
});

test("shares a receipt with the time, recipient, text and file names", async () => {
  const message = addMessage({
    direction: "out",
    status: "sent",
    senderName: "Mette Holm",
    recipientName: "Aarhus Kommune",
    recipient: {
      type: "authority",
      identifier: "55133018",
      displayName: "Aarhus Kommune",
    },
    receivedAt: "2027-01-08T10:59:30.000Z",
    acknowledgedAt: "2027-01-08T11:05:00.000Z",
    files: [{ fileName: "Appeal.pdf" }],
  });
  await app.signIn();

  openLink(message);
  await screen.findByText("Received by Aarhus Kommune");
  await pressButton("Share receipt");

  await waitFor(() =>
    expect(app.controls.sharing.getSharedTexts()).toHaveLength(1),
  );
  expect(app.controls.sharing.getSharedTexts()[0].text.split("\n")).toEqual(
    expect.arrayContaining([
      "Sent: 8 Jan 2027, 11:59 (2027-01-08T10:59:30.000Z)",
      "To: Aarhus Kommune",
      BODY,
      "- Appeal.pdf",
    ]),
  );
});

describe("an appointment", () => {
  test("acceptance check 10: Add to calendar creates an event with the start, end and location", async () => {
    await openMessage({ appointments: [APPOINTMENT] });

    await pressButton("Add to calendar");

    await screen.findByRole("button", { name: "Update in calendar" });
    const { title, start, end, location } = APPOINTMENT;
    expect(app.controls.calendar.getEvents()).toMatchObject([
      { title, start, end, location },
    ]);
  });

  test("links to the system settings on every denial", async () => {
    app.controls.calendar.setPermission("denied");
    await openMessage({ appointments: [APPOINTMENT] });

    await pressButton("Add to calendar");
    await pressButton("Cancel");
    await pressButton("Add to calendar");
    await pressButton("Open settings");

    expect(app.controls.links.getSystemSettingsOpenCount()).toBe(1);
  });
});
