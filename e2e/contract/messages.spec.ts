import { randomUUID } from "node:crypto";

import { expect } from "@playwright/test";

import { test } from "./backends";

const LIST_ROUTE = "GET /mailboxes/{id}/messages";

async function listIds(send, mailboxId, query = {}) {
  const { body } = await send(LIST_ROUTE, { id: mailboxId, query });
  return body.items.map(({ id }) => id);
}

async function getFolderId(send, mailboxId, kind) {
  const { body } = await send("GET /mailboxes/{id}/folders", { id: mailboxId });
  return body.items.find((folder) => folder.kind === kind).id;
}

function createFolder(send, mailboxId, name) {
  return send("POST /mailboxes/{id}/folders", {
    id: mailboxId,
    body: { name },
  });
}

test("a list is paged, newest first", async ({ backend, mailboxId, send }) => {
  const olderId = await backend.deliver();
  const newerId = await backend.deliver();

  const { body: firstPage } = await send(LIST_ROUTE, {
    id: mailboxId,
    query: { limit: "1" },
  });
  const { body: lastPage } = await send(LIST_ROUTE, {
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
  send,
}) => {
  const unreadId = await backend.deliver();
  const id = await backend.deliver();

  await send("GET /messages/{id}", { id: unreadId });
  await send("PATCH /messages/{id}", {
    id,
    body: { opened: true, flagged: true },
  });

  expect(await listIds(send, mailboxId, { filter: "flagged" })).toEqual([id]);
  expect(await listIds(send, mailboxId, { filter: "unread" })).toEqual([
    unreadId,
  ]);
  expect((await send("GET /mailboxes")).body.items[0].unreadCount).toBe(1);
});

test("a search matches folded text, with an excerpt for the body", async ({
  backend,
  mailboxId,
  send,
}) => {
  await backend.deliver({ subject: "Pension" });
  await backend.deliver({ subject: "Skat", body: "Se din årsopgørelse." });

  const { body } = await send(LIST_ROUTE, {
    id: mailboxId,
    query: { q: "AARSOPG" },
  });

  expect(body.items).toMatchObject([
    { subject: "Skat", excerpt: "Se din årsopgørelse." },
  ]);
});

test("opening a legal notice serves it", async ({ backend, send }) => {
  const id = await backend.deliver({ legalNotification: true });

  const { body } = await send("PATCH /messages/{id}", {
    id,
    body: { opened: true },
  });

  expect(body.servedAt).not.toBeNull();
});

test("an open deadline is upcoming", async ({ backend, mailboxId, send }) => {
  const dueAt = new Date(Date.now() + 86_400_000).toISOString();
  const id = await backend.deliver({ replyDeadline: dueAt });

  const { body } = await send("GET /mailboxes/{id}/upcoming", {
    id: mailboxId,
  });

  expect(body.items).toMatchObject([
    { kind: "deadline", dueAt, message: { id } },
  ]);
});

test("a letter outside Trash cannot be deleted", async ({ backend, send }) => {
  const id = await backend.deliver();

  const { body } = await send("DELETE /messages/{id}", { id });

  expect(body.code).toBe("message_not_in_trash");
});

test("a letter in Trash names its folder until it is purged", async ({
  backend,
  mailboxId,
  send,
}) => {
  const id = await backend.deliver();
  const inboxId = await getFolderId(send, mailboxId, "inbox");
  const folderId = await getFolderId(send, mailboxId, "trash");

  const { body: trashed } = await send("PATCH /mailboxes/{id}/messages", {
    id: mailboxId,
    body: { ids: [id], folderId },
  });
  await send("POST /mailboxes/{id}/messages/purge", {
    id: mailboxId,
    body: { ids: [id] },
  });

  expect(trashed.items).toMatchObject([
    { folderId, restoreFolderId: inboxId, trashedAt: expect.any(String) },
  ]);
  const { body } = await send("GET /messages/{id}", { id });
  expect(body).toMatchObject({ status: 404, code: "message_not_found" });
});

test("an unknown mailbox is not found", async ({ send }) => {
  const { body } = await send(LIST_ROUTE, { id: randomUUID() });

  expect(body).toMatchObject({ status: 404, code: "mailbox_not_found" });
});

test("a folder name is taken in any letter case", async ({
  mailboxId,
  send,
}) => {
  await createFolder(send, mailboxId, "Tax");
  const { body: folder } = await createFolder(send, mailboxId, "House");

  const { body } = await send("PATCH /folders/{id}", {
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
  send,
}) => {
  const id = await backend.deliver();
  const { body: folder } = await createFolder(send, mailboxId, "Tax");
  await send("PATCH /messages/{id}", { id, body: { folderId: folder.id } });

  const { body } = await send("DELETE /folders/{id}", { id: folder.id });

  expect(body).toEqual({ movedCount: 1 });
  expect(await listIds(send, mailboxId)).toEqual([id]);
});

test("a system folder cannot be deleted", async ({ mailboxId, send }) => {
  const id = await getFolderId(send, mailboxId, "archive");

  const { body } = await send("DELETE /folders/{id}", { id });

  expect(body.code).toBe("system_folder");
});
