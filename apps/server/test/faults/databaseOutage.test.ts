import { afterAll, afterEach, expect, test } from "vitest";

import { createAuthority, createUser } from "../support/accounts.js";
import { createClient } from "../support/client.js";
import { startDatabaseProxy } from "../support/databaseProxy.js";
import { createDelivery, createFile } from "../support/deliveries.js";
import { addressTo, createSubmission, getMessage } from "../support/mailbox.js";
import { PDF_BYTES } from "../support/messages.js";
import { spawnServer } from "../support/processes.js";
import { startTestServer } from "../support/testServer.js";

const server = await startTestServer();
const authority = await createAuthority(server);
const user = await createUser(server);
const proxy = await startDatabaseProxy(server.environment.DATABASE_URL);
const serverProcess = await spawnServer(server, { DATABASE_URL: proxy.url });
const userClient = createClient(serverProcess.url, user.accessToken);
const authorityClient = createClient(serverProcess.url, authority.apiKey);

afterEach(() => proxy.acceptConnections());
afterAll(async () => {
  await serverProcess.stopProcess();
  proxy.close();
});

const deliverPdfMessage = () =>
  authorityClient.post(
    "/integration/messages",
    createDelivery(user, { body: "", files: [createFile(PDF_BYTES)] }),
  );
const SENDERS = [
  deliverPdfMessage,
  () => userClient.get("/mailboxes"),
  () =>
    userClient.post(
      "/messages",
      createSubmission(user, { recipient: addressTo(authority) }),
    ),
];

test("answers with a coded 503 when the connections are cut mid-traffic", async () => {
  const refusals = await Promise.all(
    [...SENDERS, ...SENDERS].map(async (sendRequest) => {
      for (let requestCount = 1; ; requestCount++) {
        const response = await sendRequest();
        if (!response.ok) return response.body;
        if (requestCount === 10) proxy.cutConnections();
      }
    }),
  );
  expect(refusals).toEqual(
    Array(6).fill(
      expect.objectContaining({ status: 503, code: "service_unavailable" }),
    ),
  );
});

test("is healthy but not ready during an outage", async () => {
  proxy.cutConnections();
  await userClient.get("/health").expect(200);
  await userClient.get("/ready").expect(503);
});

test("serves requests and runs jobs again without a restart", async () => {
  proxy.cutConnections();
  await deliverPdfMessage().expect(503);
  proxy.acceptConnections();

  const { body } = await deliverPdfMessage().expect(201);
  await expect
    .poll(
      async () => (await getMessage(userClient, body.messageId)).bodyPending,
      { timeout: 45_000 },
    )
    .toBe(false);
});
