import { openAuthSessionAsync } from "expo-web-browser";

import { createNativeSignInBrowser } from "./nativeSignInBrowser";

jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock("expo-crypto", () => ({
  ...jest.requireActual("expo-crypto"),
  getRandomValues: (values: Uint8Array) => crypto.getRandomValues(values),
  digestStringAsync: async () => "challenge",
}));

const openBrowser = openAuthSessionAsync as jest.Mock;

function redirectWith(parameters: Record<string, string>) {
  openBrowser.mockImplementation(async (url: string) => {
    const state = new URL(url).searchParams.get("state")!;
    return {
      type: "success",
      url: `kuvert://sign-in?${new URLSearchParams({ state, ...parameters })}`,
    };
  });
}

function requestAuthorization() {
  return createNativeSignInBrowser("kuvert://sign-in").requestAuthorization({
    authorizeUrl: "https://api.kuvert.example/auth/authorize",
    extraParameters: { method: "legacy" },
  });
}

test("sends the redirect URI, the PKCE challenge and the extra parameters", async () => {
  redirectWith({ code: "abc" });

  await requestAuthorization();

  const { searchParams } = new URL(openBrowser.mock.lastCall[0]);
  expect(Object.fromEntries(searchParams)).toMatchObject({
    redirect_uri: "kuvert://sign-in",
    code_challenge: "challenge",
    code_challenge_method: "S256",
    method: "legacy",
  });
});

test.each([
  [
    { code: "abc" },
    {
      status: "success",
      code: "abc",
      codeVerifier: expect.stringMatching(/^\w{43,128}$/),
    },
  ],
  [{ error: "access_denied" }, { status: "cancelled" }],
  [{ error: "eid_failed" }, { status: "error", errorCode: "eid_failed" }],
  [
    { code: "abc", state: "other" },
    { status: "error", errorCode: "state_mismatch" },
  ],
  [{}, { status: "error", errorCode: "invalid_response" }],
])("maps a redirect with %j", async (parameters, expected) => {
  redirectWith(parameters);

  expect(await requestAuthorization()).toEqual(expected);
});

test.each(["cancel", "dismiss"])("treats %s as cancelled", async (type) => {
  openBrowser.mockResolvedValue({ type });

  expect(await requestAuthorization()).toEqual({ status: "cancelled" });
});
