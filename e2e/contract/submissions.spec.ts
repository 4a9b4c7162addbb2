import { randomUUID } from "node:crypto";

import { expect } from "@playwright/test";

import { test as contractTest } from "./backends";

const AARHUS = { type: "authority", identifier: "55133018" };

const test = contractTest.extend<{
  /** Submits one message id; `fields` replace those of a valid send. */
  submitMessage(fields?: object): Promise<{ status: number; body }>;
}>({
  submitMessage: ({ mailboxId, sendRequest }, provide) => {
    const submission = {
      id: randomUUID(),
      mailboxId,
      submitMode: "send",
      recipient: AARHUS,
      topic: "Day care",
      subject: "Appeal",
      body: "I appeal.",
    };
    return provide((fields) =>
      sendRequest("POST /messages", { body: { ...submission, ...fields } }),
    );
  },
});

test("a repeated send returns the sent message", async ({ submitMessage }) => {
  const firstResponse = await submitMessage();

  expect(firstResponse.body).toMatchObject({ status: "sent", revision: null });
  expect(await submitMessage()).toEqual(firstResponse);
});

test("other content for a sent id is a conflict", async ({ submitMessage }) => {
  const { body: sentMessage } = await submitMessage();

  const { body } = await submitMessage({ body: "I withdraw." });

  expect(body).toMatchObject({
    status: 409,
    code: "message_already_sent",
    sentAt: sentMessage.receivedAt,
  });
});

test("a draft save with a stale revision keeps both versions", async ({
  mailboxId,
  sendRequest,
  submitMessage,
}) => {
  const { body: draft } = await submitMessage({ submitMode: "draft" });
  const save = { submitMode: "draft", revision: draft.revision };
  await submitMessage({ ...save, subject: "From the phone" });

  await submitMessage({ ...save, subject: "From the tablet" });

  const { body } = await sendRequest("GET /mailboxes/{id}/messages", {
    id: mailboxId,
    query: { folder: "sent" },
  });
  expect(body.items.map(({ subject }) => subject).sort()).toEqual([
    "From the phone",
    "From the tablet",
  ]);
});

test("a reply quotes the letter and joins its thread", async ({
  backend,
  sendRequest,
  submitMessage,
}) => {
  const id = await backend.deliverMessage({ body: "Please answer." });

  const { body: reply } = await submitMessage({
    replyToId: id,
    recipient: undefined,
    topic: undefined,
  });

  expect(reply.quote).toMatchObject({ kind: "reply", body: "Please answer." });
  expect((await sendRequest("GET /messages/{id}", { id })).body).toMatchObject({
    repliedAt: expect.any(String),
    thread: [{ id }, { id: reply.id }],
  });
});

test("an attachment keeps its name and content", async ({
  mailboxId,
  sendRequest,
  submitMessage,
}) => {
  const fileName = "Afgørelse på klage (1).pdf";
  const content = "%PDF-1.4\n%%EOF";
  const form = new FormData();
  form.set("fileName", fileName);
  form.set("file", new Blob([content], { type: "application/pdf" }));
  const { body: upload } = await sendRequest(
    "POST /mailboxes/{id}/attachments",
    {
      id: mailboxId,
      body: form,
    },
  );

  const { body: message } = await submitMessage({ attachmentIds: [upload.id] });

  const [attachment] = message.attachments;
  expect(attachment).toMatchObject({ fileName, sizeBytes: content.length });
  const { body } = await sendRequest("GET /attachments/{id}", {
    id: attachment.id,
  });
  expect(body).toBe(content);
});

test("a submission names the uploads that are gone", async ({
  submitMessage,
}) => {
  const missingIds = [randomUUID()];

  const { body } = await submitMessage({ attachmentIds: missingIds });

  expect(body).toMatchObject({ code: "attachment_not_found", missingIds });
});
