import { generateSecret, hashSecret } from "../../apps/server/src/auth/secrets";
import type { Context } from "../../apps/server/src/context";
import {
  insertDevice,
  selectDevices,
} from "../../apps/server/src/db/repositories/devices";
import {
  blockDevice,
  confirmWipe,
} from "../../apps/server/src/devices/deviceState";
import { backdateContext, resolveTime } from "./relativeTime";

/** Gives a user without devices two active ones and one that was lost. */
export async function seedDevices(
  context: Context,
  userId: string,
): Promise<void> {
  const { db } = context;
  if ((await selectDevices(db, userId)).length > 0) return;

  const owner = { userId, secretHash: hashSecret(generateSecret()) };
  await insertDevice(db, {
    ...owner,
    name: "iPhone 16",
    platform: "ios",
    formFactor: "phone",
    registeredAt: resolveTime({ day: -313, time: "16:20" }),
    lastUsedAt: resolveTime({ day: -1, time: "08:15" }),
  });
  await insertDevice(db, {
    ...owner,
    name: "Galaxy Tab S10",
    platform: "android",
    formFactor: "tablet",
    registeredAt: resolveTime({ day: -215, time: "20:02" }),
    lastUsedAt: resolveTime({ day: -13, time: "21:40" }),
  });
  const lostDeviceId = await insertDevice(db, {
    ...owner,
    name: "Pixel 8",
    platform: "android",
    formFactor: "phone",
    registeredAt: resolveTime({ day: -640, time: "12:30" }),
    lastUsedAt: resolveTime({ day: -314, time: "17:45" }),
  });

  const blockedAt = resolveTime({ day: -314, time: "21:04" });
  const wipedAt = resolveTime({ day: -313, time: "07:12" });
  await blockDevice(backdateContext(context, blockedAt), lostDeviceId, userId);
  await confirmWipe(backdateContext(context, wipedAt), lostDeviceId);
}
