import type { AuthenticatedAuthority } from "../../db/repositories/credentials.js";
import { consumeRateLimit, type RateLimit } from "../../rateLimit.js";
import { type Guard, requireAuthority } from "../guards.js";

// 1,000 requests a second deliver a letter to five million people in 90 minutes.
const KEY_RATE_LIMIT: RateLimit = {
  name: "authority_requests",
  maxCount: 60_000,
  windowSeconds: 60,
};

export const requireRateLimitedAuthority: Guard<AuthenticatedAuthority> = {
  securityScheme: requireAuthority.securityScheme,
  async authenticate(context, request) {
    const authority = await requireAuthority.authenticate(context, request);
    await consumeRateLimit(context, KEY_RATE_LIMIT, authority.keyId);
    return authority;
  },
};
