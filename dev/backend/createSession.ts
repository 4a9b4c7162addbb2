import { createHash, randomBytes } from "node:crypto";

import type {
  DeviceDescription,
  Session,
} from "../../apps/app/lib/api/generated/schema";
import { submitLogin } from "../eid-provider/submitLogin";
import { sendRequest } from "../http/sendRequest";
import { APP_REDIRECT_URI } from "./settings";

const DEFAULT_DEVICE: DeviceDescription = {
  name: "Command line",
  platform: "android",
  formFactor: "phone",
};

async function getRedirectTarget(url: string): Promise<URL> {
  const response = await sendRequest(url, { redirect: "manual" });
  const location = response.headers.get("Location");
  if (location === null) {
    throw new Error(
      `Expected a redirect, received status ${response.status}: ${await response.text()}`,
    );
  }
  return new URL(location);
}

async function requestSignInCode(
  serverUrl: string,
  login: string,
  codeVerifier: string,
): Promise<string> {
  const query = new URLSearchParams({
    redirect_uri: APP_REDIRECT_URI,
    state: randomBytes(16).toString("base64url"),
    code_challenge: createHash("sha256")
      .update(codeVerifier)
      .digest("base64url"),
    code_challenge_method: "S256",
  });
  const providerUrl = await getRedirectTarget(
    `${serverUrl}/auth/authorize?${query}`,
  );
  const callbackUrl = await submitLogin(providerUrl.href, login);
  const { searchParams } = await getRedirectTarget(callbackUrl.href);
  const code = searchParams.get("code");
  if (code === null) {
    throw new Error(
      `The sign-in of "${login}" was refused: ${searchParams.get("error")}.`,
    );
  }
  return code;
}

/** Signs in as the app does, through the server and the eID provider. */
export async function createSession(
  serverUrl: string,
  login: string,
  device = DEFAULT_DEVICE,
): Promise<Session> {
  const codeVerifier = randomBytes(32).toString("base64url");
  const code = await requestSignInCode(serverUrl, login, codeVerifier);
  const response = await sendRequest(`${serverUrl}/auth/session`, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify({ code, codeVerifier, device }),
  });
  if (!response.ok) {
    throw new Error(
      `POST /auth/session returned ${response.status}: ${await response.text()}`,
    );
  }
  return response.json();
}
