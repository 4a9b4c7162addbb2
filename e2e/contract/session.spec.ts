import { expect } from "@playwright/test";

import { test } from "./backends";

function getRefreshRequest({ refreshToken, deviceId, deviceSecret }) {
  return { body: { refreshToken, deviceId, deviceSecret } };
}

function getDeviceRequest({ deviceId, deviceSecret }) {
  return { id: deviceId, headers: { "X-Device-Secret": deviceSecret } };
}

for (const route of ["GET /service-info", "GET /authorities", "GET /devices"]) {
  test(`${route} answers as documented`, async ({ send }) => {
    expect((await send(route)).status).toBe(200);
  });
}

test("a renewed token belongs to the same user", async ({ backend, send }) => {
  const { body: tokens } = await send(
    "POST /auth/refresh",
    getRefreshRequest(backend.session),
  );

  const { body: user } = await send("GET /me", {
    headers: { Authorization: `Bearer ${tokens.accessToken}` },
  });

  expect(user).toEqual(backend.session.user);
});

test("a request without a token is unauthenticated", async ({ send }) => {
  const { body } = await send("GET /me", { headers: { Authorization: "" } });

  expect(body).toMatchObject({ status: 401, code: "unauthenticated" });
});

test("sign-out revokes the refresh token", async ({ backend, send }) => {
  await send("DELETE /auth/session");

  const { body } = await send(
    "POST /auth/refresh",
    getRefreshRequest(backend.session),
  );

  expect(body).toMatchObject({ status: 401, code: "session_revoked" });
});

test("a device stores its notification settings", async ({ send }) => {
  const { status } = await send("POST /devices", {
    body: { pushToken: null, language: "da" },
  });

  expect(status).toBe(204);
});

test("a blocked device can only read its status and confirm the wipe", async ({
  backend,
  send,
}) => {
  const deviceRequest = getDeviceRequest(backend.session);
  await backend.blockDevice();

  expect([
    await send("GET /mailboxes"),
    await send("POST /auth/refresh", getRefreshRequest(backend.session)),
    await send("GET /devices/{id}/status", deviceRequest),
    await send("POST /devices/{id}/wipe-confirmation", deviceRequest),
  ]).toMatchObject([
    { status: 403, body: { code: "device_blocked" } },
    { status: 403, body: { code: "device_blocked" } },
    { status: 200, body: { blocked: true } },
    { status: 204 },
  ]);
});

test("a read-only mailbox refuses a write", async ({ backend, send }) => {
  await backend.addReadOnlyMailbox();
  const { body: mailboxes } = await send("GET /mailboxes");

  const { body } = await send("POST /mailboxes/{id}/folders", {
    id: mailboxes.items.find(({ accessLevel }) => accessLevel === "read").id,
    body: { name: "Tax" },
  });

  expect(body).toMatchObject({ status: 403, code: "read_only_access" });
});
