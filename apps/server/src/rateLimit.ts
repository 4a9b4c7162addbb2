import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";

import type { Context } from "./context.js";
import { throwDatabaseError } from "./db/pool.js";
import { ApiError } from "./errors/ApiError.js";

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

function createLimiter(
  context: Context,
  limit: RateLimit,
): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: context.pool,
    storeType: "pool",
    tableName: "rate_limits",
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowSeconds,
  });
}

/**
 * Counts one attempt for `key` across all server processes, or throws
 * `rate_limited`. It takes a connection, so call it outside a transaction.
 */
export async function consumeRateLimit(
  context: Context,
  limit: RateLimit,
  key: string,
): Promise<void> {
  try {
    await createLimiter(context, limit).consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throwDatabaseError(rejection);
    throw new ApiError(
      "rate_limited",
      `The limit for ${limit.name} is ${limit.maxCount} in ${limit.windowSeconds} seconds.`,
      {
        retryAfterSeconds: Math.ceil(rejection.msBeforeNext / 1000),
      },
    );
  }
}

/** Takes back one attempt, for a limit that only counts failures. */
export async function refundRateLimit(
  context: Context,
  limit: RateLimit,
  key: string,
): Promise<void> {
  await createLimiter(context, limit).reward(key).catch(throwDatabaseError);
}
