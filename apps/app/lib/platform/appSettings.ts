export interface AppSettings {
  /** The server's base URL, without a trailing slash. */
  apiUrl: string;
  appVersion: string;
  /** Where the server redirects to after sign-in. It must be allow-listed. */
  signInRedirectUri: string;
}
