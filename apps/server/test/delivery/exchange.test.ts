import { beforeEach, describe, expect, test } from "vitest";

import { runDueJobs } from "../../src/jobs/runner.js";
import { DAY_MS, MINUTE_MS } from "../../src/time.js";
import {
  createAuthority,
  createOrganisation,
  createUser,
  grantAccess,
} from "../support/accounts.js";
import { deliverMessage } from "../support/deliveries.js";
import {
  addressTo,
  getMessage,
  listMessages,
  submitMessage,
  uploadFile,
} from "../support/mailbox.js";
import { createMemo, createMemoFile, postMemo } from "../support/memos.js";
import { PDF_BYTES } from "../support/messages.js";
import { startTestServer } from "../support/testServer.js";

const server = await startTestServer();
let authority, user;

beforeEach(async () => {
  authority = await createAuthority(server);
  user = await createUser(server);
});

async function deliverMemo(options) {
  const xml = createMemo({
    senderId: authority.id,
    recipientId: user.nationalId,
    ...options,
  });
  return (await postMemo(authority, xml).expect(201)).body.messageId;
}

function sendMessage(fields = {}) {
  return submitMessage(user, {
    recipient: addressTo(authority),
    body: "Jeg er uenig.",
    ...fields,
  });
}

async function sendWithAttachment() {
  await sendMessage({ attachmentIds: [await uploadFile(user)] });
  const [entry] = await listEntries();
  return {
    entry,
    attachmentPath: `/integration/attachments/${entry.attachments[0].id}`,
  };
}

const listEntries = async (client = authority) =>
  (await client.get("/integration/inbox").expect(200)).body.items;
const acknowledgeEntry = (entry, client = authority) =>
  client.post(`/integration/inbox/${entry.id}/acknowledgement`);

describe("MeMo delivery", () => {
  test("shows the full label, and 200 characters of it as the subject", async () => {
    const label = "æ".repeat(256);
    expect(await getMessage(user, await deliverMemo({ label }))).toMatchObject({
      fullSubject: label,
      subject: `${"æ".repeat(199)}…`,
    });
  });

  test("lists attachments with equal names, and no technical document", async () => {
    const documents = ["AdditionalDocument", "TechnicalDocument"]
      .map((name) => `<${name}>${createMemoFile()}</${name}>`)
      .join("");
    const { attachments } = await getMessage(
      user,
      await deliverMemo({ documents }),
    );
    expect(attachments).toMatchObject([
      { role: "main", fileName: "Brev.txt" },
      { role: "additional", fileName: "Brev.txt" },
    ]);
  });

  test("treats a retry in another encoding as the same delivery", async () => {
    const xml = createMemo({
      senderId: authority.id,
      recipientId: user.nationalId,
    });
    const first = await postMemo(authority, xml);
    await postMemo(authority, Buffer.from(xml, "latin1"))
      .type("text/xml; charset=iso-8859-1")
      .expect(201, first.body);
  });
});

describe("the authority's inbox", () => {
  test("returns a reply with its author, ReplyData and ContactPoint", async () => {
    const replyToId = await deliverMemo({
      header:
        "<reply>true</reply><ReplyData><caseID>Sag 7</caseID></ReplyData>",
      sender:
        "<ContactPoint><ContactInfo><label>Barn</label><value>Alma</value></ContactInfo></ContactPoint>",
    });
    await sendMessage({ replyToId });
    expect(await listEntries()).toMatchObject([
      {
        type: "message",
        body: "Jeg er uenig.",
        author: { name: user.name, nationalId: user.nationalId },
        onBehalfOf: null,
        original: {
          messageId: replyToId,
          replyData: [{ caseID: "Sag 7" }],
          contactPoint: { ContactInfo: [{ label: "Barn", value: "Alma" }] },
        },
      },
    ]);
  });

  test("names the organisation that a representative wrote for", async () => {
    const organisation = await createOrganisation(server);
    await grantAccess(server, organisation, user, { accessLevel: "full" });
    await sendMessage({ mailboxId: organisation.mailboxId });
    expect(await listEntries()).toMatchObject([
      {
        author: { name: user.name },
        onBehalfOf: {
          type: "business",
          identifier: organisation.businessNumber,
          name: organisation.name,
        },
      },
    ]);
  });

  test("reports the time of service of a legal notice", async () => {
    const messageId = await deliverMessage(authority, user, {
      legalNotification: true,
    });
    server.clock.advanceTime(MINUTE_MS);
    await user.patch(`/messages/${messageId}`, { opened: true }).expect(200);
    expect(await listEntries()).toMatchObject([
      {
        type: "service",
        messageId,
        createdAt: server.clock.getTime().toISOString(),
      },
    ]);
  });

  test("serves an attachment's bytes", async () => {
    const { attachmentPath } = await sendWithAttachment();
    expect(
      (await authority.get(attachmentPath).responseType("blob")).body,
    ).toEqual(PDF_BYTES);
  });

  test("is closed to another authority", async () => {
    const { entry, attachmentPath } = await sendWithAttachment();
    const other = await createAuthority(server);
    expect(await listEntries(other)).toEqual([]);
    await other.get(attachmentPath).expect(404);
    await acknowledgeEntry(entry, other).expect(404);
  });

  test("pages oldest first", async () => {
    const sent = [
      await sendMessage(),
      await sendMessage(),
      await sendMessage(),
    ];
    const first = await authority.get("/integration/inbox?limit=2");
    const second = await authority.get(
      `/integration/inbox?limit=2&cursor=${first.body.nextCursor}`,
    );
    expect(
      [...first.body.items, ...second.body.items].map(
        ({ messageId }) => messageId,
      ),
    ).toEqual(sent.map(({ id }) => id));
    expect(second.body.nextCursor).toBeNull();
  });

  test("drops an entry once it is acknowledged", async () => {
    await sendMessage();
    await acknowledgeEntry((await listEntries())[0]).expect(200);
    expect(await listEntries()).toEqual([]);
  });

  test("shows the user the time of the first acknowledgement", async () => {
    const { id } = await sendMessage();
    const [entry] = await listEntries();
    const first = await acknowledgeEntry(entry);
    server.clock.advanceTime(MINUTE_MS);
    await acknowledgeEntry(entry).expect(200, first.body);
    expect(await getMessage(user, id)).toMatchObject(first.body);
  });

  test("deletes an entry 30 days after its acknowledgement", async () => {
    const { entry, attachmentPath } = await sendWithAttachment();
    await acknowledgeEntry(entry);
    server.clock.advanceTime(30 * DAY_MS + MINUTE_MS);
    await runDueJobs(server.context);
    await authority.get(attachmentPath).expect(404);
  });

  test("never deletes an entry that is not acknowledged", async () => {
    await sendMessage();
    server.clock.advanceTime(400 * DAY_MS);
    await runDueJobs(server.context);
    expect(await listEntries()).toHaveLength(1);
  });
});

describe("an authority's answer", () => {
  test("joins the thread through inReplyTo", async () => {
    const { id, threadId } = await sendMessage();
    await deliverMessage(authority, user, { inReplyTo: id });
    expect(await listMessages(user)).toMatchObject([{ threadId }]);
  });

  test("joins the thread through MeMo's ReplyData", async () => {
    const { id, threadId } = await sendMessage();
    await deliverMemo({
      header: `<ReplyData><messageUUID>${id.toUpperCase()}</messageUUID></ReplyData>`,
    });
    expect(await listMessages(user)).toMatchObject([{ threadId }]);
  });

  test("does not join a thread in another mailbox", async () => {
    const { id, threadId } = await sendMessage();
    const other = await createUser(server);
    const answer = await getMessage(
      other,
      await deliverMessage(authority, other, { inReplyTo: id }),
    );
    expect(answer.threadId).not.toBe(threadId);
  });

  test("does not join a thread with another authority", async () => {
    const { id, threadId } = await sendMessage();
    const answer = await getMessage(
      user,
      await deliverMessage(await createAuthority(server), user, {
        inReplyTo: id,
      }),
    );
    expect(answer.threadId).not.toBe(threadId);
  });
});
