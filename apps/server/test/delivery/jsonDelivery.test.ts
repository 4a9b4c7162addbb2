import { randomUUID } from "node:crypto";

import { beforeEach, describe, expect, test } from "vitest";

import { deliverScheduledMessage } from "../../src/delivery/scheduledDelivery.js";
import { runDueJobs } from "../../src/jobs/runner.js";
import { MINUTE_MS } from "../../src/time.js";
import {
  createAuthority,
  createOrganisation,
  createUser,
  generateNationalId,
  grantAccess,
} from "../support/accounts.js";
import {
  createDelivery,
  createFile,
  deliverMessage,
} from "../support/deliveries.js";
import { downloadFile, getMessage, listMessages } from "../support/mailbox.js";
import { startTestServer } from "../support/testServer.js";

const server = await startTestServer();
const PATH = "/integration/messages";
let authority, user;

beforeEach(async () => {
  authority = await createAuthority(server);
  user = await createUser(server);
});

test("keeps the order and names of several files", async () => {
  const fileNames = ['Svar, "endeligt".pdf', "NULL", "{Bilag}.pdf"];
  const id = await deliverMessage(authority, user, {
    files: fileNames.map((fileName) =>
      createFile("x", { fileName, role: "additional" }),
    ),
  });
  const { attachments } = await getMessage(user, id);
  expect(attachments.map(({ fileName }) => fileName)).toEqual(fileNames);
});

describe("delivery", () => {
  test("puts the message in the Inbox under the directory's sender name", async () => {
    const id = await deliverMessage(authority, user);
    expect(await listMessages(user)).toMatchObject([
      { id, senderName: authority.name, openedAt: null, replyAllowed: false },
    ]);
  });

  test("keeps a first message until its recipient signs in", async () => {
    const nationalId = generateNationalId();
    const id = await deliverMessage(authority, {
      nationalId: `${nationalId.slice(0, 6)}-${nationalId.slice(6)}`,
    });
    expect(
      await listMessages(await createUser(server, { nationalId })),
    ).toMatchObject([{ id }]);
  });

  test("delivers to an organisation by its business number", async () => {
    const organisation = await createOrganisation(server);
    await grantAccess(server, organisation, user);
    const id = await deliverMessage(authority, organisation);
    expect(await getMessage(user, id)).toMatchObject({
      mailboxId: organisation.mailboxId,
    });
  });

  test.each([
    "2027-03-01T11:00:00Z",
    "2027-03-01T12:00:00+0100",
    "2027-03-01 12:00:00",
  ])("reads the time %s", async (replyDeadline) => {
    await deliverMessage(authority, user, { replyDeadline });
    expect(await listMessages(user)).toMatchObject([
      { replyDeadline: "2027-03-01T11:00:00.000Z" },
    ]);
  });

  test("keeps a file's name and bytes", async () => {
    const bytes = Buffer.from([0, 255, 13, 10, 128]);
    const fileName = "Afgørelse på klage (1).pdf";
    const { attachments } = await getMessage(
      user,
      await deliverMessage(authority, user, {
        files: [createFile(bytes, { fileName })],
      }),
    );
    const download = await downloadFile(user, attachments[0].id);
    expect([attachments[0].fileName, download.body]).toEqual([fileName, bytes]);
  });

  test.each([
    [{ fileName: "../../x.pdf" }, { fileName: ".._.._x.pdf" }],
    [{ fileName: ".." }, { fileName: "Dokument" }],
    [
      { mimeType: "Application/PDF; version=1.7" },
      { mimeType: "application/pdf" },
    ],
    [
      { mimeType: "image/png\r\nX-Header: 1" },
      { mimeType: "application/octet-stream" },
    ],
  ])("stores the file properties %j as %j", async (declared, expected) => {
    const id = await deliverMessage(authority, user, {
      files: [createFile("x", declared)],
    });
    expect((await getMessage(user, id)).attachments).toMatchObject([expected]);
  });
});

describe("idempotency", () => {
  test("gives concurrent repeats one message and one receipt", async () => {
    const delivery = createDelivery(user);
    const responses = await Promise.all(
      Array.from({ length: 8 }, () =>
        authority.post(PATH, delivery).expect(201),
      ),
    );
    expect(new Set(responses.map(({ text }) => text)).size).toBe(1);
    expect(await listMessages(user)).toHaveLength(1);
  });

  test("treats a later repeat with another key order and letter case as the same", async () => {
    const delivery = createDelivery(user, { contactPoint: { a: 1, b: 2 } });
    const first = await authority.post(PATH, delivery);
    server.clock.advanceTime(MINUTE_MS);
    const messageUUID = delivery.messageUUID.toUpperCase();
    await authority
      .post(PATH, { ...delivery, messageUUID, contactPoint: { b: 2, a: 1 } })
      .expect(201, first.body);
  });

  test.each([
    ["subject", { subject: "Andet emne" }],
    ["recipient", { recipient: { type: "person", identifier: "0101019999" } }],
    ["file", { files: [createFile("other")] }],
  ])("refuses the same UUID with another %s", async (_name, change) => {
    const delivery = createDelivery(user, { files: [createFile("first")] });
    await authority.post(PATH, delivery).expect(201);
    const { body } = await authority
      .post(PATH, { ...delivery, ...change })
      .expect(409);
    expect(body.code).toBe("message_uuid_conflict");
  });

  test("keeps the UUIDs of two authorities apart", async () => {
    const messageUUID = randomUUID();
    await deliverMessage(authority, user, { messageUUID });
    await deliverMessage(await createAuthority(server), user, { messageUUID });
    expect(await listMessages(user)).toHaveLength(2);
  });
});

describe("scheduled delivery", () => {
  const doNotDeliverUntilDate = "2027-01-12";

  test("shows nothing before Danish midnight", async () => {
    await deliverMessage(authority, user, { doNotDeliverUntilDate });
    server.clock.setTime("2027-01-11T22:59:00Z");
    await runDueJobs(server.context);
    expect(await listMessages(user)).toEqual([]);
  });

  test("delivers once when the job runs twice", async () => {
    const id = await deliverMessage(authority, user, { doNotDeliverUntilDate });
    await Promise.all([
      deliverScheduledMessage(server.context, id),
      deliverScheduledMessage(server.context, id),
    ]);
    expect(await listMessages(user)).toMatchObject([{ id }]);
  });

  test("delivers the whole message at Danish midnight", async () => {
    const appointment = {
      title: "Møde",
      start: "2027-02-01T09:00:00.000Z",
      end: "2027-02-01T10:00:00.000Z",
    };
    const id = await deliverMessage(authority, user, {
      doNotDeliverUntilDate,
      replyDeadline: appointment.end,
      appointments: [appointment],
      files: [createFile("x", { mimeType: "image/png" })],
    });
    server.clock.setTime("2027-01-11T23:00:00Z");
    await runDueJobs(server.context);
    expect(await listMessages(user)).toMatchObject([
      {
        id,
        receivedAt: "2027-01-11T23:00:00.000Z",
        replyDeadline: appointment.end,
      },
    ]);
    expect(await getMessage(user, id)).toMatchObject({
      appointments: [appointment],
      attachments: [{ sizeBytes: 1 }],
    });
  });
});
