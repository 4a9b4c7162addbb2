import type { Request, Response } from "express";

import type { Config } from "../config.js";

type CookieName = "session" | "sign-in" | "language";

export interface Cookies {
  get(name: CookieName): string | undefined;
  set(name: CookieName, value: string): void;
  clear(name: CookieName): void;
}

/** No cookie has an expiry date, so closing the browser removes them all. */
export function createCookies(
  config: Config,
  request: Request,
  response: Response,
): Cookies {
  const secure = config.publicUrl.startsWith("https:");
  // With `__Host-` a sibling subdomain cannot set the cookie.
  const prefix = secure ? "__Host-kuvert-" : "kuvert-";
  // Lax, because the return from the eID provider is a cross-site navigation.
  const options = { httpOnly: true, secure, sameSite: "lax" } as const;
  return {
    get(name) {
      const value: unknown = request.cookies?.[prefix + name];
      return typeof value === "string" ? value : undefined;
    },
    set: (name, value) => response.cookie(prefix + name, value, options),
    clear: (name) => response.clearCookie(prefix + name, options),
  };
}
