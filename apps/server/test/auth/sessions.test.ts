import { describe, expect, test } from "vitest";

import { deleteExpiredSignIns } from "../../src/auth/cleanup.js";
import { blockDevice } from "../../src/devices/deviceState.js";
import { DAY_MS, MINUTE_MS } from "../../src/time.js";
import { createClient } from "../support/client.js";
import {
  addAccount,
  authorizeAccount,
  postRefresh,
  signIn,
  startAuthorization,
  startServerWithProvider,
} from "../support/signIn.js";

const server = await startServerWithProvider();

async function renewSession(session) {
  const { body } = await postRefresh(server, session).expect(200);
  return { ...session, ...body, ...createClient(server.url, body.accessToken) };
}

function signInAgain(account, { deviceId, deviceSecret }) {
  return signIn(server, account, { deviceId, deviceSecret });
}

function selectRows(table) {
  return server.db.selectFrom(table).selectAll().execute();
}

async function countRefreshTokens({ refreshToken }) {
  const tokens = await selectRows("refreshTokens");
  return tokens.filter(({ sessionId }) => refreshToken.startsWith(sessionId))
    .length;
}

function getDevice({ deviceId }) {
  return server.db
    .selectFrom("devices")
    .selectAll()
    .where("id", "=", deviceId)
    .executeTakeFirstOrThrow();
}

function savePushToken(session, pushToken) {
  return session.post("/devices", { pushToken, language: "en" }).expect(204);
}

describe("refresh tokens", () => {
  test("renews an expired access token", async () => {
    const session = await signIn(server);
    server.clock.advanceTime(15 * MINUTE_MS);

    const renewed = await renewSession(session);

    expect((await session.get("/me")).body.code).toBe("token_expired");
    expect((await renewed.get("/me")).status).toBe(200);
  });

  test.each([0, 1])(
    "accepts successor %i after a lost refresh response",
    async (index) => {
      const session = await signIn(server);
      const successors = [
        await renewSession(session),
        await renewSession(session),
      ];

      expect((await postRefresh(server, successors[index])).status).toBe(200);
    },
  );

  test("revokes the session when a superseded token is reused", async () => {
    const first = await signIn(server);
    const latest = await renewSession(await renewSession(first));

    const { body } = await postRefresh(server, first).expect(401);

    expect(body.code).toBe("session_revoked");
    expect((await postRefresh(server, latest)).body.code).toBe(
      "session_revoked",
    );
    expect((await latest.get("/me")).body.code).toBe("session_revoked");
  });

  test("answers ten concurrent renewals with one token", async () => {
    const session = await signIn(server);

    const successors = await Promise.all(
      Array.from({ length: 10 }, () => renewSession(session)),
    );

    expect((await postRefresh(server, successors[4])).status).toBe(200);
  });

  test("accepts only one of two successors, also concurrently", async () => {
    const session = await signIn(server);
    const successors = [
      await renewSession(session),
      await renewSession(session),
    ];

    const responses = await Promise.all(
      successors.map((successor) => postRefresh(server, successor)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401]);
  });

  test("keeps the session when the device secret is wrong", async () => {
    const session = await signIn(server);

    await postRefresh(server, session, { deviceSecret: "wrong" }).expect(401);

    expect((await postRefresh(server, session)).status).toBe(200);
  });

  test("refuses a token from another device", async () => {
    const account = addAccount(server);
    const [phone, tablet] = [
      await signIn(server, account),
      await signIn(server, account),
    ];

    expect(
      (await postRefresh(server, tablet, { refreshToken: phone.refreshToken }))
        .status,
    ).toBe(401);
  });

  test("keeps a new session when a renewal from the previous one arrives late", async () => {
    const account = addAccount(server);
    const previous = await signIn(server, account);
    const current = await signInAgain(account, previous);

    await postRefresh(server, previous).expect(401);

    expect((await postRefresh(server, current)).status).toBe(200);
  });

  test("reports a block rather than the revoked session", async () => {
    const session = await signIn(server);
    await blockDevice(server.context, session.deviceId, null);

    expect((await postRefresh(server, session)).body.code).toBe(
      "device_blocked",
    );
  });

  test("stores only the last used token and its successor", async () => {
    const session = await renewSession(
      await renewSession(await renewSession(await signIn(server))),
    );

    expect(await countRefreshTokens(session)).toBe(2);
  });

  test("stores at most 50 successors of one token", async () => {
    const session = await signIn(server);

    await Promise.all(Array.from({ length: 52 }, () => renewSession(session)));

    expect(await countRefreshTokens(session)).toBe(1 + 50);
  });

  test("expires after 180 days without use", async () => {
    const [used, idle] = [await signIn(server), await signIn(server)];
    server.clock.advanceTime(179 * DAY_MS);
    const renewed = await renewSession(used);
    server.clock.advanceTime(DAY_MS);

    expect((await postRefresh(server, idle)).status).toBe(401);
    expect((await postRefresh(server, renewed)).status).toBe(200);
  });
});

test.each([
  [
    "the last second before the 15th birthday",
    "2012-06-15",
    "2027-06-14T21:59:59Z",
    true,
  ],
  [
    "midnight in Denmark on the 15th birthday",
    "2012-06-15",
    "2027-06-14T22:00:00Z",
    false,
  ],
  [
    "28 February, born on 29 February",
    "2012-02-29",
    "2027-02-28T12:00:00Z",
    true,
  ],
  ["1 March, born on 29 February", "2012-02-29", "2027-03-01T12:00:00Z", false],
  ["29 February, born on 1 March", "2013-03-01", "2028-02-29T12:00:00Z", true],
])("computes isMinor on %s", async (_name, birthDate, time, isMinor) => {
  server.clock.setTime(time);

  const session = await signIn(server, addAccount(server, { birthDate }));

  expect((await session.get("/me")).body.isMinor).toBe(isMinor);
});

describe("cleanup", () => {
  test("keeps unexpired sessions", async () => {
    const session = await signIn(server);

    await deleteExpiredSignIns(server.context);

    expect((await postRefresh(server, session)).status).toBe(200);
  });

  test("deletes expired rows but not the idle device's push token", async () => {
    const session = await signIn(server);
    await savePushToken(session, "idle-token");
    await startAuthorization(server);
    await authorizeAccount(server, addAccount(server));
    server.clock.advanceTime(1000 * DAY_MS);

    await deleteExpiredSignIns(server.context);

    expect(
      await Promise.all(
        ["signInAttempts", "signInCodes", "refreshTokens"].map(selectRows),
      ),
    ).toEqual([[], [], []]);
    expect((await getDevice(session)).pushToken).toBe("idle-token");
  });
});
