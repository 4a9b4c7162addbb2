import { beforeEach, expect, test } from "vitest";

import { purgeExpiredTrash } from "../../src/messages/purge.js";
import { DAY_MS } from "../../src/time.js";
import { createUser } from "../support/accounts.js";
import {
  createFolder,
  getMessage,
  getUnreadCount,
  listMessages,
  moveMessage,
  purgeMessage,
  trashMessage,
} from "../support/mailbox.js";
import { receiveMessage } from "../support/messages.js";
import { startTestServer } from "../support/testServer.js";

const server = await startTestServer();
let user, id;

beforeEach(async () => {
  user = await createUser(server);
  id = await receiveMessage(server, user, { files: [{}] });
});

async function getStatusAfterPurge(elapsedMs) {
  server.clock.advanceTime(elapsedMs);
  await purgeExpiredTrash(server.context);
  return (await user.get(`/messages/${id}`)).status;
}

test("leaves Trash out of the unread count", async () => {
  await trashMessage(user, id);
  expect(await getUnreadCount(user)).toBe(0);
});

test("remembers the folder that a message came from", async () => {
  const folderId = await createFolder(user, "Skat");
  await moveMessage(user, id, folderId);
  expect((await trashMessage(user, id)).restoreFolderId).toBe(folderId);
});

test("forgets a restore folder that is deleted", async () => {
  const folderId = await createFolder(user, "Skat");
  await moveMessage(user, id, folderId);
  await trashMessage(user, id);
  await user.delete(`/folders/${folderId}`);
  expect((await getMessage(user, id)).restoreFolderId).toBeNull();
});

test("purges 30 days after trashing, not after receiving", async () => {
  server.clock.advanceTime(100 * DAY_MS);
  await trashMessage(user, id);
  expect(await getStatusAfterPurge(30 * DAY_MS - 1)).toBe(200);
  expect(await getStatusAfterPurge(1)).toBe(404);
});

test("restarts the 30 days after a restore", async () => {
  const { restoreFolderId } = await trashMessage(user, id);
  server.clock.advanceTime(29 * DAY_MS);
  await moveMessage(user, id, restoreFolderId);
  await trashMessage(user, id);
  expect(await getStatusAfterPurge(29 * DAY_MS)).toBe(200);
});

test("deletes a purged message's content", async () => {
  const { contentId } = await server.db
    .selectFrom("attachments")
    .select("contentId")
    .where("mailboxId", "=", user.mailboxId)
    .executeTakeFirstOrThrow();
  await purgeMessage(user, id);
  expect(
    await server.db
      .selectFrom("contentChunks")
      .select("chunkIndex")
      .where("contentId", "=", contentId)
      .execute(),
  ).toEqual([]);
});

test("refuses to delete permanently outside Trash", async () => {
  expect((await user.delete(`/messages/${id}`)).body.code).toBe(
    "message_not_in_trash",
  );
});

test("purges several messages in one request", async () => {
  const ids = [id, await receiveMessage(server, user)];
  for (const messageId of ids) await trashMessage(user, messageId);
  await user
    .post(`/mailboxes/${user.mailboxId}/messages/purge`, { ids })
    .expect(204);
  expect(await listMessages(user, { folder: "trash" })).toEqual([]);
});
