import type { z } from "zod";

import type {
  refreshRequestSchema,
  tokensSchema,
} from "../api/auth/schemas.js";
import type { Context } from "../context.js";
import type { Database } from "../db/database.js";
import {
  findDeviceBySecretHash,
  lockDevice,
  updateDevice,
} from "../db/repositories/devices.js";
import {
  deleteSupersededRefreshTokens,
  findActiveSessionId,
  hasRefreshToken,
  insertRefreshToken,
} from "../db/repositories/sessions.js";
import { disconnectDevice } from "../devices/deviceState.js";
import { ApiError } from "../errors/ApiError.js";
import { consumeRateLimit, type RateLimit } from "../rateLimit.js";
import { addDuration, DAY_MS } from "../time.js";
import { issueAccessToken } from "./accessTokens.js";
import { generateSecret, hashSecret } from "./secrets.js";

const IDLE_LIFETIME_MS = 180 * DAY_MS;
const MAX_SUCCESSOR_COUNT = 50;
const DEVICE_LIMIT: RateLimit = {
  name: "renewals",
  maxCount: 120,
  windowSeconds: 600,
};

/**
 * The token starts with its session's id. That identifies a superseded token
 * without a stored row for it.
 */
export async function issueRefreshToken(
  transaction: Database,
  sessionId: string,
  parentHash: string | null,
  now: Date,
): Promise<string> {
  const refreshToken = `${sessionId}.${generateSecret()}`;
  await insertRefreshToken(transaction, {
    tokenHash: hashSecret(refreshToken),
    sessionId,
    parentHash,
    expiresAt: addDuration(now, IDLE_LIFETIME_MS),
  });
  return refreshToken;
}

function assertNotBlocked(
  device: { blockedAt: Date | null } | undefined,
): void {
  if (device?.blockedAt) {
    throw new ApiError("device_blocked", "This device is blocked.");
  }
}

/** Returns null for a refused token, because throwing would roll back the revocation. */
async function rotateRefreshToken(
  transaction: Database,
  deviceId: string,
  usedToken: string,
  now: Date,
): Promise<{ sessionId: string; refreshToken: string } | null> {
  assertNotBlocked(await lockDevice(transaction, deviceId));
  const sessionId = await findActiveSessionId(transaction, deviceId);
  if (!sessionId || !usedToken.startsWith(`${sessionId}.`)) return null;

  const usedHash = hashSecret(usedToken);
  if (!(await hasRefreshToken(transaction, usedHash, now))) {
    await disconnectDevice(transaction, deviceId, now);
    return null;
  }
  const refreshToken = await issueRefreshToken(
    transaction,
    sessionId,
    usedHash,
    now,
  );
  await deleteSupersededRefreshTokens(
    transaction,
    sessionId,
    usedHash,
    MAX_SUCCESSOR_COUNT,
  );
  await updateDevice(transaction, deviceId, { lastUsedAt: now });
  return { sessionId, refreshToken };
}

/**
 * A token stays usable until one of its successors is used, so a lost response
 * can be repeated. Use of a superseded or expired token revokes the session.
 */
export async function refreshSession(
  context: Context,
  {
    refreshToken,
    deviceId,
    deviceSecret,
  }: z.output<typeof refreshRequestSchema>,
): Promise<z.output<typeof tokensSchema>> {
  const device = await findDeviceBySecretHash(
    context.db,
    deviceId,
    hashSecret(deviceSecret),
  );
  if (!device) {
    throw new ApiError(
      "session_revoked",
      "No device has this deviceId and deviceSecret.",
    );
  }
  assertNotBlocked(device);
  await consumeRateLimit(context, DEVICE_LIMIT, deviceId);

  const rotated = await context.db
    .transaction()
    .execute((transaction) =>
      rotateRefreshToken(
        transaction,
        deviceId,
        refreshToken,
        context.getCurrentTime(),
      ),
    );
  if (!rotated) {
    throw new ApiError(
      "session_revoked",
      "refreshToken is superseded, expired or revoked.",
    );
  }
  return {
    ...issueAccessToken(context, rotated.sessionId),
    refreshToken: rotated.refreshToken,
  };
}
