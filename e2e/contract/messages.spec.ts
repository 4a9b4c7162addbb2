import { randomUUID } from "node:crypto";

import { expect } from "@playwright/test";

import { test } from "./backends";

const LIST_ROUTE = "GET /mailboxes/{id}/messages";

async function listIds(sendRequest, mailboxId, query = {}) {
  const { body } = await sendRequest(LIST_ROUTE, { id: mailboxId, query });
  return body.items.map(({ id }) => id);
}

async function getFolderId(sendRequest, mailboxId, kind) {
  const { body } = await sendRequest("GET /mailboxes/{id}/folders", {
    id: mailboxId,
  });
  return body.items.find((folder) => folder.kind === kind).id;
}

function createFolder(sendRequest, mailboxId, name) {
  return sendRequest("POST /mailboxes/{id}/folders", {
    id: mailboxId,
    body: { name },
  });
}

test("a list is paged, newest first", async ({
  backend,
  mailboxId,
  sendRequest,
}) => {
  const olderId = await backend.deliverMessage();
  const newerId = await backend.deliverMessage();

  const { body: firstPage } = await sendRequest(LIST_ROUTE, {
    id: mailboxId,
    query: { limit: "1" },
  });
  const { body: lastPage } = await sendRequest(LIST_ROUTE, {
    id: mailboxId,
    query: { cursor: firstPage.nextCursor },
  });

  expect(firstPage.items).toMatchObject([{ id: newerId }]);
  expect(lastPage).toMatchObject({
    items: [{ id: olderId }],
    nextCursor: null,
  });
});

test("the filters and the unread count follow a change", async ({
  backend,
  mailboxId,
  sendRequest,
}) => {
  const unreadId = await backend.deliverMessage();
  const id = await backend.deliverMessage();

  await sendRequest("GET /messages/{id}", { id: unreadId });
  await sendRequest("PATCH /messages/{id}", {
    id,
    body: { opened: true, flagged: true },
  });

  expect(await listIds(sendRequest, mailboxId, { filter: "flagged" })).toEqual([
    id,
  ]);
  expect(await listIds(sendRequest, mailboxId, { filter: "unread" })).toEqual([
    unreadId,
  ]);
  expect((await sendRequest("GET /mailboxes")).body.items[0].unreadCount).toBe(
    1,
  );
});

test("a search matches folded text, with an excerpt for the body", async ({
  backend,
  mailboxId,
  sendRequest,
}) => {
  await backend.deliverMessage({ subject: "Pension" });
  await backend.deliverMessage({
    subject: "Skat",
    body: "Se din årsopgørelse.",
  });

  const { body } = await sendRequest(LIST_ROUTE, {
    id: mailboxId,
    query: { q: "AARSOPG" },
  });

  expect(body.items).toMatchObject([
    { subject: "Skat", excerpt: "Se din årsopgørelse." },
  ]);
});

test("opening a legal notice serves it", async ({ backend, sendRequest }) => {
  const id = await backend.deliverMessage({ legalNotification: true });

  const { body } = await sendRequest("PATCH /messages/{id}", {
    id,
    body: { opened: true },
  });

  expect(body.servedAt).not.toBeNull();
});

test("an open deadline is upcoming", async ({
  backend,
  mailboxId,
  sendRequest,
}) => {
  const dueAt = new Date(Date.now() + 86_400_000).toISOString();
  const id = await backend.deliverMessage({ replyDeadline: dueAt });

  const { body } = await sendRequest("GET /mailboxes/{id}/upcoming", {
    id: mailboxId,
  });

  expect(body.items).toMatchObject([
    { kind: "deadline", dueAt, message: { id } },
  ]);
});

test("a letter outside Trash cannot be deleted", async ({
  backend,
  sendRequest,
}) => {
  const id = await backend.deliverMessage();

  const { body } = await sendRequest("DELETE /messages/{id}", { id });

  expect(body.code).toBe("message_not_in_trash");
});

test("a letter in Trash names its folder until it is purged", async ({
  backend,
  mailboxId,
  sendRequest,
}) => {
  const id = await backend.deliverMessage();
  const inboxId = await getFolderId(sendRequest, mailboxId, "inbox");
  const folderId = await getFolderId(sendRequest, mailboxId, "trash");

  const { body: trashed } = await sendRequest(
    "PATCH /mailboxes/{id}/messages",
    {
      id: mailboxId,
      body: { ids: [id], folderId },
    },
  );
  await sendRequest("POST /mailboxes/{id}/messages/purge", {
    id: mailboxId,
    body: { ids: [id] },
  });

  expect(trashed.items).toMatchObject([
    { folderId, restoreFolderId: inboxId, trashedAt: expect.any(String) },
  ]);
  const { body } = await sendRequest("GET /messages/{id}", { id });
  expect(body).toMatchObject({ status: 404, code: "message_not_found" });
});

test("an unknown mailbox is not found", async ({ sendRequest }) => {
  const { body } = await sendRequest(LIST_ROUTE, { id: randomUUID() });

  expect(body).toMatchObject({ status: 404, code: "mailbox_not_found" });
});

test("a folder name is taken in any letter case", async ({
  mailboxId,
  sendRequest,
}) => {
  await createFolder(sendRequest, mailboxId, "Tax");
  const { body: folder } = await createFolder(sendRequest, mailboxId, "House");

  const { body } = await sendRequest("PATCH /folders/{id}", {
    id: folder.id,
    body: { name: " TAX " },
  });

  expect(body.fieldErrors).toMatchObject([
    { field: "name", code: "name_taken" },
  ]);
});

test("a deleted folder's letters move to the Inbox", async ({
  backend,
  mailboxId,
  sendRequest,
}) => {
  const id = await backend.deliverMessage();
  const { body: folder } = await createFolder(sendRequest, mailboxId, "Tax");
  await sendRequest("PATCH /messages/{id}", {
    id,
    body: { folderId: folder.id },
  });

  const { body } = await sendRequest("DELETE /folders/{id}", { id: folder.id });

  expect(body).toEqual({ movedCount: 1 });
  expect(await listIds(sendRequest, mailboxId)).toEqual([id]);
});

test("a system folder cannot be deleted", async ({
  mailboxId,
  sendRequest,
}) => {
  const id = await getFolderId(sendRequest, mailboxId, "archive");

  const { body } = await sendRequest("DELETE /folders/{id}", { id });

  expect(body.code).toBe("system_folder");
});
