import { once } from "node:events";
import { request as createRequest } from "node:http";

import { afterAll, expect, onTestFinished, test } from "vitest";

import { submitLogin } from "../../../../dev/eid-provider/submitLogin.js";
import { createTemporaryDatabase } from "../../scripts/temporaryDatabase.js";
import { migrateDatabase } from "../../src/db/migrate.js";
import { createPool } from "../../src/db/pool.js";
import { blockDevice } from "../../src/devices/deviceState.js";
import { revokeGrant } from "../../src/grants/grants.js";
import {
  createUser,
  generateNationalId,
  grantAccess,
} from "../support/accounts.js";
import { createClient } from "../support/client.js";
import { createSubmission } from "../support/mailbox.js";
import { receiveMessage } from "../support/messages.js";
import { spawnServer } from "../support/processes.js";
import {
  addAccount,
  followRedirect,
  PHONE,
  startAuthorization,
  startServerWithProvider,
} from "../support/signIn.js";

const server = await startServerWithProvider();
const [first, second] = await Promise.all([
  spawnServer(server),
  spawnServer(server),
]);

afterAll(() => Promise.all([first.stopProcess(), second.stopProcess()]));

async function getStatuses(user, path) {
  const responses = await Promise.all(
    [first, second].map(({ url }) =>
      createClient(url, user.accessToken).get(path),
    ),
  );
  return responses.map(({ status }) => status);
}

test("a sign-in begun on one process ends on the other", async () => {
  const { nextUrl, codeVerifier } = await startAuthorization(first);
  const callbackUrl = await submitLogin(
    nextUrl.href,
    addAccount(server, { name: "Ole Lund" }).login,
  );
  const code = (await followRedirect(second.url, callbackUrl)).searchParams.get(
    "code",
  );
  const { body } = await createClient(first.url).post("/auth/session", {
    code,
    codeVerifier,
    device: PHONE,
  });
  expect(
    (await createClient(second.url, body.accessToken).get("/me")).body.name,
  ).toBe("Ole Lund");
});

test("a block holds on both at the next request", async () => {
  const user = await createUser(server);
  expect(await getStatuses(user, "/mailboxes")).toEqual([200, 200]);
  await blockDevice(server.context, user.deviceId, null);
  expect(await getStatuses(user, "/mailboxes")).toEqual([403, 403]);
});

test("a revocation holds on both at the next request", async () => {
  const [owner, delegate] = [
    await createUser(server),
    await createUser(server),
  ];
  const grantId = await grantAccess(server, owner, delegate);
  const path = `/mailboxes/${owner.mailboxId}/messages`;
  expect(await getStatuses(delegate, path)).toEqual([200, 200]);
  await revokeGrant(server.context, grantId, {
    mailboxId: owner.mailboxId,
    actorUserId: null,
  });
  expect(await getStatuses(delegate, path)).toEqual([404, 404]);
});

test("a rate limit counts the attempts on both", async () => {
  const user = await createUser(server);
  const fields = {
    forwardOfId: await receiveMessage(server, user),
    recipient: { type: "person", identifier: generateNationalId() },
  };
  const postForward = ({ url }) =>
    createClient(url, user.accessToken).post(
      "/messages",
      createSubmission(user, fields),
    );
  for (let attempt = 0; attempt < 5; attempt++) {
    await Promise.all([
      postForward(first).expect(422),
      postForward(second).expect(422),
    ]);
  }
  expect((await postForward(first)).status).toBe(429);
});

test("concurrent migrations apply each migration once", async () => {
  const database = await createTemporaryDatabase();
  const pools = [1, 2, 3].map(() =>
    createPool(database.url, 2, server.context.logger),
  );
  onTestFinished(() =>
    Promise.all(pools.map((pool) => pool.end())).then(database.dropDatabase),
  );
  const appliedNames = await Promise.all(pools.map(migrateDatabase));
  expect(appliedNames.filter((names) => names.length > 0)).toHaveLength(1);
});

test("SIGTERM lets a request in progress finish", async () => {
  const serverProcess = await spawnServer(server);
  const user = await createUser(server);
  const request = createRequest(
    `${serverProcess.url}/mailboxes/${user.mailboxId}/folders`,
    {
      method: "POST",
      headers: {
        Authorization: `Bearer ${user.accessToken}`,
        "Content-Type": "application/json",
        Expect: "100-continue",
      },
    },
  );
  await once(request, "continue");

  const exitCode = serverProcess.stopProcess("SIGTERM");
  await expect
    .poll(() =>
      fetch(`${serverProcess.url}/health`).then(
        () => "open",
        () => "closed",
      ),
    )
    .toBe("closed");
  const [response] = await once(request.end('{"name":"Skat"}'), "response");
  expect([response.resume().statusCode, await exitCode]).toEqual([201, 0]);
});
