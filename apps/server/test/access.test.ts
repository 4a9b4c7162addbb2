import { describe, expect, test } from "vitest";

import document from "../openapi.json" with { type: "json" };
import { issueAccessToken } from "../src/auth/accessTokens.js";
import { DAY_MS, MINUTE_MS } from "../src/time.js";
import { createAuthority, createUser } from "./support/accounts.js";
import { createClient } from "./support/client.js";
import {
  addressTo,
  createFolder,
  createSubmission,
  getMessage,
  uploadFile,
} from "./support/mailbox.js";
import { receiveMessage } from "./support/messages.js";
import { START_TIME, startTestServer } from "./support/testServer.js";

const server = await startTestServer();
const authority = await createAuthority(server);

/** A user, and one id of each kind that they own, by path segment. */
async function createPopulatedUser() {
  const user = await createUser(server);
  const messageId = await receiveMessage(server, user, { files: [{}] });
  const ids = {
    mailboxes: user.mailboxId,
    messages: messageId,
    folders: await createFolder(user, "Skat"),
    attachments: (await getMessage(user, messageId)).attachments[0].id,
    devices: user.deviceId,
  };
  return { ...user, ids };
}

const owner = await createPopulatedUser();
const foreignUploadId = await uploadFile(owner);
const stranger = await createPopulatedUser();

const operations = Object.entries(document.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({
    ...operation,
    method,
    path,
    scheme: Object.keys(operation.security[0] ?? {})[0],
  })),
);
const tokenOperations = operations.filter(
  ({ scheme }) => scheme === "accessToken",
);

function fillPath(path, ids) {
  return path.replace(
    /\/(\w+)\/\{id\}/,
    (_match, segment) => `/${segment}/${ids[segment]}`,
  );
}

describe("an id of another user", () => {
  const pathOperations = operations.filter(
    ({ path, scheme }) => path.includes("{id}") && scheme !== "authorityKey",
  );

  test.each(pathOperations)(
    "gets 404 in the path of $method $path",
    async ({ method, path }) => {
      expect(fillPath(path, owner.ids)).not.toMatch(/undefined|\{/);
      const response = await stranger[method](fillPath(path, owner.ids)).set(
        "X-Device-Secret",
        stranger.deviceSecret,
      );
      expect(response.status).toBe(404);
    },
  );

  const createValidBody = {
    submitMessage: () =>
      createSubmission(stranger, { recipient: addressTo(authority) }),
    changeMessage: () => ({}),
    changeMessages: () => ({ ids: [stranger.ids.messages] }),
    purgeMessages: () => ({}),
  };
  const foreignValues = {
    id: owner.ids.messages,
    ids: [owner.ids.messages],
    mailboxId: owner.ids.mailboxes,
    folderId: owner.ids.folders,
    attachmentIds: [foreignUploadId],
    replyToId: owner.ids.messages,
    forwardOfId: owner.ids.messages,
  };
  const bodyCases = tokenOperations.flatMap((operation) => {
    const schemaName = operation.requestBody?.content[
      "application/json"
    ]?.schema.$ref
      .split("/")
      .pop();
    const properties =
      document.components.schemas[schemaName]?.properties ?? {};
    return (
      Object.keys(properties)
        .filter((field) => JSON.stringify(properties[field]).includes('"uuid"'))
        // Muting a mailbox only withholds the caller's own notifications.
        .filter((field) => field !== "mutedMailboxIds")
        .map((field) => ({ ...operation, field }))
    );
  });

  test.each(bodyCases)(
    "gets 404 as $field of $operationId",
    async ({ method, path, operationId, field }) => {
      const body = {
        ...createValidBody[operationId](),
        [field]: foreignValues[field],
      };
      const response = await stranger[method](
        fillPath(path, stranger.ids),
        body,
      );
      expect(response.status).toBe(404);
    },
  );

  test("gets 404 as the folder of a list", async () => {
    const response = await stranger.get(
      `/mailboxes/${stranger.mailboxId}/messages?folder=${owner.ids.folders}`,
    );
    expect(response.status).toBe(404);
  });
});

test.each(tokenOperations)(
  "$method $path needs a token",
  async ({ method, path }) => {
    const { body } = await createClient(server.url)[method](
      fillPath(path, owner.ids),
    );
    expect(body.code).toBe("unauthenticated");
  },
);

describe("an access token", () => {
  async function createShortLivedClient() {
    const user = await createUser(server);
    const { accessToken } = issueAccessToken(server.context, user.sessionId);
    return { ...user, ...createClient(server.url, accessToken) };
  }

  test("expires after 15 minutes", async () => {
    const user = await createShortLivedClient();
    server.clock.advanceTime(15 * MINUTE_MS - 1000);
    await user.get("/mailboxes").expect(200);
    server.clock.advanceTime(1000);
    expect((await user.get("/mailboxes")).body.code).toBe("token_expired");
  });

  test("reports a block even after it has expired", async () => {
    const user = await createShortLivedClient();
    await server.db
      .updateTable("devices")
      .set({ blockedAt: START_TIME })
      .where("id", "=", user.deviceId)
      .execute();
    server.clock.advanceTime(DAY_MS);
    expect((await user.get("/mailboxes")).body).toMatchObject({
      status: 403,
      code: "device_blocked",
    });
  });

  test("is refused with another token's signature", async () => {
    const forgedToken = owner.accessToken.replace(
      /[^.]+$/,
      stranger.accessToken.split(".").pop(),
    );
    expect(
      (await createClient(server.url, forgedToken).get("/mailboxes")).status,
    ).toBe(401);
  });
});
