import type { Database } from "../database.js";

/** rate-limiter-flexible writes `expire` in milliseconds, from the system clock. */
export async function deleteExpiredRateLimits(db: Database): Promise<void> {
  await db
    .deleteFrom("rateLimits")
    .where("expire", "<", String(Date.now()))
    .execute();
}
