import { request as createHttpRequest } from "node:http";
import { json } from "node:stream/consumers";

import { beforeEach, describe, expect, test } from "vitest";

import { DELIVERY_LIMITS } from "../../src/delivery/limits.js";
import { createAuthority, createUser } from "../support/accounts.js";
import { createClient } from "../support/client.js";
import {
  createDelivery,
  createFile,
  deliverMessage,
} from "../support/deliveries.js";
import { getMessage, listMessages } from "../support/mailbox.js";
import { postMemo } from "../support/memos.js";
import { startTestServer } from "../support/testServer.js";

const server = await startTestServer();
const PATH = "/integration/messages";
let authority, user;

beforeEach(async () => {
  authority = await createAuthority(server);
  user = await createUser(server);
});

describe("refusals", () => {
  test("refuses an unknown key", async () => {
    await createClient(server.url, "unknown")
      .post(PATH, createDelivery(user))
      .expect(401);
  });

  test("refuses a key that is over its rate limit", async () => {
    await deliverMessage(authority, user);
    await server.db.updateTable("rateLimits").set({ points: 60_000 }).execute();
    await authority.post(PATH, createDelivery(user)).expect(429);
  });

  test.each([
    [
      "recipient.identifier",
      { recipient: { type: "person", identifier: "123456789" } },
    ],
    ["subject", { subject: "x".repeat(257) }],
    ["subject", { subject: "a\0b" }],
    ["body", { body: " " }],
    [
      "files.0.content",
      { files: [{ ...createFile("x"), content: "not base64!" }] },
    ],
    [
      "actionLinks.0.url",
      { actionLinks: [{ label: "Betal", url: "http://example.dk" }] },
    ],
    ["replyDeadline", { replyDeadline: "2027-02-30T12:00:00Z" }],
    [
      "contactPoint",
      { contactPoint: JSON.parse("[".repeat(40) + "]".repeat(40)) },
    ],
    ["", { legalNotice: true }],
  ])("names the invalid field %j", async (field, fields) => {
    const { body } = await authority
      .post(PATH, createDelivery(user, fields))
      .expect(422);
    expect(body.fieldErrors).toMatchObject([{ field }]);
  });

  test.each([
    ["truncated JSON", "application/json", '{"subject":', 400],
    ["too many values", "application/json", `[${"0,".repeat(200_001)}0]`, 413],
    ["another media type", "text/plain", "{}", 415],
  ])("refuses %s", async (_name, mediaType, text, status) => {
    await authority.post(PATH).type(mediaType).send(text).expect(status);
  });
});

describe("large requests", () => {
  function startRequest(contentLength) {
    const request = createHttpRequest(server.url + PATH, {
      method: "POST",
      headers: {
        Authorization: `Bearer ${authority.apiKey}`,
        "Content-Type": "application/json",
        "Content-Length": contentLength,
      },
    });
    request.on("error", () => {}).write("{");
    return request;
  }

  test("refuses more than 150 MB before the body arrives", async () => {
    const request = startRequest(DELIVERY_LIMITS.requestMaxBytes + 1);
    const problem = await new Promise((resolve) =>
      request.on("response", (response) => resolve(json(response))),
    );
    request.destroy();
    expect(problem.code).toBe("request_too_large");
  });

  test("delivers a small message while a large one is incomplete", async () => {
    const request = startRequest(DELIVERY_LIMITS.largeRequestMinBytes);
    await deliverMessage(authority, user);
    request.destroy();
    expect(await listMessages(user)).toHaveLength(1);
  });

  test("delivers a large message after another was aborted", async () => {
    const request = startRequest(DELIVERY_LIMITS.largeRequestMinBytes);
    await deliverMessage(authority, user);
    request.destroy();
    const bytes = Buffer.alloc(DELIVERY_LIMITS.largeRequestMinBytes);
    const id = await deliverMessage(authority, user, {
      files: [createFile(bytes, { mimeType: "image/png" })],
    });
    expect((await getMessage(user, id)).attachments).toMatchObject([
      { sizeBytes: bytes.length },
    ]);
  });

  test("answers a refusal that precedes the end of a long body", async () => {
    const { body } = await postMemo(
      authority,
      `<!DOCTYPE a><a>${"x".repeat(3_000_000)}</a>`,
    ).expect(400);
    expect(body.code).toBe("memo_malformed");
  });
});
