import { randomUUID } from "node:crypto";

import { beforeEach, describe, expect, test } from "vitest";

import { DAY_MS } from "../../src/time.js";
import {
  createAuthority,
  createOrganisation,
  createUser,
  grantAccess,
} from "../support/accounts.js";
import {
  addressTo,
  createSubmission,
  getFieldErrors,
  listMessages,
  purgeMessage,
  selectInboxEntries,
} from "../support/mailbox.js";
import { receiveMessage } from "../support/messages.js";
import { START_TIME, startTestServer } from "../support/testServer.js";

const server = await startTestServer();
let user, authority, submission;

beforeEach(async () => {
  user = await createUser(server);
  authority = await createAuthority(server);
  submission = createSubmission(user, { recipient: addressTo(authority) });
});

const postSubmission = (fields = {}) =>
  user.post("/messages", { ...submission, ...fields });

test("puts a sent message in Sent with the server's time", async () => {
  await postSubmission().expect(201);
  expect(await listMessages(user, { folder: "sent" })).toMatchObject([
    {
      status: "sent",
      recipientName: authority.name,
      receivedAt: START_TIME.toISOString(),
    },
  ]);
});

describe("the same id", () => {
  test("reaches the authority once after a double tap", async () => {
    await Promise.all([
      postSubmission().expect(201),
      postSubmission().expect(201),
    ]);
    expect(await selectInboxEntries(server, authority)).toHaveLength(1);
  });

  test("returns the first send time on a resend", async () => {
    await postSubmission();
    server.clock.advanceTime(DAY_MS);
    expect((await postSubmission()).body.receivedAt).toBe(
      START_TIME.toISOString(),
    );
  });

  test("is a conflict with other content", async () => {
    await postSubmission();
    expect((await postSubmission({ body: "Rettet" })).body).toMatchObject({
      code: "message_already_sent",
      sentAt: START_TIME.toISOString(),
    });
  });

  test("is not sent again after the user's copy is purged", async () => {
    await postSubmission();
    await purgeMessage(user, submission.id);
    await postSubmission().expect(409);
    expect(await selectInboxEntries(server, authority)).toHaveLength(1);
  });
});

describe("validation", () => {
  test.each([
    [{ recipient: null }, { recipient: "required" }],
    [
      { recipient: { type: "authority", identifier: "99999999" } },
      { recipient: "unknown_recipient" },
    ],
    [
      { recipient: { type: "person", identifier: "1705801234" } },
      { recipient: "recipient_must_be_authority" },
    ],
    [
      { subject: " ", body: "\n" },
      { subject: "required", body: "required" },
    ],
    [{ subject: "x".repeat(201) }, { subject: "too_long" }],
    [{ body: "😀".repeat(20_001) }, { body: "too_long" }],
    [
      { attachmentIds: Array.from({ length: 11 }, () => randomUUID()) },
      { attachmentIds: "too_many" },
    ],
  ])("names the field and the cause (case %#)", async (fields, expected) => {
    expect(getFieldErrors(await postSubmission(fields))).toEqual(expected);
  });

  test("counts an emoji and a pasted line end as one character each", async () => {
    const { body } = await postSubmission({
      body: `${"😀\r\n".repeat(9999)}😀😀`,
    }).expect(201);
    expect([...body.body]).toHaveLength(20_000);
  });

  test("refuses an authority that accepts no messages", async () => {
    const recipient = addressTo(
      await createAuthority(server, { acceptsMessages: false }),
    );
    expect(getFieldErrors(await postSubmission({ recipient }))).toEqual({
      recipient: "recipient_accepts_no_messages",
    });
  });

  test("needs a topic where the authority has several", async () => {
    const recipient = addressTo(
      await createAuthority(server, { topics: ["Byggeri", "Dagtilbud"] }),
    );
    expect(getFieldErrors(await postSubmission({ recipient }))).toEqual({
      topic: "required",
    });
  });
});

describe("a reply", () => {
  const replyTo = async (fields) =>
    postSubmission({
      recipient: null,
      replyToId: await receiveMessage(server, user, {
        sender: authority,
        ...fields,
      }),
    });

  test("joins the thread in order", async () => {
    const { body } = await replyTo({});
    expect(body.thread.map(({ direction }) => direction)).toEqual([
      "in",
      "out",
    ]);
  });

  test("returns the authority's reply data", async () => {
    const replyContext = {
      messageUUID: randomUUID(),
      contactPoint: { label: "Byggeri" },
      replyData: [{ caseID: "SAG-1" }],
    };
    await replyTo({ replyContext });
    expect(await selectInboxEntries(server, authority)).toMatchObject([
      { payload: { original: replyContext } },
    ]);
  });

  test("quotes the original outside the body limit", async () => {
    submission.body = "x".repeat(20_000);
    expect((await replyTo({ body: "Originalen" })).body.quote).toMatchObject({
      kind: "reply",
      body: "Originalen",
    });
  });

  test("goes to the original's sender whatever the recipient says", async () => {
    const replyToId = await receiveMessage(server, user, { sender: authority });
    await postSubmission({
      replyToId,
      recipient: addressTo(await createAuthority(server)),
    });
    expect(await selectInboxEntries(server, authority)).toHaveLength(1);
  });

  test("is refused when replyAllowed is false", async () => {
    expect((await replyTo({ replyAllowed: false })).body.code).toBe(
      "reply_not_allowed",
    );
  });

  test("is accepted after the deadline", async () => {
    expect(
      (await replyTo({ replyDeadline: new Date("2026-01-01") })).status,
    ).toBe(201);
  });

  test("is accepted by an authority that takes no new messages", async () => {
    expect(
      (
        await replyTo({
          sender: await createAuthority(server, { acceptsMessages: false }),
        })
      ).status,
    ).toBe(201);
  });
});

test("names the author of a message written for an organisation", async () => {
  const company = await createOrganisation(server);
  await grantAccess(server, company, user, { accessLevel: "full" });
  const { body } = await postSubmission({ mailboxId: company.mailboxId });
  expect(body).toMatchObject({
    senderName: company.name,
    authorName: user.name,
  });
});
