import { randomUUID } from "node:crypto";

import { beforeEach, describe, expect, test } from "vitest";

import { MINUTE_MS } from "../../src/time.js";
import {
  createAuthority,
  createDevice,
  createUser,
  grantAccess,
} from "../support/accounts.js";
import {
  addressTo,
  createSubmission,
  getMessage,
  listMessages,
  listSubjects,
  submitMessage,
  uploadFile,
} from "../support/mailbox.js";
import { startTestServer } from "../support/testServer.js";

const server = await startTestServer();
const authority = await createAuthority(server);
let user, draft;

beforeEach(async () => {
  user = await createUser(server);
  draft = createSubmission(user, {
    submitMode: "draft",
    subject: "First",
    recipient: addressTo(authority),
  });
});

const saveDraft = (fields = {}, client = user) =>
  client.post("/messages", { ...draft, ...fields });
const listSent = () => listSubjects(user, { folder: "sent" });

test("saves a draft with nothing filled in", async () => {
  const { body } = await saveDraft({ subject: "", body: "", recipient: null });
  expect(body).toMatchObject({ status: "draft", revision: 1, recipient: null });
});

test("lists drafts above newer sent messages", async () => {
  await saveDraft();
  server.clock.advanceTime(MINUTE_MS);
  await submitMessage(user, {
    subject: "Sent",
    recipient: addressTo(authority),
  });
  expect(await listSent()).toEqual(["First", "Sent"]);
});

test("replaces the draft on a save with the current revision", async () => {
  await saveDraft();
  await saveDraft({ subject: "Second", revision: 1 });
  expect(await listSent()).toEqual(["Second"]);
});

test("treats a repeated save as the same one", async () => {
  await saveDraft();
  expect((await saveDraft()).body.revision).toBe(1);
});

test("keeps both versions, with their files, on a stale revision", async () => {
  const attachmentIds = [await uploadFile(user)];
  await saveDraft();
  await saveDraft({ subject: "Tablet", revision: 1, attachmentIds });
  await saveDraft({ subject: "Phone", revision: 1, attachmentIds });
  expect(await listMessages(user, { folder: "sent" })).toMatchObject([
    { subject: "Phone", id: draft.id, hasAttachments: true },
    { subject: "Tablet", status: "draft", hasAttachments: true },
  ]);
});

test("leaves no draft behind when a send follows a lost save response", async () => {
  await saveDraft();
  await saveDraft({ submitMode: "send", subject: "Final" });
  expect(await listSent()).toEqual(["Final"]);
});

test("keeps another device's unseen edit when the draft is sent", async () => {
  await saveDraft();
  await saveDraft(
    { subject: "Tablet", revision: 1 },
    await createDevice(server, user.id),
  );
  await saveDraft({ submitMode: "send", revision: 1 });
  expect(await listSent()).toEqual(["Tablet", "First"]);
});

test("never alters a sent message with a late save", async () => {
  await saveDraft({ submitMode: "send" });
  await saveDraft({ subject: "Late" }).expect(409);
  expect(await getMessage(user, draft.id)).toMatchObject({
    status: "sent",
    subject: "First",
  });
});

test("discards a draft", async () => {
  await saveDraft();
  await user.delete(`/messages/${draft.id}`).expect(204);
  expect(await listSent()).toEqual([]);
});

test("returns a typed national ID to the author but does not store it readably", async () => {
  const { body } = await saveDraft({
    recipient: { type: "person", identifier: "170580-1234" },
  });
  const row = await server.db
    .selectFrom("messageDetails")
    .selectAll()
    .where("messageId", "=", draft.id)
    .execute();
  expect(body.recipient.identifier).toBe("170580-1234");
  expect(JSON.stringify(row)).not.toContain("170580");
});

describe("a colleague with full access", () => {
  let colleague, attachmentId;

  beforeEach(async () => {
    colleague = await createUser(server);
    await grantAccess(server, user, colleague, { accessLevel: "full" });
    attachmentId = await uploadFile(user);
    await saveDraft({ attachmentIds: [attachmentId] }).expect(201);
  });

  test("does not see the draft in Sent", async () => {
    expect(
      await listMessages(colleague, { folder: "sent" }, user.mailboxId),
    ).toEqual([]);
  });

  test.each([
    ["read it", () => colleague.get(`/messages/${draft.id}`)],
    ["discard it", () => colleague.delete(`/messages/${draft.id}`)],
    ["overwrite it", () => saveDraft({ subject: "Mine" }, colleague)],
    [
      "forward it",
      () => saveDraft({ id: randomUUID(), forwardOfId: draft.id }, colleague),
    ],
    ["download its file", () => colleague.get(`/attachments/${attachmentId}`)],
  ])("cannot %s", async (_name, sendRequest) => {
    expect((await sendRequest()).status).toBe(404);
  });
});
