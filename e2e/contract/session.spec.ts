import { expect } from "@playwright/test";

import { test } from "./backends";

function getRefreshRequest({ refreshToken, deviceId, deviceSecret }) {
  return { body: { refreshToken, deviceId, deviceSecret } };
}

function getDeviceRequest({ deviceId, deviceSecret }) {
  return { id: deviceId, headers: { "X-Device-Secret": deviceSecret } };
}

for (const route of ["GET /service-info", "GET /authorities", "GET /devices"]) {
  test(`${route} answers as documented`, async ({ sendRequest }) => {
    expect((await sendRequest(route)).status).toBe(200);
  });
}

test("a renewed token belongs to the same user", async ({
  backend,
  sendRequest,
}) => {
  const { body: tokens } = await sendRequest(
    "POST /auth/refresh",
    getRefreshRequest(backend.session),
  );

  const { body: user } = await sendRequest("GET /me", {
    headers: { Authorization: `Bearer ${tokens.accessToken}` },
  });

  expect(user).toEqual(backend.session.user);
});

test("a request without a token is unauthenticated", async ({
  sendRequest,
}) => {
  const { body } = await sendRequest("GET /me", {
    headers: { Authorization: "" },
  });

  expect(body).toMatchObject({ status: 401, code: "unauthenticated" });
});

test("sign-out revokes the refresh token", async ({ backend, sendRequest }) => {
  await sendRequest("DELETE /auth/session");

  const { body } = await sendRequest(
    "POST /auth/refresh",
    getRefreshRequest(backend.session),
  );

  expect(body).toMatchObject({ status: 401, code: "session_revoked" });
});

test("a device stores its notification settings", async ({ sendRequest }) => {
  const { status } = await sendRequest("POST /devices", {
    body: { pushToken: null, language: "da" },
  });

  expect(status).toBe(204);
});

test("a blocked device can only read its status and confirm the wipe", async ({
  backend,
  sendRequest,
}) => {
  const deviceRequest = getDeviceRequest(backend.session);
  await backend.blockDevice();

  expect([
    await sendRequest("GET /mailboxes"),
    await sendRequest("POST /auth/refresh", getRefreshRequest(backend.session)),
    await sendRequest("GET /devices/{id}/status", deviceRequest),
    await sendRequest("POST /devices/{id}/wipe-confirmation", deviceRequest),
  ]).toMatchObject([
    { status: 403, body: { code: "device_blocked" } },
    { status: 403, body: { code: "device_blocked" } },
    { status: 200, body: { blocked: true } },
    { status: 204 },
  ]);
});

test("a read-only mailbox refuses a write", async ({
  backend,
  sendRequest,
}) => {
  await backend.addReadOnlyMailbox();
  const { body: mailboxes } = await sendRequest("GET /mailboxes");

  const { body } = await sendRequest("POST /mailboxes/{id}/folders", {
    id: mailboxes.items.find(({ accessLevel }) => accessLevel === "read").id,
    body: { name: "Tax" },
  });

  expect(body).toMatchObject({ status: 403, code: "read_only_access" });
});
