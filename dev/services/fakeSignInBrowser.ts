import {
  mapSignInError,
  type SignInBrowser,
  type SignInResult,
} from "../../apps/app/lib/platform/signInBrowser";
import type { Fake } from "./fake";
import { computeSha256Bytes } from "./fakeCrypto";

/** Resolves with the URL of the redirect to the app, or null if closed. */
export type OpenAuthSession = (url: string) => Promise<string | null>;

export interface SignInBrowserControls {
  /** The next `requestAuthorization` call returns `result` without a request. */
  queueResult(result: SignInResult): void;
}

/** For a server that redirects at once, with no login page. */
export async function fetchRedirectUrl(url: string): Promise<string> {
  const response = await fetch(url, { redirect: "manual" });
  const location = response.headers.get("location");
  if (!location) {
    throw new Error(`Expected a redirect, received status ${response.status}.`);
  }
  return location;
}

async function createCodeChallenge(codeVerifier: string): Promise<string> {
  const digest = await computeSha256Bytes(codeVerifier);
  return btoa(String.fromCharCode(...digest))
    .replaceAll("+", "-")
    .replaceAll("/", "_")
    .replaceAll("=", "");
}

export function createFakeSignInBrowser(
  redirectUri: string,
  openAuthSession: OpenAuthSession,
): Fake<SignInBrowser, SignInBrowserControls> {
  const queuedResults: SignInResult[] = [];
  return {
    service: {
      async requestAuthorization({ authorizeUrl, extraParameters }) {
        const queuedResult = queuedResults.shift();
        if (queuedResult) return queuedResult;

        const state = crypto.randomUUID();
        const codeVerifier = crypto.randomUUID() + crypto.randomUUID();
        const query = new URLSearchParams({
          ...extraParameters,
          redirect_uri: redirectUri,
          state,
          code_challenge: await createCodeChallenge(codeVerifier),
          code_challenge_method: "S256",
        });
        const redirectUrl = await openAuthSession(`${authorizeUrl}?${query}`);
        if (!redirectUrl) return { status: "cancelled" };

        const parameters = new URL(redirectUrl).searchParams;
        if (parameters.get("state") !== state) {
          return mapSignInError("state_mismatch");
        }
        const code = parameters.get("code");
        if (!code) {
          return mapSignInError(parameters.get("error") ?? "invalid_response");
        }
        return { status: "success", code, codeVerifier };
      },
    },
    controls: { queueResult: (result) => void queuedResults.push(result) },
  };
}
