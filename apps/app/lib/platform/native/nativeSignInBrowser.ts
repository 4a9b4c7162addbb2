import { AuthRequest } from "expo-auth-session";

import { mapSignInError, type SignInBrowser } from "../signInBrowser";

export function createNativeSignInBrowser(redirectUri: string): SignInBrowser {
  return {
    async requestAuthorization({ authorizeUrl, extraParameters }) {
      const request = new AuthRequest({
        // Required by the library. The server has one client and ignores it.
        clientId: "kuvert",
        redirectUri,
        extraParams: extraParameters,
      });
      const result = await request.promptAsync(
        { authorizationEndpoint: authorizeUrl },
        // iOS: share no cookies with Safari. Android: keep the browser tab
        // alive while the user is in the eID app.
        { preferEphemeralSession: true, showInRecents: true },
      );
      if (result.type !== "success" && result.type !== "error") {
        return { status: "cancelled" };
      }
      if (result.error) return mapSignInError(result.error.code);

      const { code } = result.params;
      const { codeVerifier } = request;
      if (!code || !codeVerifier) return mapSignInError("invalid_response");
      return { status: "success", code, codeVerifier };
    },
  };
}
