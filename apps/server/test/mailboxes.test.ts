import { beforeEach, describe, expect, test } from "vitest";

import { DAY_MS } from "../src/time.js";
import {
  createOrganisation,
  createUser,
  grantAccess,
} from "./support/accounts.js";
import {
  createFolder,
  createSubmission,
  downloadFile,
  getFolderId,
  getMessage,
  getUnreadCount,
  listMessages,
  postUpload,
} from "./support/mailbox.js";
import { receiveMessage } from "./support/messages.js";
import { START_TIME, startTestServer } from "./support/testServer.js";

const server = await startTestServer();
let owner, delegate, messageId;

beforeEach(async () => {
  owner = await createUser(server, { name: "Ole Lund" });
  delegate = await createUser(server, { name: "Karen Lund" });
  messageId = await receiveMessage(server, owner, { files: [{}] });
});

function revokeGrant(grantId) {
  return server.db
    .updateTable("accessGrants")
    .set({ revokedAt: START_TIME })
    .where("id", "=", grantId)
    .execute();
}

test("lists own, delegated and organisation mailboxes with unread counts", async () => {
  await grantAccess(server, await createOrganisation(server), delegate, {
    accessLevel: "full",
  });
  await grantAccess(server, owner, delegate);
  expect((await delegate.get("/mailboxes")).body.items).toMatchObject([
    {
      ownerName: "Karen Lund",
      ownerType: "self",
      accessLevel: "full",
      unreadCount: 0,
    },
    {
      ownerName: "Ole Lund",
      ownerType: "delegated",
      accessLevel: "read",
      unreadCount: 1,
    },
    {
      ownerName: "Lunds VVS ApS",
      ownerType: "organisation",
      accessLevel: "full",
      unreadCount: 0,
    },
  ]);
});

test("lists a mailbox once, with the stronger of two grants", async () => {
  await grantAccess(server, owner, delegate);
  await grantAccess(server, owner, delegate, { accessLevel: "full" });
  const { items } = (await delegate.get("/mailboxes")).body;
  expect(items.filter(({ id }) => id === owner.mailboxId)).toMatchObject([
    { accessLevel: "full" },
  ]);
});

test("ends access on the grant's end date", async () => {
  await grantAccess(server, owner, delegate, {
    expiresAt: new Date(START_TIME.getTime() + DAY_MS),
  });
  await delegate.get(`/messages/${messageId}`).expect(200);
  server.clock.advanceTime(DAY_MS);
  await delegate.get(`/messages/${messageId}`).expect(404);
});

test("ends attachment downloads on the request after a revocation", async () => {
  const grantId = await grantAccess(server, owner, delegate);
  const [attachment] = (await getMessage(delegate, messageId)).attachments;
  await downloadFile(delegate, attachment.id).expect(200);
  await revokeGrant(grantId);
  await downloadFile(delegate, attachment.id).expect(404);
});

test("ends only the revoked one of two grants", async () => {
  const otherDelegate = await createUser(server);
  await grantAccess(server, owner, otherDelegate);
  await revokeGrant(await grantAccess(server, owner, delegate));
  await delegate.get(`/messages/${messageId}`).expect(404);
  await otherDelegate.get(`/messages/${messageId}`).expect(200);
});

describe("read access", () => {
  beforeEach(() => grantAccess(server, owner, delegate));

  const postSubmission = (fields) =>
    delegate.post("/messages", createSubmission(owner, fields));

  test.each([
    ["compose", () => postSubmission({ submitMode: "draft" })],
    ["reply", () => postSubmission({ replyToId: messageId })],
    ["forward", () => postSubmission({ forwardOfId: messageId })],
    ["upload", () => postUpload(delegate, { mailboxId: owner.mailboxId })],
    [
      "move",
      async () =>
        delegate.patch(`/messages/${messageId}`, {
          folderId: await getFolderId(owner, "trash"),
        }),
    ],
    [
      "move several",
      async () =>
        delegate.patch(`/mailboxes/${owner.mailboxId}/messages`, {
          ids: [messageId],
          folderId: await getFolderId(owner, "trash"),
        }),
    ],
    ["delete", () => delegate.delete(`/messages/${messageId}`)],
    [
      "purge",
      () =>
        delegate.post(`/mailboxes/${owner.mailboxId}/messages/purge`, {
          ids: [messageId],
        }),
    ],
    [
      "create a folder",
      () =>
        delegate.post(`/mailboxes/${owner.mailboxId}/folders`, {
          name: "Skat",
        }),
    ],
    [
      "rename a folder",
      async () =>
        delegate.patch(`/folders/${await createFolder(owner, "Hus")}`, {
          name: "Skat",
        }),
    ],
    [
      "delete a folder",
      async () =>
        delegate.delete(`/folders/${await createFolder(owner, "Hus")}`),
    ],
  ])("cannot %s", async (_name, sendRequest) => {
    expect((await sendRequest()).body).toMatchObject({
      status: 403,
      code: "read_only_access",
    });
  });

  test("shares flags with the owner", async () => {
    await delegate
      .patch(`/messages/${messageId}`, { flagged: true })
      .expect(200);
    expect((await getMessage(owner, messageId)).flagged).toBe(true);
  });

  describe("after opening a letter", () => {
    beforeEach(() =>
      delegate.patch(`/messages/${messageId}`, { opened: true }).expect(200),
    );

    test("no longer counts it as unread for the delegate", async () => {
      expect(await getUnreadCount(delegate, owner.mailboxId)).toBe(0);
    });

    test("leaves it out of the delegate's unread filter", async () => {
      expect(
        await listMessages(delegate, { filter: "unread" }, owner.mailboxId),
      ).toEqual([]);
    });

    test("leaves it unopened for the owner, with who saw it", async () => {
      expect(await getMessage(owner, messageId)).toMatchObject({
        openedAt: null,
        seenBy: [{ name: "Karen Lund" }],
      });
    });

    test("keeps the delegate's openedAt when the owner opens it later", async () => {
      server.clock.advanceTime(DAY_MS);
      await owner.patch(`/messages/${messageId}`, { opened: true });
      expect((await getMessage(delegate, messageId)).openedAt).toBe(
        START_TIME.toISOString(),
      );
    });

    test("records one audit event, however often it is opened", async () => {
      await delegate.patch(`/messages/${messageId}`, { opened: true });
      const events = await server.db
        .selectFrom("auditEvents")
        .selectAll()
        .where("messageId", "=", messageId)
        .execute();
      expect(events).toMatchObject([
        { type: "message_opened", actorUserId: delegate.id },
      ]);
    });
  });
});
