import { randomUUID } from "node:crypto";

import { PDF_BYTES } from "./messages.js";

export async function listMessages(
  user,
  query = {},
  mailboxId = user.mailboxId,
) {
  const { body } = await user
    .get(`/mailboxes/${mailboxId}/messages`)
    .query(query)
    .expect(200);
  return body.items;
}

export async function listSubjects(
  user,
  query = {},
  mailboxId = user.mailboxId,
) {
  return (await listMessages(user, query, mailboxId)).map(
    ({ subject }) => subject,
  );
}

export async function getMessage(user, messageId) {
  return (await user.get(`/messages/${messageId}`).expect(200)).body;
}

export async function getUnreadCount(user, mailboxId = user.mailboxId) {
  const { body } = await user.get("/mailboxes").expect(200);
  return body.items.find(({ id }) => id === mailboxId).unreadCount;
}

export async function listFolders(user, mailboxId = user.mailboxId) {
  return (await user.get(`/mailboxes/${mailboxId}/folders`).expect(200)).body
    .items;
}

export async function getFolderId(user, kind, mailboxId = user.mailboxId) {
  return (await listFolders(user, mailboxId)).find(
    (folder) => folder.kind === kind,
  ).id;
}

export async function createFolder(user, name) {
  return (
    await user
      .post(`/mailboxes/${user.mailboxId}/folders`, { name })
      .expect(201)
  ).body.id;
}

export async function moveMessage(user, messageId, folderId) {
  return (await user.patch(`/messages/${messageId}`, { folderId }).expect(200))
    .body;
}

export async function trashMessage(user, messageId) {
  return moveMessage(user, messageId, await getFolderId(user, "trash"));
}

export async function purgeMessage(user, messageId) {
  await trashMessage(user, messageId);
  await user.delete(`/messages/${messageId}`).expect(204);
}

export function postUpload(
  user,
  {
    bytes = PDF_BYTES,
    fileName = "Bilag.pdf",
    mailboxId = user.mailboxId,
  } = {},
) {
  return user
    .post(`/mailboxes/${mailboxId}/attachments`)
    .field("fileName", fileName)
    .attach("file", bytes, "upload");
}

export async function uploadFile(user, options = {}) {
  return (await postUpload(user, options).expect(201)).body.id;
}

export function downloadFile(user, attachmentId) {
  return user.get(`/attachments/${attachmentId}`).responseType("blob");
}

export function createSubmission(user, fields = {}) {
  return {
    id: randomUUID(),
    mailboxId: user.mailboxId,
    submitMode: "send",
    subject: "Klage",
    body: "Jeg klager over afgørelsen.",
    ...fields,
  };
}

export function addressTo(authority) {
  return { type: "authority", identifier: authority.id };
}

export async function submitMessage(user, fields) {
  return (
    await user.post("/messages", createSubmission(user, fields)).expect(201)
  ).body;
}

export function selectInboxEntries(server, authority) {
  return server.db
    .selectFrom("inboxEntries")
    .selectAll()
    .where("authorityId", "=", authority.id)
    .execute();
}

/** Reduces a 422 response to `{ field: code }`. */
export function getFieldErrors(response) {
  return Object.fromEntries(
    response.body.fieldErrors.map(({ field, code }) => [field, code]),
  );
}
