/** Keys in the secure store. A wipe deletes every one of them. */
export const SECURE_KEYS = {
  cacheKey: "cacheKey",
  refreshToken: "refreshToken",
  pinVerifier: "pinVerifier",
  pinAttemptCount: "pinAttemptCount",
  deviceCredentials: "deviceCredentials",
  userId: "userId",
} as const;

/** In the secure store: the credentials that still have to confirm a wipe. */
export const UNCONFIRMED_WIPES_KEY = "unconfirmedWipes";

/** Keys in the unencrypted store, which an uninstall removes. */
export const PLAIN_KEYS = {
  isInstalled: "isInstalled",
  wipePending: "wipePending",
  /** Lets a launch choose Unlock without reading the refresh token. */
  hasSession: "hasSession",
  signedOutReason: "signedOutReason",
  isBiometricsEnabled: "isBiometricsEnabled",
} as const;

/** Keys in the user's encrypted store. */
export const USER_KEYS = {
  user: "session.user",
  hasSeenMinorNotice: "session.hasSeenMinorNotice",
} as const;
