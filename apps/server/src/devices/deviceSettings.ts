import type { z } from "zod";

import type { deviceSettingsSchema } from "../api/devices/schemas.js";
import type { Caller } from "../auth/access.js";
import type { Context } from "../context.js";
import {
  claimPushToken,
  lockDevice,
  updateDevice,
} from "../db/repositories/devices.js";
import { findActiveSessionId } from "../db/repositories/sessions.js";
import { ApiError } from "../errors/ApiError.js";
import { consumeRateLimit, type RateLimit } from "../rateLimit.js";

const DEVICE_LIMIT: RateLimit = {
  name: "device settings",
  maxCount: 300,
  windowSeconds: 600,
};

export async function saveDeviceSettings(
  context: Context,
  { deviceId, sessionId }: Caller,
  settings: z.output<typeof deviceSettingsSchema>,
): Promise<void> {
  await consumeRateLimit(context, DEVICE_LIMIT, deviceId);
  await context.db.transaction().execute(async (transaction) => {
    if (settings.pushToken) {
      await claimPushToken(transaction, deviceId, settings.pushToken);
    }
    await lockDevice(transaction, deviceId);
    // A block or sign-out since the access check must not get its push token back.
    if ((await findActiveSessionId(transaction, deviceId)) !== sessionId) {
      throw new ApiError("session_revoked", "The session has ended.");
    }
    await updateDevice(transaction, deviceId, settings);
  });
}
