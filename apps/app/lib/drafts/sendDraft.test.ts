import { removeMessages } from "../../../../dev/api-server/messages";
import { createFile } from "../../test/fileFixtures";
import {
  DRAFT_ID,
  setUpTestDrafts,
  SUBMIT_ROUTE,
  UPLOAD_ROUTE,
} from "../../test/testDrafts";
import { waitUntil } from "../../test/testSession";
import { discardDraft, removeOriginal } from "./editDraft";
import { sendDraft } from "./sendDraft";
import { syncDraft } from "./syncDraft";

const drafts = setUpTestDrafts();

function sendMessage() {
  return sendDraft(drafts.manager, DRAFT_ID);
}

function getSentBodies() {
  return drafts.listSentMessages().map(({ body }) => body);
}

/** Drops the responses to the send and to the question that follows it. */
async function sendWithoutResponse() {
  drafts.api.dropNextResponse(SUBMIT_ROUTE);
  drafts.api.dropNextResponse(SUBMIT_ROUTE);
  await sendMessage();
}

test("a draft is sending, then sent, and leaves nothing on the device", async () => {
  drafts.writeDraft();
  await drafts.attachFiles(createFile("Form.pdf"));

  const sending = sendMessage();
  expect(drafts.getDraft().status).toBe("sending");
  await sending;

  expect(drafts.getDraft().status).toBe("sent");
  expect(drafts.listStoredKeys()).toEqual([]);
  expect(drafts.controls.files.listPaths()).toEqual([]);
});

test("a send without a response is unconfirmed", async () => {
  drafts.writeDraft();
  await sendWithoutResponse();
  expect(drafts.getDraft().hasUnconfirmedSend).toBe(true);
});

test("a send that the server refuses is not unconfirmed", async () => {
  drafts.api.refuseNext(SUBMIT_ROUTE, "internal_error");
  drafts.writeDraft();
  await sendMessage();
  expect(drafts.getDraft().hasUnconfirmedSend).toBe(false);
});

test("a double tap makes one request", async () => {
  drafts.writeDraft();
  await Promise.all([sendMessage(), sendMessage()]);
  expect(drafts.countRequests(SUBMIT_ROUTE)).toBe(1);
});

test("a send waits for an upload", async () => {
  const releaseUpload = drafts.api.holdNextResponse(UPLOAD_ROUTE);
  drafts.writeDraft();
  await drafts.attachFiles(createFile("Form.pdf"));

  const sending = sendMessage();
  await waitUntil(() => drafts.api.state.files.length === 1);
  expect(getSentBodies()).toEqual([]);
  releaseUpload();
  await sending;

  expect(drafts.listSentMessages()).toMatchObject([
    { attachments: [{ fileName: "Form.pdf" }] },
  ]);
});

test("a message is not sent without a file whose upload failed", async () => {
  drafts.api.refuseNext(UPLOAD_ROUTE, "internal_error");
  drafts.api.refuseNext(UPLOAD_ROUTE, "internal_error");
  drafts.writeDraft();
  await drafts.attachFiles(createFile("Form.pdf"));

  await sendMessage();

  expect(drafts.getDraft().failure?.code).toBe("internal_error");
  expect(getSentBodies()).toEqual([]);
});

test("an upload that the server has removed is uploaded again", async () => {
  drafts.writeDraft();
  await drafts.attachFiles(createFile("Form.pdf"));
  await syncDraft(drafts.manager, DRAFT_ID);
  drafts.api.state.files = [];

  await sendMessage();

  expect(drafts.listSentMessages()).toMatchObject([
    { attachments: [{ fileName: "Form.pdf" }] },
  ]);
});

test("a server error fails the message, and a resend delivers it", async () => {
  drafts.writeDraft();
  drafts.api.refuseNext(SUBMIT_ROUTE, "internal_error");

  await sendMessage();
  expect(drafts.getDraft().status).toBe("failed");
  await sendMessage();

  expect(getSentBodies()).toEqual(["First version"]);
});

test("a reply whose original is gone can be sent as a new message", async () => {
  const message = drafts.api.addMessage();
  drafts.writeDraft({ original: { kind: "reply", messageId: message.id } });
  removeMessages(drafts.api.state, [message.id]);

  await sendMessage();
  expect(drafts.getDraft().failure?.code).toBe("message_not_found");
  removeOriginal(drafts.manager, DRAFT_ID);
  await sendMessage();

  expect(getSentBodies()).toEqual(["First version"]);
});

describe("when the response to a send is dropped", () => {
  beforeEach(() => void drafts.writeDraft());

  test("the app asks the server and shows no failure", async () => {
    const handleEvent = jest.fn();
    drafts.manager.events.subscribe(({ type }) => handleEvent(type));
    drafts.api.dropNextResponse(SUBMIT_ROUTE);

    await sendMessage();

    expect(handleEvent.mock.calls).toEqual([["sent"]]);
  });

  test("a resend gives the authority one message", async () => {
    await sendWithoutResponse();
    expect(drafts.getDraft().status).toBe("failed");

    await sendMessage();

    expect(drafts.getDraft().status).toBe("sent");
    expect(getSentBodies()).toEqual(["First version"]);
  });

  test("the failure clears itself on reconnect", async () => {
    await sendWithoutResponse();

    drafts.setOnline(false);
    drafts.setOnline(true);

    await waitUntil(() => drafts.getDraft().status === "sent");
    expect(getSentBodies()).toEqual(["First version"]);
  });

  test("a later edit is kept as a new draft, with the time of the send", async () => {
    await sendWithoutResponse();
    drafts.typeBody("Second version");

    await sendMessage();

    await waitUntil(() => drafts.listServerDrafts().length === 1);
    expect(getSentBodies()).toEqual(["First version"]);
    expect(drafts.getDraft()).toMatchObject({
      status: "draft",
      content: { body: "Second version" },
      earlierVersionSentAt: drafts.listSentMessages()[0]?.receivedAt,
    });
  });

  test("deleting the failed message leaves the sent one", async () => {
    await sendWithoutResponse();

    discardDraft(drafts.manager, DRAFT_ID);
    drafts.setOnline(false);
    drafts.setOnline(true);

    await waitUntil(() => drafts.listStoredKeys().length === 0);
    expect(drafts.countRequests("DELETE /messages/{id}")).toBe(0);
  });
});

describe("when the process is killed during a send", () => {
  beforeEach(() => void drafts.writeDraft());

  test("a message that arrived becomes sent", async () => {
    drafts.api.holdNextResponse(SUBMIT_ROUTE);
    void sendMessage();
    await waitUntil(() => getSentBodies().length === 1);

    await drafts.restart();

    await waitUntil(() => drafts.getDraft().status !== "sending");
    expect(drafts.getDraft().status).toBe("sent");
  });

  test("a message that did not arrive fails, and does not send itself", async () => {
    drafts.api.holdNextResponse(UPLOAD_ROUTE);
    await drafts.attachFiles(createFile("Form.pdf"));
    void sendMessage();
    await waitUntil(() => drafts.api.state.files.length === 1);

    await drafts.restart();
    await syncDraft(drafts.manager, DRAFT_ID);

    expect(drafts.getDraft().failure?.code).toBe("send_interrupted");
    expect(getSentBodies()).toEqual([]);
  });
});
