import { type Insertable, type Selectable, sql, type Updateable } from "kysely";

import type { Database } from "../database.js";
import type { Devices } from "../generated/schema.js";

export type DeviceRow = Selectable<Devices>;

export type AuthenticatedDevice = Pick<
  DeviceRow,
  "id" | "userId" | "blockedAt"
>;

export function findDeviceBySecretHash(
  db: Database,
  deviceId: string,
  secretHash: string,
): Promise<AuthenticatedDevice | undefined> {
  return db
    .selectFrom("devices")
    .select(["id", "userId", "blockedAt"])
    .where("id", "=", deviceId)
    .where("secretHash", "=", secretHash)
    .executeTakeFirst();
}

export async function insertDevice(
  db: Database,
  device: Insertable<Devices>,
): Promise<string> {
  const { id } = await db
    .insertInto("devices")
    .values(device)
    .returning("id")
    .executeTakeFirstOrThrow();
  return id;
}

export async function updateDevice(
  db: Database,
  deviceId: string,
  changes: Updateable<Devices>,
): Promise<void> {
  await db
    .updateTable("devices")
    .set(changes)
    .where("id", "=", deviceId)
    .execute();
}

/** Every change to a device, its sessions or its refresh tokens takes this lock first. */
export function lockDevice(
  transaction: Database,
  deviceId: string,
): Promise<DeviceRow | undefined> {
  return transaction
    .selectFrom("devices")
    .selectAll()
    .where("id", "=", deviceId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/**
 * Most recently used first. A device that signed out and erased its data is left
 * out: it has dropped its credentials, and its next sign-in adds a new row.
 */
export function selectDevices(
  db: Database,
  userId: string,
): Promise<DeviceRow[]> {
  return db
    .selectFrom("devices")
    .selectAll()
    .where("userId", "=", userId)
    .where(sql<boolean>`(wiped_at is null or blocked_at is not null)`)
    .orderBy("lastUsedAt", "desc")
    .orderBy("id")
    .execute();
}

/** Takes `pushToken` from any other device, and reserves it until the commit. */
export async function claimPushToken(
  transaction: Database,
  deviceId: string,
  pushToken: string,
): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${pushToken}, 0))`.execute(
    transaction,
  );
  await transaction
    .updateTable("devices")
    .set({ pushToken: null })
    .where("pushToken", "=", pushToken)
    .where("id", "<>", deviceId)
    .execute();
}
