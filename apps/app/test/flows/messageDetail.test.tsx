import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { removeMessages } from "../../../../dev/api-server/messages";
import { getFolderId } from "../../../../dev/api-server/state";
import { findUnlabelledControls } from "../accessibility";
import {
  APPOINTMENT,
  BODY,
  createMessageSteps,
  openLink,
  SUBJECT,
} from "../messageSteps";
import { enterPin, pressButton, setUpTestApp } from "../testApp";

const app = setUpTestApp();
const { addMessage, pressRow, openMessage } = createMessageSteps(app);

function queryButton(name) {
  return screen.queryByRole("button", { name });
}

describe("reading", () => {
  test("acceptance check 4: a letter that allows no reply has no Reply action", async () => {
    await openMessage({ replyAllowed: false });

    expect(await screen.findByText(BODY)).toBeVisible();
    expect(queryButton("Forward")).toBeVisible();
    expect(queryButton("Reply")).toBeNull();
  });

  test("shows the header at once, and marks the letter opened only after its one request", async () => {
    const releaseResponse = app.api.holdNextResponse("GET /messages/{id}");
    const message = await openMessage();

    await screen.findByRole("heading", { name: SUBJECT });
    await waitFor(() =>
      expect(app.countRequests("GET /messages/{id}")).toBe(1),
    );
    expect(message.openedAt).toBeNull();

    releaseResponse();
    await screen.findByText(BODY);
    await waitFor(() => expect(message.openedAt).not.toBeNull());
    expect(app.countRequests("GET /messages/{id}")).toBe(1);
  });

  test("leaves a letter that arrives behind the lock unopened until unlock", async () => {
    const releaseResponse = app.api.holdNextResponse("GET /messages/{id}");
    const message = await openMessage();
    await waitFor(() =>
      expect(app.countRequests("GET /messages/{id}")).toBe(1),
    );
    act(() => {
      app.controls.appState.setStatus("background");
      app.controls.clock.advanceTime(5 * 60_000);
      app.controls.appState.setStatus("active");
    });

    releaseResponse();
    await screen.findByText(BODY, { includeHiddenElements: true });
    expect(
      screen.getByLabelText(/^Unopened/, { includeHiddenElements: true }),
    ).toBeTruthy();

    await enterPin("Enter your PIN");
    await waitFor(() => expect(message.openedAt).not.toBeNull());
  });

  test("says why an uncached letter cannot open offline, and leaves it unopened", async () => {
    addMessage();
    await app.signIn();
    await screen.findByText(SUBJECT);
    await app.setOnline(false);

    await pressRow();
    await screen.findByText("This letter is not saved on this device");
    await pressButton("Back");

    expect(
      await screen.findByRole("button", { name: /^Unopened/ }),
    ).toBeVisible();
  });

  test("says that a cached letter is gone once it is purged", async () => {
    const message = await openMessage();
    await screen.findByText(BODY);
    await waitFor(() => expect(message.openedAt).not.toBeNull());
    removeMessages(app.api.state, [message.id]);

    await app.restartApp(`/message/${message.id}`);

    expect(await screen.findByText("This letter is gone")).toBeVisible();
    expect(screen.queryByText(BODY)).toBeNull();
  });

  test("renders HTML with https links only and no images", async () => {
    await openMessage({
      bodyFormat: "html",
      bodyHtml: `<p><a href="https://example.org/case">Your case</a> <a href="javascript:run()">Run</a></p>
        <img src="https://example.org/pixel.png" alt="Pixel">`,
    });

    fireEvent.press(await screen.findByRole("link", { name: "Your case" }));

    expect(app.controls.links.getOpenedUrls()).toEqual([
      "https://example.org/case",
    ]);
    expect(screen.queryByRole("link", { name: "Run" })).toBeNull();
    expect(screen.queryByLabelText("Pixel")).toBeNull();
  });

  test("loses no text of any tag that the server allows", async () => {
    const tags =
      "h1 h2 h3 h4 h5 h6 p div blockquote pre address b strong i em u s del sub sup code span".split(
        " ",
      );
    await openMessage({
      bodyFormat: "html",
      bodyHtml: `${tags.map((tag) => `<div><${tag}>in ${tag}</${tag}></div>`).join("")}
        <ol><li>in li</li></ol><dl><dt>in dt</dt><dd>in dd</dd></dl>
        <table><caption>in caption</caption><tfoot><tr><th>in th</th><td>in td</td></tr></tfoot></table>`,
    });
    await screen.findByText("in h1");

    const missingTags = [
      ...tags,
      "li",
      "dt",
      "dd",
      "caption",
      "th",
      "td",
    ].filter((tag) => !screen.queryByText(`in ${tag}`));

    expect(missingTags).toEqual([]);
  });

  test("shows a linked letter of another mailbox only after a switch, with that mailbox's rights", async () => {
    const message = addMessage({ mailboxId: app.api.state.mailboxes[2].id });
    await app.signIn();

    openLink(message);
    await screen.findByText(/It belongs to Inger Holm/);
    expect(screen.queryByText(BODY)).toBeNull();
    await pressButton("Switch mailbox");

    await screen.findByText(BODY);
    expect(screen.getByText("Reading access only")).toBeVisible();
    expect(queryButton(/^(Reply|Forward|Move|Delete)$/)).toBeNull();
  });

  test("shows a forwarder's note before the authority's letter, each under its own name", async () => {
    await openMessage({
      forwardedBy: "Inger Holm",
      forwardNote: "Please read this.",
    });
    await screen.findByText(BODY);

    const texts = screen.getAllByText(
      /^(Forwarded by|Please|Letter from|We have)/,
    );

    expect(texts.map(({ props }) => props.children)).toEqual([
      "Forwarded by Inger Holm",
      "Please read this.",
      expect.stringContaining("Letter from Aarhus Kommune"),
      BODY,
    ]);
  });

  test("gives every control a role and a label", async () => {
    const { threadId } = addMessage({ subject: "An earlier letter" });
    await openMessage({
      threadId,
      appointments: [APPOINTMENT],
      actionLinks: [{ label: "Book", url: "https://example.org/book" }],
      files: [{ fileName: "Map.pdf" }],
    });

    await screen.findByRole("link", { name: "Book, example.org" });

    expect(findUnlabelledControls()).toEqual([]);
  });

  test("restores a letter from Trash", async () => {
    const message = addMessage({
      folderId: getFolderId(app.api.state, "trash"),
      trashedAt: new Date().toISOString(),
    });
    await app.signIn();

    openLink(message);
    await screen.findByText(/deleted for good in 30 days/);
    await pressButton("Restore");

    await waitFor(() => expect(message.trashedAt).toBeNull());
  });
});

describe("a legal notice", () => {
  test("stays unopened and shows no content after Cancel", async () => {
    const message = addMessage({ legalNotification: true });
    await app.signIn();

    openLink(message);
    await screen.findByText("This is a legal notice");
    expect(
      screen.queryByText(BODY, { includeHiddenElements: true }),
    ).toBeNull();
    await pressButton("Cancel");

    expect(
      await screen.findByRole("button", { name: /^Unopened/ }),
    ).toBeVisible();
    expect(app.countRequests("PATCH /messages/{id}")).toBe(0);
  });

  test("shows its content and the time of service after consent", async () => {
    await openMessage({ legalNotification: true });

    await pressButton("Open the letter");

    expect(await screen.findByText(BODY)).toBeVisible();
    expect(await screen.findByText(/Served \d/)).toBeVisible();
  });

  test("cannot be opened offline, even when it is cached", async () => {
    const message = addMessage({ legalNotification: true });
    await app.signIn();
    openLink(message);
    await screen.findByText("This is a legal notice");

    await app.setOnline(false);

    await screen.findByText(/You need a connection to open it/);
    expect(queryButton("Open the letter")).toBeDisabled();
  });
});
