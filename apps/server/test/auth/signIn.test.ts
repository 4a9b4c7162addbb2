import { expect, test } from "vitest";

import {
  cancelLogin,
  submitLogin,
} from "../../../../dev/eid-provider/submitLogin.js";
import { MINUTE_MS } from "../../src/time.js";
import { createAuthority, createUser } from "../support/accounts.js";
import { receiveMessage } from "../support/messages.js";
import {
  addAccount,
  authorizeAccount,
  followRedirect,
  PHONE,
  signIn,
  startAuthorization,
  startServerWithProvider,
} from "../support/signIn.js";
import { START_TIME } from "../support/testServer.js";

const server = await startServerWithProvider();
const INTERRUPTED_PATH = "/portal/sign-in/interrupted";

function redeemCode({ code, codeVerifier }) {
  return server.anonymous.post("/auth/session", {
    code,
    codeVerifier,
    device: PHONE,
  });
}

test("signs in with claims from both the ID token and UserInfo", async () => {
  const session = await signIn(
    server,
    addAccount(server, { name: "Åse Kjær" }),
  );

  const { body } = await session.get("/me").expect(200);

  expect(body).toEqual(session.user);
  expect(body).toMatchObject({
    name: "Åse Kjær",
    birthDate: "1980-05-17",
    isMinor: false,
    eidMethod: "current",
    lastLoginAt: START_TIME.toISOString(),
  });
});

test("signs in with the older eID", async () => {
  const { body } = await redeemCode(
    await authorizeAccount(server, addAccount(server), { method: "legacy" }),
  );

  expect(body.user.eidMethod).toBe("legacy");
});

test("returns the app's state unchanged", async () => {
  const { appUrl } = await authorizeAccount(server, addAccount(server), {
    state: "a&b=c d",
  });

  expect(appUrl.href).toMatch(/^kuvert:\/\/sign-in\?/);
  expect(appUrl.searchParams.get("state")).toBe("a&b=c d");
});

test("asks the provider for a fresh authentication", async () => {
  const { nextUrl } = await startAuthorization(server);

  expect(Object.fromEntries(nextUrl.searchParams)).toMatchObject({
    prompt: "login",
    max_age: "0",
    code_challenge_method: "S256",
  });
});

test.each([
  ["a stale auth_time", { authenticationAgeSeconds: 300 }, "sign_in_failed"],
  [
    "an identity without a national ID",
    { nationalId: undefined },
    "national_id_missing",
  ],
  ["an invalid birth date", { birthDate: "17.05.1980" }, "sign_in_failed"],
])("refuses %s", async (_name, fields, error) => {
  const { appUrl } = await authorizeAccount(server, addAccount(server, fields));

  expect(Object.fromEntries(appUrl.searchParams)).toEqual({
    error,
    state: "app-state",
  });
});

test("accepts an authentication that precedes a slow consent step", async () => {
  const { nextUrl } = await startAuthorization(server);
  const { login } = addAccount(server, { authenticationAgeSeconds: 300 });
  server.clock.advanceTime(6 * MINUTE_MS);

  const appUrl = await followRedirect(
    server.url,
    await submitLogin(nextUrl.href, login),
  );

  expect(appUrl.searchParams.has("code")).toBe(true);
});

test("reports a cancel that has no iss parameter", async () => {
  const callbackUrl = await cancelLogin(
    (await startAuthorization(server)).nextUrl.href,
  );
  callbackUrl.searchParams.delete("iss");

  const appUrl = await followRedirect(server.url, callbackUrl);

  expect(appUrl.searchParams.get("error")).toBe("access_denied");
});

test("refuses a redirect URI outside the allow list", async () => {
  const query = `redirect_uri=other://sign-in&state=s&code_challenge=${"a".repeat(43)}&code_challenge_method=S256`;

  const { body } = await server.anonymous
    .get(`/auth/authorize?${query}`)
    .expect(422);

  expect(body.fieldErrors[0].field).toBe("redirect_uri");
});

test.each(["", "?state=unknown&code=x"])(
  "sends the callback %j to a readable page",
  async (search) => {
    const pageUrl = await followRedirect(server.url, {
      pathname: "/auth/callback",
      search,
    });

    expect(pageUrl.pathname).toBe(INTERRUPTED_PATH);
  },
);

test("accepts a state once", async () => {
  const { callbackUrl } = await authorizeAccount(server, addAccount(server));

  expect((await followRedirect(server.url, callbackUrl)).pathname).toBe(
    INTERRUPTED_PATH,
  );
});

test("refuses a state after 30 minutes", async () => {
  const { nextUrl } = await startAuthorization(server);
  const callbackUrl = await submitLogin(nextUrl.href, addAccount(server).login);
  server.clock.advanceTime(30 * MINUTE_MS);

  expect((await followRedirect(server.url, callbackUrl)).pathname).toBe(
    INTERRUPTED_PATH,
  );
});

test("redeems a code once, also concurrently", async () => {
  const authorization = await authorizeAccount(server, addAccount(server));

  const responses = await Promise.all([
    redeemCode(authorization),
    redeemCode(authorization),
  ]);

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 400]);
});

test("refuses a code with another PKCE verifier", async () => {
  const { code } = await authorizeAccount(server, addAccount(server));

  const { body } = await redeemCode({ code, codeVerifier: "another-verifier" });

  expect(body.code).toBe("sign_in_expired");
});

test("refuses a code after 2 minutes", async () => {
  const authorization = await authorizeAccount(server, addAccount(server));
  server.clock.advanceTime(2 * MINUTE_MS);

  expect((await redeemCode(authorization)).body.code).toBe("sign_in_expired");
});

test("gives the user and their mailbox the provider's name", async () => {
  const { nationalId, mailboxId } = await createUser(server, {
    name: "K. Lund",
  });

  const session = await signIn(
    server,
    addAccount(server, { nationalId, name: "Karen Lund Berg" }),
  );

  const { body } = await session.get("/mailboxes");
  expect(session.user.name).toBe("Karen Lund Berg");
  expect(body.items).toMatchObject([
    { id: mailboxId, ownerName: "Karen Lund Berg" },
  ]);
});

test("50 users sign in at once: each gets only their own identity and messages", async () => {
  const sender = await createAuthority(server);
  const accounts = await Promise.all(
    Array.from({ length: 50 }, async (_, index) => {
      const owner = await createUser(server, { name: `Person ${index}` });
      await receiveMessage(server, owner, {
        sender,
        subject: `To ${owner.name}`,
      });
      return addAccount(server, {
        name: owner.name,
        nationalId: owner.nationalId,
      });
    }),
  );

  const results = await Promise.all(
    accounts.map(async (account) => {
      const session = await signIn(server, account);
      const { body: user } = await session.get("/me");
      const { body: page } = await session.get(
        `/mailboxes/${user.mailboxId}/messages?folder=inbox`,
      );
      return [user.name, ...page.items.map(({ subject }) => subject)];
    }),
  );

  expect(results).toEqual(accounts.map(({ name }) => [name, `To ${name}`]));
});

test("logs no national ID, code or token", async () => {
  const account = addAccount(server);
  const authorization = await authorizeAccount(server, account);
  const { body } = await redeemCode(authorization);

  const log = server.logLines.join("");

  expect(log).toContain("/auth/callback");
  for (const secret of [
    account.nationalId,
    authorization.code,
    body.accessToken,
    body.refreshToken,
    body.deviceSecret,
  ]) {
    expect(log).not.toContain(secret);
  }
});
