import { describe, expect, test } from "vitest";

import { blockDevice } from "../../src/devices/deviceState.js";
import { MINUTE_MS } from "../../src/time.js";
import { createUser } from "../support/accounts.js";
import {
  addAccount,
  postRefresh,
  signIn,
  startServerWithProvider,
} from "../support/signIn.js";

const server = await startServerWithProvider();

function signInAgain(account, { deviceId, deviceSecret }) {
  return signIn(server, account, { deviceId, deviceSecret });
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

function confirmWipe({ deviceId, deviceSecret }) {
  return server.anonymous
    .post(`/devices/${deviceId}/wipe-confirmation`)
    .set("X-Device-Secret", deviceSecret)
    .expect(204);
}

describe("devices", () => {
  test("adds no second row when the same user signs in again", async () => {
    const account = addAccount(server);
    const first = await signIn(server, account);

    const second = await signInAgain(account, first);

    expect((await second.get("/devices")).body.items).toMatchObject([
      { id: first.deviceId, name: "Pixel 8", blocked: false },
    ]);
  });

  test("gives another user on the same phone a new device", async () => {
    const first = await signIn(server);

    expect((await signInAgain(addAccount(server), first)).deviceId).not.toBe(
      first.deviceId,
    );
  });

  test("registers a found phone as a new device, and keeps the old one blocked", async () => {
    const account = addAccount(server);
    const lost = await signIn(server, account);
    await blockDevice(server.context, lost.deviceId, null);

    const found = await signInAgain(account, lost);

    expect(found.deviceId).not.toBe(lost.deviceId);
    expect((await lost.get("/me")).body.code).toBe("device_blocked");
  });

  test("tells a locked device that it is blocked", async () => {
    const { deviceId, deviceSecret } = await createUser(server);
    const getStatus = () =>
      server.anonymous
        .get(`/devices/${deviceId}/status`)
        .set("X-Device-Secret", deviceSecret);
    await getStatus().expect(200, { blocked: false });

    await blockDevice(server.context, deviceId, null);

    expect((await getStatus()).body).toEqual({ blocked: true });
  });

  test("gives a push token to one device only, also concurrently", async () => {
    const users = [
      await createUser(server),
      await createUser(server),
      await createUser(server),
    ];

    await Promise.all(users.map((user) => savePushToken(user, "shared-token")));

    const devices = await Promise.all(users.map(getDevice));
    expect(
      devices.filter(({ pushToken }) => pushToken === "shared-token"),
    ).toHaveLength(1);
  });

  test.each([
    [
      "a block",
      (session) => blockDevice(server.context, session.deviceId, null),
    ],
    ["a sign-out", (session) => session.delete("/auth/session").expect(204)],
    ["a wipe confirmation", confirmWipe],
  ])(
    "%s ends the session and removes the push token",
    async (_name, disconnectDevice) => {
      const session = await signIn(server);
      await savePushToken(session, session.deviceId);

      await disconnectDevice(session);

      expect((await getDevice(session)).pushToken).toBeNull();
      expect((await session.get("/me")).ok).toBe(false);
      expect((await postRefresh(server, session)).ok).toBe(false);
    },
  );

  test("keeps the time of the first wipe confirmation", async () => {
    const user = await createUser(server);
    const firstTime = server.clock.getTime();
    await confirmWipe(user);
    server.clock.advanceTime(MINUTE_MS);

    await confirmWipe(user);

    expect((await getDevice(user)).wipedAt).toEqual(firstTime);
  });

  test("stops listing a device that signed out and erased its data", async () => {
    const account = addAccount(server);
    await confirmWipe(await signIn(server, account));

    const current = await signIn(server, account);

    expect((await current.get("/devices")).body.items).toMatchObject([
      { id: current.deviceId },
    ]);
  });
});
