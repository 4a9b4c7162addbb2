import type { Sector } from "../../api/commonSchemas.js";
import type { Database } from "../database.js";

export interface AuthenticatedDevice {
  id: string;
  userId: string;
  blockedAt: Date | null;
}

export interface AuthenticatedAuthority {
  id: string;
  name: string;
  sector: Sector;
  keyId: string;
}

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

export function findAuthorityByKeyHash(
  db: Database,
  keyHash: string,
): Promise<AuthenticatedAuthority | undefined> {
  return db
    .selectFrom("authorityKeys")
    .innerJoin("authorities", "authorities.id", "authorityKeys.authorityId")
    .select(["authorities.id", "name", "sector", "authorityKeys.id as keyId"])
    .where("keyHash", "=", keyHash)
    .where("revokedAt", "is", null)
    .where("disabledAt", "is", null)
    .executeTakeFirst();
}
