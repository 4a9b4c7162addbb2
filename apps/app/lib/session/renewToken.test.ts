import { PIN, setUpTestSession, waitUntil } from "../../test/testSession";

const harness = setUpTestSession();

test("ten concurrent 401s cause one renewal", async () => {
  const { api } = (await harness.launchSignedIn()).getScope();
  harness.api.state.accessTokens.clear();

  await Promise.all(Array.from({ length: 10 }, () => api.get("/me")));

  expect(harness.countRequests("GET /me")).toBe(20);
  expect(harness.countRequests("POST /auth/refresh")).toBe(1);
});

test("a cold start renews first, and never sends an expired token", async () => {
  const { session, getScope } = await (
    await harness.launchSignedIn()
  ).restart();
  await session.unlockWithPin(PIN);

  await getScope().api.get("/me");

  expect(harness.countRequests("POST /auth/refresh")).toBe(1);
  expect(harness.countRequests("GET /me")).toBe(1);
});

test("renews ahead of the expiry", async () => {
  const { controls, getScope } = await harness.launchSignedIn();
  controls.clock.advanceTime(15 * 60_000);
  harness.api.state.accessTokens.clear();

  await getScope().api.get("/me");

  expect(harness.countRequests("GET /me")).toBe(1);
});

test("a device clock that is a day ahead causes no extra renewal", async () => {
  const app = await harness.launchSignedIn();
  app.controls.clock.advanceTime(24 * 3_600_000);

  await app.getScope().api.get("/me");
  await app.getScope().api.get("/me");

  expect(harness.countRequests("POST /auth/refresh")).toBe(1);
});

test("a download shares the renewal", async () => {
  const { api } = (await harness.launchSignedIn()).getScope();
  harness.api.state.accessTokens.clear();

  const download = api.downloadFile("/attachments/{id}", {
    path: { id: "unknown" },
    filePath: "unknown.pdf",
  });

  await expect(download).rejects.toMatchObject({
    code: "attachment_not_found",
  });
  expect(harness.countRequests("POST /auth/refresh")).toBe(1);
});

test("a lost refresh response signs nobody out", async () => {
  const { api } = (await harness.launchSignedIn()).getScope();
  harness.api.state.accessTokens.clear();
  harness.api.dropNextResponse("POST /auth/refresh");
  await expect(api.get("/me")).rejects.toMatchObject({ code: "no_connection" });

  await expect(api.get("/me")).resolves.toMatchObject({ name: "Mette Holm" });
});

test("a failing server signs nobody out", async () => {
  const { getScope, getStatus } = await harness.launchSignedIn();
  harness.api.state.accessTokens.clear();
  harness.api.refuseNext("POST /auth/refresh", "internal_error");

  await expect(getScope().api.get("/me")).rejects.toMatchObject({
    code: "internal_error",
  });

  expect(getStatus()).toBe("unlocked");
});

test("an expired token with no network keeps the session and the post", async () => {
  const app = await harness.launchSignedIn();
  app.getScope().queryClient.setQueryData(["list"], "Cached post");
  app.controls.network.setOnline(false);
  harness.api.state.accessTokens.clear();
  const { session, getScope, getStatus } = await app.restart();
  await session.unlockWithPin(PIN);

  await expect(getScope().api.get("/me")).rejects.toMatchObject({
    code: "no_connection",
  });

  expect(getStatus()).toBe("unlocked");
  expect(getScope().queryClient.getQueryData(["list"])).toBe("Cached post");
});

test("a refused renewal returns to Sign-in, also after a restart", async () => {
  const app = await harness.launchSignedIn();
  harness.api.state.accessTokens.clear();
  harness.api.state.refreshTokens.clear();

  await expect(app.getScope().api.get("/me")).rejects.toThrow();

  expect((await app.restart()).session.store.getState()).toMatchObject({
    status: "signedOut",
    signedOutReason: "session_revoked",
  });
});

test("never reuses a rotated refresh token, also after a restart", async () => {
  const app = await harness.launchSignedIn();

  for (let count = 0; count < 2; count += 1) {
    const { session, getScope } = await app.restart();
    await session.unlockWithPin(PIN);
    await getScope().api.get("/me");
  }

  const [first, second] = harness.api.state.refreshTokens.keys();
  expect(harness.getRequestBodies("POST /auth/refresh")).toMatchObject([
    { refreshToken: first },
    { refreshToken: second },
  ]);
});

test("a refresh in flight cannot restore a signed-out session", async () => {
  const { session, controls, getScope } = await harness.launchSignedIn();
  harness.api.state.accessTokens.clear();
  const releaseResponse = harness.api.holdNextResponse("POST /auth/refresh");
  const outcome = getScope()
    .api.get("/me")
    .catch((error) => error.code);
  await waitUntil(() => harness.countRequests("POST /auth/refresh") === 1);

  const signOut = session.signOut();
  releaseResponse();
  await signOut;

  expect(await outcome).toBe("cancelled");
  expect(controls.secureStorage.getEntries()).toEqual({});
});
