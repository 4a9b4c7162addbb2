interface SignInRequest {
  /** The server's `/auth/authorize` URL, without a query. */
  authorizeUrl: string;
  /** Sent beside `redirect_uri`, `state` and the PKCE challenge. */
  extraParameters: Record<string, string>;
}

export type SignInResult =
  | { status: "success"; code: string; codeVerifier: string }
  | { status: "cancelled" }
  /** `errorCode` is the redirect's `error` parameter, or "state_mismatch". */
  | { status: "error"; errorCode: string };

export interface SignInBrowser {
  /** Closing the browser and `error=access_denied` both count as cancelled. */
  requestAuthorization(request: SignInRequest): Promise<SignInResult>;
}

/** Maps the redirect's `error` parameter to a result. */
export function mapSignInError(errorCode: string): SignInResult {
  return errorCode === "access_denied"
    ? { status: "cancelled" }
    : { status: "error", errorCode };
}
