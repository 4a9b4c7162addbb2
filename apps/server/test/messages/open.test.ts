import { beforeEach, describe, expect, test } from "vitest";

import { DAY_MS } from "../../src/time.js";
import {
  createAuthority,
  createUser,
  grantAccess,
} from "../support/accounts.js";
import {
  getFieldErrors,
  getMessage,
  getUnreadCount,
  selectInboxEntries,
  submitMessage,
} from "../support/mailbox.js";
import { receiveMessage } from "../support/messages.js";
import { START_TIME, startTestServer } from "../support/testServer.js";

const server = await startTestServer();
let user, sender;

beforeEach(async () => {
  user = await createUser(server);
  sender = await createAuthority(server);
});

const openMessage = (viewer, id) =>
  viewer.patch(`/messages/${id}`, { opened: true }).expect(200);

test("GET leaves a message unopened", async () => {
  await getMessage(user, await receiveMessage(server, user));
  expect(await getUnreadCount(user)).toBe(1);
});

test("two concurrent opens lower the unread count by exactly 1", async () => {
  const id = await receiveMessage(server, user);
  await receiveMessage(server, user);
  await Promise.all([openMessage(user, id), openMessage(user, id)]);
  expect(await getUnreadCount(user)).toBe(1);
});

test("openedAt never changes again", async () => {
  const id = await receiveMessage(server, user);
  await openMessage(user, id);
  server.clock.advanceTime(DAY_MS);
  expect((await openMessage(user, id)).body.openedAt).toBe(
    START_TIME.toISOString(),
  );
});

test("an opened message cannot be marked unopened", async () => {
  const response = await user.patch(
    `/messages/${await receiveMessage(server, user)}`,
    { opened: false },
  );
  expect(getFieldErrors(response)).toEqual({ opened: "invalid" });
});

test("a user's own reply leaves the unread count alone", async () => {
  await submitMessage(user, { replyToId: await receiveMessage(server, user) });
  expect(await getUnreadCount(user)).toBe(1);
});

describe("a legal notice", () => {
  let id;

  beforeEach(async () => {
    id = await receiveMessage(server, user, {
      sender,
      legalNotification: true,
    });
  });

  test("shows its time of service after the first open", async () => {
    expect((await openMessage(user, id)).body.servedAt).toBe(
      START_TIME.toISOString(),
    );
  });

  test("is reported to the authority once", async () => {
    await Promise.all([openMessage(user, id), openMessage(user, id)]);
    expect(await selectInboxEntries(server, sender)).toMatchObject([
      { type: "service", messageId: id, createdAt: START_TIME },
    ]);
  });

  test("is not served by a delegate's view", async () => {
    const delegate = await createUser(server);
    await grantAccess(server, user, delegate);
    await openMessage(delegate, id);
    expect(await selectInboxEntries(server, sender)).toEqual([]);
  });
});

test("opening an ordinary letter tells the authority nothing", async () => {
  await openMessage(user, await receiveMessage(server, user, { sender }));
  expect(await selectInboxEntries(server, sender)).toEqual([]);
});
