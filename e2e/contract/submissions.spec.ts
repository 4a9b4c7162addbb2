import { randomUUID } from "node:crypto";

import { expect } from "@playwright/test";

import { test as contractTest } from "./backends";

const AARHUS = { type: "authority", identifier: "55133018" };

const test = contractTest.extend<{
  /** Submits one message id; `fields` replace those of a valid send. */
  submit(fields?: object): Promise<{ status: number; body }>;
}>({
  submit: ({ mailboxId, send }, provide) => {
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
      send("POST /messages", { body: { ...submission, ...fields } }),
    );
  },
});

test("a repeated send returns the sent message", async ({ submit }) => {
  const firstResponse = await submit();

  expect(firstResponse.body).toMatchObject({ status: "sent", revision: null });
  expect(await submit()).toEqual(firstResponse);
});

test("other content for a sent id is a conflict", async ({ submit }) => {
  const { body: sentMessage } = await submit();

  const { body } = await submit({ body: "I withdraw." });

  expect(body).toMatchObject({
    status: 409,
    code: "message_already_sent",
    sentAt: sentMessage.receivedAt,
  });
});

test("a draft save with a stale revision keeps both versions", async ({
  mailboxId,
  send,
  submit,
}) => {
  const { body: draft } = await submit({ submitMode: "draft" });
  const save = { submitMode: "draft", revision: draft.revision };
  await submit({ ...save, subject: "From the phone" });

  await submit({ ...save, subject: "From the tablet" });

  const { body } = await send("GET /mailboxes/{id}/messages", {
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
  send,
  submit,
}) => {
  const id = await backend.deliver({ body: "Please answer." });

  const { body: reply } = await submit({
    replyToId: id,
    recipient: undefined,
    topic: undefined,
  });

  expect(reply.quote).toMatchObject({ kind: "reply", body: "Please answer." });
  expect((await send("GET /messages/{id}", { id })).body).toMatchObject({
    repliedAt: expect.any(String),
    thread: [{ id }, { id: reply.id }],
  });
});

test("an attachment keeps its name and content", async ({
  mailboxId,
  send,
  submit,
}) => {
  const fileName = "Afgørelse på klage (1).pdf";
  const content = "%PDF-1.4\n%%EOF";
  const form = new FormData();
  form.set("fileName", fileName);
  form.set("file", new Blob([content], { type: "application/pdf" }));
  const { body: upload } = await send("POST /mailboxes/{id}/attachments", {
    id: mailboxId,
    body: form,
  });

  const { body: message } = await submit({ attachmentIds: [upload.id] });

  const [attachment] = message.attachments;
  expect(attachment).toMatchObject({ fileName, sizeBytes: content.length });
  const { body } = await send("GET /attachments/{id}", { id: attachment.id });
  expect(body).toBe(content);
});

test("a submission names the uploads that are gone", async ({ submit }) => {
  const missingIds = [randomUUID()];

  const { body } = await submit({ attachmentIds: missingIds });

  expect(body).toMatchObject({ code: "attachment_not_found", missingIds });
});
