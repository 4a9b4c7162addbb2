import type { Clock } from "../platform/clock";

/**
 * One minute less than the server's 15. It is counted from receipt, because
 * comparing `expiresAt` with a device clock that is wrong would renew forever.
 */
const RENEWAL_AGE_MS = 14 * 60_000;

export interface AccessTokens {
  /** Renews first if there is no token or it is about to expire. */
  getToken(): Promise<string>;
  /** Forgets `token`, unless a renewal has already replaced it. */
  discardToken(token: string): void;
}

/** Keeps the access token in memory, and runs one renewal at a time. */
export function createAccessTokens(
  clock: Clock,
  renewToken: () => Promise<string>,
  initialToken: string | null,
): AccessTokens {
  let currentToken = initialToken;
  let receivedAt = clock.getWallTime();
  let renewal: Promise<string> | null = null;

  async function runRenewal(): Promise<string> {
    currentToken = await renewToken();
    receivedAt = clock.getWallTime();
    return currentToken;
  }

  return {
    async getToken() {
      const ageMs = clock.getWallTime() - receivedAt;
      if (currentToken && ageMs < RENEWAL_AGE_MS) return currentToken;
      renewal ??= runRenewal().finally(() => {
        renewal = null;
      });
      return renewal;
    },
    discardToken(token) {
      if (token === currentToken) currentToken = null;
    },
  };
}
