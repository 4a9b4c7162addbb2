import { randomUUID } from "node:crypto";

import { beforeEach, describe, expect, test } from "vitest";

import { createUser } from "./support/accounts.js";
import {
  createFolder,
  getFieldErrors,
  getFolderId,
  listFolders,
  listMessages,
  listSubjects,
  moveMessage,
} from "./support/mailbox.js";
import { receiveMessage } from "./support/messages.js";
import { startTestServer } from "./support/testServer.js";

const server = await startTestServer();
let user;

beforeEach(async () => {
  user = await createUser(server);
});

const postFolder = (name) =>
  user.post(`/mailboxes/${user.mailboxId}/folders`, { name });

test("lists the system folders, then own folders in Danish order", async () => {
  for (const name of ["Årsopgørelser", "bil", "Skat"]) {
    await createFolder(user, name);
  }
  const names = (await listFolders(user)).map(({ name }) => name);
  expect(names).toEqual([
    "Inbox",
    "Sent",
    "Archive",
    "Trash",
    "bil",
    "Skat",
    "Årsopgørelser",
  ]);
});

test("counts unread messages per folder", async () => {
  await moveMessage(
    user,
    await receiveMessage(server, user),
    await createFolder(user, "Skat"),
  );
  expect(
    (await listFolders(user)).map(({ unreadCount }) => unreadCount),
  ).toEqual([0, 0, 0, 0, 1]);
});

test("trims a name before it counts the characters", async () => {
  expect((await postFolder(`  ${"ø".repeat(40)} `)).body.name).toBe(
    "ø".repeat(40),
  );
});

test.each([
  ["   ", "required"],
  ["ø".repeat(41), "too_long"],
  [" ÆBLER", "name_taken"],
  ["inbox", "name_taken"],
  ["PAPIRKURV", "name_taken"],
])("refuses the name %j as %s", async (name, code) => {
  await createFolder(user, "Æbler");
  expect(getFieldErrors(await postFolder(name))).toEqual({ name: code });
});

test("creates one folder from two concurrent requests", async () => {
  const responses = await Promise.all([postFolder("Skat"), postFolder("skat")]);
  expect(responses.map(({ status }) => status).sort()).toEqual([201, 422]);
});

test("renames a folder to another letter case of its own name", async () => {
  const response = await user.patch(
    `/folders/${await createFolder(user, "skat")}`,
    { name: "SKAT" },
  );
  expect(response.body.name).toBe("SKAT");
});

test.each(["patch", "delete"])(
  "refuses to %s a system folder",
  async (method) => {
    const response = await user[method](
      `/folders/${await getFolderId(user, "archive")}`,
      { name: "Gammelt" },
    );
    expect(response.body.code).toBe("system_folder");
  },
);

test("moves a deleted folder's messages to the Inbox", async () => {
  const folderId = await createFolder(user, "Skat");
  for (const subject of ["1", "2", "3"]) {
    await moveMessage(
      user,
      await receiveMessage(server, user, { subject }),
      folderId,
    );
  }
  await user.delete(`/folders/${folderId}`).expect(200, { movedCount: 3 });
  expect(await listSubjects(user)).toEqual(["3", "2", "1"]);
});

test("loses no message that moves into a folder while it is deleted", async () => {
  const folderId = await createFolder(user, "Skat");
  const ids = await Promise.all(
    Array.from({ length: 8 }, () => receiveMessage(server, user)),
  );
  const requests = ids.map((id) => user.patch(`/messages/${id}`, { folderId }));
  requests.splice(4, 0, user.delete(`/folders/${folderId}`).expect(200));
  await Promise.all(requests);
  expect(await listMessages(user)).toHaveLength(8);
});

test("refuses to move an incoming message to Sent", async () => {
  const response = await user.patch(
    `/messages/${await receiveMessage(server, user)}`,
    { folderId: await getFolderId(user, "sent") },
  );
  expect(getFieldErrors(response)).toEqual({ folderId: "invalid" });
});

describe("changing several messages", () => {
  const patchMessages = (change) =>
    user.patch(`/mailboxes/${user.mailboxId}/messages`, change);

  test("flags and moves them in one request", async () => {
    const ids = [
      await receiveMessage(server, user),
      await receiveMessage(server, user),
    ];
    await patchMessages({
      ids,
      flagged: true,
      folderId: await getFolderId(user, "archive"),
    }).expect(200);
    expect(
      await listMessages(user, { folder: "archive", filter: "flagged" }),
    ).toHaveLength(2);
  });

  test("changes none if one is missing", async () => {
    await patchMessages({
      ids: [await receiveMessage(server, user), randomUUID()],
      flagged: true,
    }).expect(404);
    expect(await listMessages(user, { filter: "flagged" })).toEqual([]);
  });
});
