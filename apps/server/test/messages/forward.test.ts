import { beforeEach, expect, test } from "vitest";

import {
  createAuthority,
  createOrganisation,
  createUser,
  generateNationalId,
} from "../support/accounts.js";
import {
  addressTo,
  createSubmission,
  downloadFile,
  getFieldErrors,
  getMessage,
  listMessages,
  listSubjects,
  purgeMessage,
  submitMessage,
  uploadFile,
} from "../support/mailbox.js";
import { PDF_BYTES, receiveMessage } from "../support/messages.js";
import { START_TIME, startTestServer } from "../support/testServer.js";

const server = await startTestServer();
const sender = await createAuthority(server);
let user, relative, originalId;

beforeEach(async () => {
  user = await createUser(server, { name: "Karen Lund" });
  relative = await createUser(server, { name: "Ole Lund" });
  originalId = await receiveMessage(server, user, {
    sender,
    subject: "Afgørelse",
    body: "Myndighedens ord",
    files: [
      { fileName: "Afgørelse.pdf" },
      { fileName: "data.xml", role: "technical" },
    ],
    replyDeadline: START_TIME,
    legalNotification: true,
  });
});

const addressPerson = (identifier) => ({ type: "person", identifier });

function postForward(fields = {}, forwarder = user) {
  const defaults = {
    forwardOfId: originalId,
    recipient: addressPerson(relative.nationalId),
    subject: "Mit emne",
    body: "Min note",
  };
  return forwarder.post(
    "/messages",
    createSubmission(forwarder, { ...defaults, ...fields }),
  );
}

async function getNewestMessage(owner) {
  const [{ id }] = await listMessages(owner);
  return getMessage(owner, id);
}

test("keeps the authority's words and the forwarder's note apart", async () => {
  await postForward().expect(201);
  expect(await getNewestMessage(relative)).toMatchObject({
    senderName: sender.name,
    subject: "Afgørelse",
    body: "Myndighedens ord",
    forwardedBy: "Karen Lund",
    forwardNote: "Min note",
  });
});

test("copies no reply right, deadline or legal status", async () => {
  await postForward();
  expect(await getNewestMessage(relative)).toMatchObject({
    replyAllowed: false,
    replyDeadline: null,
    legalNotification: false,
  });
});

test("keeps the copy's file after the forwarder purges everything", async () => {
  const { body: sentMessage } = await postForward();
  await purgeMessage(user, originalId);
  await purgeMessage(user, sentMessage.id);
  const [attachment] = (await getNewestMessage(relative)).attachments;
  expect((await downloadFile(relative, attachment.id)).body).toEqual(PDF_BYTES);
});

test("forwards a forward without the earlier note", async () => {
  await postForward();
  const thirdPerson = await createUser(server);
  const forwardOfId = (await getNewestMessage(relative)).id;
  await postForward(
    { forwardOfId, recipient: addressPerson(thirdPerson.nationalId), body: "" },
    relative,
  ).expect(201);
  expect(await getNewestMessage(thirdPerson)).toMatchObject({
    body: "Myndighedens ord",
    forwardedBy: "Ole Lund",
    forwardNote: "",
  });
});

test.each(["-", " "])(
  "accepts a national ID typed with %j",
  async (separator) => {
    await postForward({
      recipient: addressPerson(
        relative.nationalId.replace(/^\d{6}/, `$&${separator}`),
      ),
    });
    expect(await listSubjects(relative)).toEqual(["Afgørelse"]);
  },
);

test("accepts a business number with DK and spaces", async () => {
  const company = await createOrganisation(server);
  const identifier = `DK ${company.businessNumber.match(/\d\d/g).join(" ")}`;
  const { body } = await postForward({
    recipient: { type: "business", identifier },
  });
  expect(body.recipient.identifier).toBe(company.businessNumber);
});

test("shows the forwarder neither the recipient's name nor the whole number", async () => {
  const { text } = await postForward().expect(201);
  expect(text).not.toMatch(new RegExp(`Ole|${relative.nationalId}`));
});

test("refuses a national ID of 9 digits", async () => {
  expect(
    getFieldErrors(
      await postForward({ recipient: addressPerson("170580123") }),
    ),
  ).toEqual({ recipient: "invalid" });
});

test("refuses a number without a mailbox", async () => {
  expect(
    getFieldErrors(
      await postForward({ recipient: addressPerson(generateNationalId()) }),
    ),
  ).toEqual({ recipient: "unknown_recipient" });
});

test("rate-limits a user after ten failed forwards, whatever the next number", async () => {
  for (let attempt = 0; attempt < 10; attempt++) {
    await postForward({
      recipient: addressPerson(generateNationalId()),
    }).expect(422);
  }
  expect((await postForward()).body.code).toBe("rate_limited");
});

test("does not count successful forwards against that limit", async () => {
  for (let attempt = 0; attempt < 11; attempt++) await postForward();
  expect(await listMessages(relative)).toHaveLength(11);
});

test.each([
  ["an added file", async () => ({ attachmentIds: [await uploadFile(user)] })],
  [
    "a sent message",
    async () => ({
      forwardOfId: (await submitMessage(user, { recipient: addressTo(sender) }))
        .id,
    }),
  ],
])("refuses to send %s to a person", async (_name, createFields) => {
  expect(getFieldErrors(await postForward(await createFields()))).toEqual({
    recipient: "recipient_must_be_authority",
  });
});

test("gives an authority the visible files and the added ones", async () => {
  const attachmentIds = [await uploadFile(user, { fileName: "Klage.pdf" })];
  const { body } = await postForward({
    recipient: addressTo(sender),
    attachmentIds,
  });
  expect(body.attachments.map(({ fileName }) => fileName)).toEqual([
    "Afgørelse.pdf",
    "Klage.pdf",
  ]);
});

test("forwards a letter that exceeds the compose limits", async () => {
  const forwardOfId = await receiveMessage(server, user, {
    body: "x".repeat(30_000),
    files: Array.from({ length: 12 }, () => ({})),
  });
  await postForward({ forwardOfId }).expect(201);
  expect((await getNewestMessage(relative)).attachments).toHaveLength(12);
});
