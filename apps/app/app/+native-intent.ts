import { isSignInLink } from "../lib/session/signInLinks";

/** Returning null makes the router ignore the link. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return isSignInLink(path) ? null : path;
}
