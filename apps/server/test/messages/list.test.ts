import { beforeEach, describe, expect, test } from "vitest";

import { DAY_MS, MINUTE_MS } from "../../src/time.js";
import { createAuthority, createUser } from "../support/accounts.js";
import {
  getFolderId,
  getMessage,
  listSubjects,
  moveMessage,
  submitMessage,
  trashMessage,
} from "../support/mailbox.js";
import { receiveMessage } from "../support/messages.js";
import { START_TIME, startTestServer } from "../support/testServer.js";

const server = await startTestServer();
const sender = await createAuthority(server);
let user;

beforeEach(async () => {
  user = await createUser(server);
});

async function receiveSubjects(subjects) {
  const ids = [];
  for (const subject of subjects) {
    ids.push(await receiveMessage(server, user, { sender, subject }));
  }
  return ids;
}

async function getPage(query) {
  return (
    await user
      .get(`/mailboxes/${user.mailboxId}/messages`)
      .query(query)
      .expect(200)
  ).body;
}

test("lists the Inbox newest first, also within one millisecond", async () => {
  await receiveSubjects(["1", "2"]);
  server.clock.advanceTime(MINUTE_MS);
  await receiveSubjects(["3"]);
  expect(await listSubjects(user)).toEqual(["3", "2", "1"]);
});

test("continues a page without a duplicate when a letter arrives meanwhile", async () => {
  await receiveSubjects(["1", "2", "3", "4"]);
  const { nextCursor } = await getPage({ limit: 2 });
  await receiveSubjects(["5"]);
  expect(await getPage({ limit: 2, cursor: nextCursor })).toMatchObject({
    items: [{ subject: "2" }, { subject: "1" }],
    nextCursor: null,
  });
});

test("filters unread messages", async () => {
  const [openedId] = await receiveSubjects(["opened", "unopened"]);
  await user.patch(`/messages/${openedId}`, { opened: true });
  expect(await listSubjects(user, { filter: "unread" })).toEqual(["unopened"]);
});

test("filters flagged messages", async () => {
  const [flaggedId] = await receiveSubjects(["flagged", "plain"]);
  await user.patch(`/messages/${flaggedId}`, { flagged: true });
  expect(await listSubjects(user, { filter: "flagged" })).toEqual(["flagged"]);
});

test("cuts a long subject in the list and keeps it whole in the detail", async () => {
  const [id] = await receiveSubjects(["å".repeat(256)]);
  expect(await getMessage(user, id)).toMatchObject({
    subject: `${"å".repeat(199)}…`,
    fullSubject: "å".repeat(256),
  });
});

describe("upcoming items", () => {
  const inDays = (dayCount) =>
    new Date(START_TIME.getTime() + dayCount * DAY_MS);
  const createAppointment = (title, dayCount) => ({
    title,
    startsAt: inDays(dayCount),
    endsAt: inDays(dayCount),
    location: "",
  });
  const listTitles = async () =>
    (await user.get(`/mailboxes/${user.mailboxId}/upcoming`)).body.items.map(
      ({ title }) => title,
    );

  test("are future deadlines and appointments, soonest first", async () => {
    await receiveMessage(server, user, {
      subject: "Deadline",
      replyDeadline: inDays(5),
    });
    await receiveMessage(server, user, {
      subject: "Passed",
      replyDeadline: inDays(-1),
    });
    await receiveMessage(server, user, {
      appointments: [
        createAppointment("Past", -2),
        createAppointment("Scan", 9),
        createAppointment("Blood test", 2),
      ],
    });
    expect(await listTitles()).toEqual(["Blood test", "Deadline", "Scan"]);
  });

  test("include archived letters", async () => {
    const id = await receiveMessage(server, user, {
      subject: "Deadline",
      replyDeadline: inDays(5),
    });
    await moveMessage(user, id, await getFolderId(user, "archive"));
    expect(await listTitles()).toEqual(["Deadline"]);
  });

  test("name an unserved legal notice by its subject", async () => {
    await receiveMessage(server, user, {
      subject: "Summons",
      legalNotification: true,
      appointments: [createAppointment("Hearing", 9)],
    });
    expect(await listTitles()).toEqual(["Summons"]);
  });

  test("leave out Trash", async () => {
    await trashMessage(
      user,
      await receiveMessage(server, user, {
        appointments: [createAppointment("Scan", 9)],
      }),
    );
    expect(await listTitles()).toEqual([]);
  });

  test("lose a deadline once the user has replied", async () => {
    await submitMessage(user, {
      replyToId: await receiveMessage(server, user, {
        replyDeadline: inDays(5),
      }),
    });
    expect(await listTitles()).toEqual([]);
  });
});
