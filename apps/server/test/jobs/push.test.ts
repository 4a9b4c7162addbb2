import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";

import { sql } from "kysely";
import { afterAll, beforeEach, describe, expect, test } from "vitest";

import { runDueJobs } from "../../src/jobs/runner.js";
import { notifyRecipients } from "../../src/push/notifications.js";
import { sendReminder } from "../../src/push/reminders.js";
import { createDevice, createUser, grantAccess } from "../support/accounts.js";
import { receiveMessage } from "../support/messages.js";
import { START_TIME, startTestServer } from "../support/testServer.js";

let accepted, failuresByToken;

// A failure is an HTTP status, or the error text of a failed-push entry.
const gateway = createServer(async (request, response) => {
  const [notification] = (await json(request)).notifications;
  const failure = failuresByToken.get(notification.tokens[0]);
  if (typeof failure === "number") return response.writeHead(failure).end();
  if (!failure) accepted.push(notification);
  const logs = failure
    ? [{ type: "failed-push", token: "****", error: failure }]
    : [];
  response.end(JSON.stringify({ counts: 1, logs }));
});
await once(gateway.listen(0, "127.0.0.1"), "listening");
afterAll(() => gateway.close().closeAllConnections());

const server = await startTestServer(async () => ({
  PUSH_GATEWAY_URL: `http://127.0.0.1:${gateway.address().port}`,
}));
let user;

beforeEach(async () => {
  accepted = [];
  failuresByToken = new Map();
  await server.db.updateTable("devices").set({ pushToken: null }).execute();
  user = await createUser(server);
});

async function addDevice(owner, columns = {}) {
  const pushToken = randomUUID();
  return {
    pushToken,
    ...(await createDevice(server, owner.id, { pushToken, ...columns })),
  };
}

/** Returns the tokens that received a notification in this run. */
async function runJobsAt(time = START_TIME) {
  const previousCount = accepted.length;
  server.clock.setTime(time);
  await runDueJobs(server.context);
  return accepted.slice(previousCount).flatMap(({ tokens }) => tokens);
}

async function retryFailedJobs() {
  await sql`select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())`.execute(
    server.db,
  );
  return runJobsAt();
}

describe("new post", () => {
  test.each([
    [
      { platform: "ios", language: "en" },
      { title: "New post", platform: 1, topic: "dk.kuvert.test" },
    ],
    [
      { platform: "android", language: "da" },
      { title: "Ny post", platform: 2, data: { mailboxName: "Karen Lund" } },
    ],
  ])(
    "sends %j only the title and the mailbox name",
    async (columns, expected) => {
      const { pushToken } = await addDevice(user, columns);
      await receiveMessage(server, user);
      await runJobsAt();
      expect(accepted).toEqual([
        { tokens: [pushToken], message: "Karen Lund", ...expected },
      ]);
    },
  );

  test.each([
    ["is blocked", () => ({ blockedAt: START_TIME })],
    ["has notifications off", () => ({ notificationsEnabled: false })],
    ["has muted the mailbox", () => ({ mutedMailboxIds: [user.mailboxId] })],
  ])("skips a device that %s", async (_name, getColumns) => {
    await addDevice(user, getColumns());
    await receiveMessage(server, user);
    expect(await runJobsAt()).toEqual([]);
  });

  test("skips a device that signs out before the job runs", async () => {
    const device = await addDevice(user);
    await receiveMessage(server, user);
    await device.delete("/auth/session").expect(204);
    expect(await runJobsAt()).toEqual([]);
  });

  test.each([
    ["an active", {}, 1],
    ["a revoked", { revokedAt: START_TIME }, 0],
    ["an expired", { expiresAt: START_TIME }, 0],
  ])("follows %s grant", async (_name, columns, expectedCount) => {
    const delegate = await createUser(server);
    await addDevice(delegate);
    await receiveMessage(server, user);
    await grantAccess(server, user, delegate, columns);
    expect(await runJobsAt()).toHaveLength(expectedCount);
  });

  test("sends once when the job runs twice at the same time", async () => {
    await addDevice(user);
    const id = await receiveMessage(server, user);
    await Promise.all([
      notifyRecipients(server.context, id),
      notifyRecipients(server.context, id),
    ]);
    expect(accepted).toHaveLength(1);
  });

  test.each([503, "TooManyRequests"])(
    "retries only the device that failed with %j",
    async (failure) => {
      const [failing, working] = [await addDevice(user), await addDevice(user)];
      failuresByToken.set(failing.pushToken, failure);
      await receiveMessage(server, user);
      expect(await runJobsAt()).toEqual([working.pushToken]);
      failuresByToken.clear();
      expect(await retryFailedJobs()).toEqual([failing.pushToken]);
    },
  );

  test("stops using an invalid token", async () => {
    const { pushToken } = await addDevice(user);
    failuresByToken.set(pushToken, "Unregistered");
    await receiveMessage(server, user);
    await runJobsAt();
    failuresByToken.clear();
    await receiveMessage(server, user);
    expect(await runJobsAt()).toEqual([]);
  });
});

describe("reminders", () => {
  const SEVEN_DAYS_LATER = "2027-01-17T09:00:00Z";
  const dueAt = new Date("2027-01-14T12:00:00Z");

  async function receiveAnnouncedMessage(fields) {
    const id = await receiveMessage(server, user, fields);
    await runJobsAt();
    return id;
  }

  test.each([
    ["7 days after delivery", {}, SEVEN_DAYS_LATER],
    [
      "2 days before a deadline",
      { replyDeadline: dueAt },
      "2027-01-12T12:00:00Z",
    ],
    [
      "2 days before an appointment",
      {
        appointments: [
          { title: "Møde", location: "", startsAt: dueAt, endsAt: dueAt },
        ],
      },
      "2027-01-12T12:00:00Z",
    ],
    [
      "in the morning if it is due at night",
      { replyDeadline: new Date("2027-01-14T22:00:00Z") },
      "2027-01-13T07:00:00Z",
    ],
    [
      "after 4 hours at short notice",
      { replyDeadline: new Date("2027-01-11T09:00:00Z") },
      "2027-01-10T13:00:00Z",
    ],
    [
      "after 7 days if the deadline had passed",
      { replyDeadline: new Date("2027-01-01T09:00:00Z") },
      SEVEN_DAYS_LATER,
    ],
  ])("reminds once, %s", async (_name, fields, expectedTime) => {
    const { pushToken } = await addDevice(user);
    await receiveAnnouncedMessage(fields);
    expect(await runJobsAt(Date.parse(expectedTime) - 1000)).toEqual([]);
    expect(await runJobsAt(expectedTime)).toEqual([pushToken]);
    expect(await runJobsAt("2027-02-01T09:00:00Z")).toEqual([]);
  });

  test("does not remind of an opened message", async () => {
    await addDevice(user);
    await user
      .patch(`/messages/${await receiveAnnouncedMessage()}`, { opened: true })
      .expect(200);
    expect(await runJobsAt(SEVEN_DAYS_LATER)).toEqual([]);
  });

  test("reminds the owner, and not a delegate who has read the message", async () => {
    const delegate = await createUser(server);
    await grantAccess(server, user, delegate);
    await addDevice(delegate);
    const { pushToken } = await addDevice(user);
    await delegate
      .patch(`/messages/${await receiveAnnouncedMessage()}`, { opened: true })
      .expect(200);
    expect(await runJobsAt(SEVEN_DAYS_LATER)).toEqual([pushToken]);
  });

  test("sends once when the job runs twice", async () => {
    await addDevice(user);
    const payload = {
      notificationId: randomUUID(),
      messageIds: [await receiveMessage(server, user)],
    };
    await sendReminder(server.context, payload);
    await sendReminder(server.context, payload);
    expect(accepted).toHaveLength(1);
  });

  test("has its own toggle", async () => {
    await addDevice(user, { remindersEnabled: false });
    await receiveMessage(server, user);
    expect(await runJobsAt()).toHaveLength(1);
    expect(await runJobsAt(SEVEN_DAYS_LATER)).toEqual([]);
  });

  test("sends one notification for messages that fall due together", async () => {
    await addDevice(user);
    await receiveAnnouncedMessage();
    await receiveAnnouncedMessage();
    expect(await runJobsAt(SEVEN_DAYS_LATER)).toHaveLength(1);
  });
});
