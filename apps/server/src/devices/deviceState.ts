import type { Context } from "../context.js";
import type { Database } from "../db/database.js";
import type { AuditEventType } from "../db/generated/schema.js";
import { insertAuditEvent } from "../db/repositories/auditEvents.js";
import {
  type DeviceRow,
  lockDevice,
  selectDevices,
  updateDevice,
} from "../db/repositories/devices.js";
import { revokeDeviceSessions } from "../db/repositories/sessions.js";
import { getUser } from "../db/repositories/users.js";
import { ApiError } from "../errors/ApiError.js";

/** Ends the device's session and its notifications. Needs the device lock. */
export async function disconnectDevice(
  transaction: Database,
  deviceId: string,
  now: Date,
): Promise<void> {
  await revokeDeviceSessions(transaction, deviceId, now);
  await updateDevice(transaction, deviceId, { pushToken: null });
}

async function recordDeviceEvent(
  transaction: Database,
  device: DeviceRow,
  event: { type: AuditEventType; actorUserId: string | null; createdAt: Date },
): Promise<void> {
  const { mailboxId } = await getUser(transaction, device.userId);
  await insertAuditEvent(transaction, {
    ...event,
    mailboxId,
    details: { deviceName: device.name },
  });
}

/** A block is permanent, and a second one changes nothing. `actorUserId` is null for an operator. */
export function blockDevice(
  context: Context,
  deviceId: string,
  actorUserId: string | null,
): Promise<DeviceRow> {
  const now = context.getCurrentTime();
  return context.db.transaction().execute(async (transaction) => {
    const device = await lockDevice(transaction, deviceId);
    if (!device) {
      throw new ApiError("device_not_found", "No device has this id.");
    }
    if (device.blockedAt) return device;

    await updateDevice(transaction, deviceId, { blockedAt: now });
    await disconnectDevice(transaction, deviceId, now);
    await recordDeviceEvent(transaction, device, {
      type: "device_blocked",
      actorUserId,
      createdAt: now,
    });
    return { ...device, blockedAt: now };
  });
}

/** Returns the devices that it blocked. */
export async function blockAllDevices(
  context: Context,
  userId: string,
  actorUserId: string | null,
): Promise<DeviceRow[]> {
  const blockedDevices = [];
  for (const device of await selectDevices(context.db, userId)) {
    if (!device.blockedAt) {
      blockedDevices.push(await blockDevice(context, device.id, actorUserId));
    }
  }
  return blockedDevices;
}

/** A repeated confirmation keeps the first time. */
export function confirmWipe(context: Context, deviceId: string): Promise<void> {
  const now = context.getCurrentTime();
  return context.db.transaction().execute(async (transaction) => {
    const device = await lockDevice(transaction, deviceId);
    if (!device || device.wipedAt) return;

    await updateDevice(transaction, deviceId, { wipedAt: now });
    await disconnectDevice(transaction, deviceId, now);
    if (device.blockedAt) {
      await recordDeviceEvent(transaction, device, {
        type: "device_wiped",
        actorUserId: device.userId,
        createdAt: now,
      });
    }
  });
}
