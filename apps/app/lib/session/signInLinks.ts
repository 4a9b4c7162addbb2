/**
 * Android gives the sign-in redirect to the router as well as to the browser
 * session, and the eID app returns through the same link without parameters.
 */
export function isSignInLink(url: string): boolean {
  return /^(?:[\w.+-]+:)?\/{0,3}sign-in(?:[/?#]|$)/.test(url);
}
