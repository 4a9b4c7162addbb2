import { hashSecret } from "../../auth/secrets.js";
import {
  type AuthenticatedAuthority,
  findAuthorityByKeyHash,
} from "../../db/repositories/authorityKeys.js";
import { ApiError } from "../../errors/ApiError.js";
import { consumeRateLimit, type RateLimit } from "../../rateLimit.js";
import { getBearerToken, type Guard } from "../guards.js";

// 1,000 requests a second deliver a letter to five million people in 90 minutes.
const KEY_RATE_LIMIT: RateLimit = {
  name: "authority requests",
  maxCount: 60_000,
  windowSeconds: 60,
};

export const requireAuthority: Guard<AuthenticatedAuthority> = {
  securityScheme: "authorityKey",
  async authenticateRequest(context, request) {
    const authority = await findAuthorityByKeyHash(
      context.db,
      hashSecret(getBearerToken(request)),
    );
    if (!authority) {
      throw new ApiError(
        "api_key_invalid",
        "The bearer token is not an active API key of an authority in the directory.",
      );
    }
    await consumeRateLimit(context, KEY_RATE_LIMIT, authority.keyId);
    return authority;
  },
};
