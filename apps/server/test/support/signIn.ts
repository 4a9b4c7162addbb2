import supertest from "supertest";
import { afterAll } from "vitest";

import { getEidEnvironment } from "../../../../dev/eid-provider/brokerProfile.js";
import { startEidProvider } from "../../../../dev/eid-provider/startEidProvider.js";
import { submitLogin } from "../../../../dev/eid-provider/submitLogin.js";
import { generateSecret, hashSecret } from "../../src/auth/secrets.js";
import { generateNationalId } from "./accounts.js";
import { createClient } from "./client.js";
import { startTestServer } from "./testServer.js";

export const PHONE = {
  name: "Pixel 8",
  platform: "android",
  formFactor: "phone",
};

/** A test server whose eID provider is a real OpenID Connect provider. */
export async function startServerWithProvider() {
  let provider;
  const server = await startTestServer(async (url) => {
    const client = {
      id: "kuvert",
      secret: "test-client-secret",
      redirectUri: `${url}/auth/callback`,
    };
    provider = await startEidProvider({ port: 0, client, accounts: [] });
    return getEidEnvironment(provider.url, client);
  });
  afterAll(() => provider.close());
  return { ...server, provider, anonymous: createClient(server.url) };
}

export function addAccount(server, fields = {}) {
  const account = {
    login: generateSecret(),
    name: "Karen Lund",
    birthDate: "1980-05-17",
    nationalId: generateNationalId(),
    ...fields,
  };
  server.provider.addAccount(account);
  return account;
}

export async function followRedirect(baseUrl, { pathname, search }) {
  const response = await supertest(baseUrl)
    .get(pathname + search)
    .expect(302);
  return new URL(response.headers.location);
}

/** Returns the URL that /auth/authorize redirects to, and the app's PKCE verifier. */
export async function startAuthorization(server, parameters = {}) {
  const codeVerifier = generateSecret();
  const query = new URLSearchParams({
    redirect_uri: "kuvert://sign-in",
    state: "app-state",
    code_challenge: hashSecret(codeVerifier),
    code_challenge_method: "S256",
    ...parameters,
  });
  const nextUrl = await followRedirect(server.url, {
    pathname: "/auth/authorize",
    search: `?${query}`,
  });
  return { nextUrl, codeVerifier };
}

/** Runs the browser's part of a sign-in, up to the redirect to the app. */
export async function authorizeAccount(server, account, parameters = {}) {
  const { nextUrl, codeVerifier } = await startAuthorization(
    server,
    parameters,
  );
  const callbackUrl = await submitLogin(nextUrl.href, account.login);
  const appUrl = await followRedirect(server.url, callbackUrl);
  return {
    appUrl,
    callbackUrl,
    codeVerifier,
    code: appUrl.searchParams.get("code"),
  };
}

/** The session, with `get`, `post`, `patch` and `delete` as its user. */
export async function signIn(
  server,
  account = addAccount(server),
  fields = {},
) {
  const { code, codeVerifier } = await authorizeAccount(server, account);
  const { body } = await server.anonymous
    .post("/auth/session", { code, codeVerifier, device: PHONE, ...fields })
    .expect(201);
  return { ...body, ...createClient(server.url, body.accessToken) };
}

export function postRefresh(
  server,
  { refreshToken, deviceId, deviceSecret },
  fields = {},
) {
  return server.anonymous.post("/auth/refresh", {
    refreshToken,
    deviceId,
    deviceSecret,
    ...fields,
  });
}
