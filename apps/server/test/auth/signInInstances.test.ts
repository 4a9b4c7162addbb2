import { once } from "node:events";

import { expect, onTestFinished, test } from "vitest";

import { getEidEnvironment } from "../../../../dev/eid-provider/brokerProfile.js";
import { startEidProvider } from "../../../../dev/eid-provider/startEidProvider.js";
import { submitLogin } from "../../../../dev/eid-provider/submitLogin.js";
import { createApp } from "../../src/app.js";
import { loadConfig } from "../../src/config.js";
import { createClient } from "../support/client.js";
import {
  addAccount,
  followRedirect,
  PHONE,
  startAuthorization,
  startServerWithProvider,
} from "../support/signIn.js";

const server = await startServerWithProvider();

async function startSecondApp(environment = {}) {
  const config = loadConfig({ ...server.environment, ...environment });
  const httpServer = createApp({ ...server.context, config }).listen(
    0,
    "127.0.0.1",
  );
  await once(httpServer, "listening");
  onTestFinished(() => httpServer.close().closeAllConnections());
  return { url: `http://127.0.0.1:${httpServer.address().port}` };
}

function redeemCode({ code, codeVerifier }) {
  return server.anonymous.post("/auth/session", {
    code,
    codeVerifier,
    device: PHONE,
  });
}

test("finishes a sign-in that another server instance began", async () => {
  const { nextUrl, codeVerifier } = await startAuthorization(
    await startSecondApp(),
  );
  const appUrl = await followRedirect(
    server.url,
    await submitLogin(nextUrl.href, addAccount(server).login),
  );

  expect(
    (await redeemCode({ code: appUrl.searchParams.get("code"), codeVerifier }))
      .status,
  ).toBe(201);
});

test("recovers from a provider outage without a restart", async () => {
  const client = {
    id: "kuvert",
    secret: "secret",
    redirectUri: `${server.url}/auth/callback`,
  };
  const stopped = await startEidProvider({ port: 0, client, accounts: [] });
  await stopped.close();
  const app = await startSecondApp(getEidEnvironment(stopped.url, client));
  const duringOutage = await startAuthorization(app);
  const restarted = await startEidProvider({
    port: Number(new URL(stopped.url).port),
    client,
    accounts: [],
  });
  onTestFinished(() => restarted.close());

  const afterOutage = await startAuthorization(app);

  expect(duringOutage.nextUrl.searchParams.get("error")).toBe(
    "eid_unavailable",
  );
  expect(afterOutage.nextUrl.origin).toBe(restarted.url);
});

test("offers the older eID only when it is configured", async () => {
  const app = await startSecondApp({ EID_LEGACY_PARAMETERS: "" });

  expect((await server.anonymous.get("/service-info")).body.eidMethods).toEqual(
    ["current", "legacy"],
  );
  expect(
    (await createClient(app.url).get("/service-info")).body.eidMethods,
  ).toEqual(["current"]);
  expect(
    (
      await startAuthorization(app, { method: "legacy" })
    ).nextUrl.searchParams.get("error"),
  ).toBe("sign_in_failed");
});
