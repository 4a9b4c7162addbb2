import type { z } from "zod";

import type {
  sessionRequestSchema,
  sessionSchema,
} from "../api/auth/schemas.js";
import type { Context } from "../context.js";
import type { Database } from "../db/database.js";
import {
  insertDevice,
  lockDevice,
  updateDevice,
} from "../db/repositories/devices.js";
import {
  findActiveSessionId,
  insertSession,
  revokeDeviceSessions,
} from "../db/repositories/sessions.js";
import { disconnectDevice } from "../devices/deviceState.js";
import type { Caller } from "./access.js";
import { issueAccessToken } from "./accessTokens.js";
import { describeUser } from "./profile.js";
import { issueRefreshToken } from "./refreshTokens.js";
import { generateSecret, hashSecret } from "./secrets.js";
import { redeemSignInCode } from "./signInCodes.js";

type SessionRequest = z.output<typeof sessionRequestSchema>;

interface DeviceCredentials {
  deviceId: string;
  deviceSecret: string;
}

/** The secret is kept, so that a lost response leaves the device its credentials. */
async function reuseDevice(
  transaction: Database,
  userId: string,
  { device, deviceId, deviceSecret }: SessionRequest,
  now: Date,
): Promise<DeviceCredentials | null> {
  if (!deviceId || !deviceSecret) return null;
  const stored = await lockDevice(transaction, deviceId);
  const isReusable =
    stored?.secretHash === hashSecret(deviceSecret) &&
    stored.userId === userId &&
    !stored.blockedAt;
  if (!isReusable) return null;

  await revokeDeviceSessions(transaction, deviceId, now);
  await updateDevice(transaction, deviceId, {
    ...device,
    lastUsedAt: now,
    wipedAt: null,
  });
  return { deviceId, deviceSecret };
}

async function addDevice(
  transaction: Database,
  userId: string,
  { device }: SessionRequest,
  now: Date,
): Promise<DeviceCredentials> {
  const deviceSecret = generateSecret();
  const deviceId = await insertDevice(transaction, {
    ...device,
    userId,
    secretHash: hashSecret(deviceSecret),
    registeredAt: now,
    lastUsedAt: now,
  });
  return { deviceId, deviceSecret };
}

export function createSession(
  context: Context,
  request: SessionRequest,
): Promise<z.output<typeof sessionSchema>> {
  const now = context.getCurrentTime();
  const { code, codeVerifier, device } = request;
  return context.db.transaction().execute(async (transaction) => {
    const user = await redeemSignInCode(
      transaction,
      { client: "app", code, codeVerifier, deviceName: device.name },
      now,
    );
    const credentials =
      (await reuseDevice(transaction, user.id, request, now)) ??
      (await addDevice(transaction, user.id, request, now));
    const sessionId = await insertSession(
      transaction,
      credentials.deviceId,
      now,
    );
    return {
      ...issueAccessToken(context, sessionId),
      refreshToken: await issueRefreshToken(transaction, sessionId, null, now),
      ...credentials,
      user: describeUser(user, now),
    };
  });
}

export function endSession(
  context: Context,
  { deviceId, sessionId }: Caller,
): Promise<void> {
  return context.db.transaction().execute(async (transaction) => {
    await lockDevice(transaction, deviceId);
    // A sign-in may have replaced the session since the access check.
    if ((await findActiveSessionId(transaction, deviceId)) !== sessionId) {
      return;
    }
    await disconnectDevice(transaction, deviceId, context.getCurrentTime());
  });
}
