import { type Insertable, sql } from "kysely";

import type { Database } from "../database.js";
import type { RefreshTokens } from "../generated/schema.js";

export async function insertSession(
  db: Database,
  deviceId: string,
  createdAt: Date,
): Promise<string> {
  const { id } = await db
    .insertInto("sessions")
    .values({ deviceId, createdAt })
    .returning("id")
    .executeTakeFirstOrThrow();
  return id;
}

/** A device has at most one: a sign-in revokes the one before. */
export async function findActiveSessionId(
  db: Database,
  deviceId: string,
): Promise<string | undefined> {
  const session = await db
    .selectFrom("sessions")
    .select("id")
    .where("deviceId", "=", deviceId)
    .where("revokedAt", "is", null)
    .executeTakeFirst();
  return session?.id;
}

/** Also deletes the revoked sessions' refresh tokens. */
export async function revokeDeviceSessions(
  db: Database,
  deviceId: string,
  now: Date,
): Promise<void> {
  await sql`
    with revoked as (
      update sessions set revoked_at = ${now}
      where device_id = ${deviceId} and revoked_at is null returning id
    )
    delete from refresh_tokens where session_id in (select id from revoked)`.execute(
    db,
  );
}

export async function insertRefreshToken(
  db: Database,
  token: Insertable<RefreshTokens>,
): Promise<void> {
  await db.insertInto("refreshTokens").values(token).execute();
}

export async function hasRefreshToken(
  db: Database,
  tokenHash: string,
  now: Date,
): Promise<boolean> {
  const token = await db
    .selectFrom("refreshTokens")
    .select("tokenHash")
    .where("tokenHash", "=", tokenHash)
    .where("expiresAt", ">", now)
    .executeTakeFirst();
  return token !== undefined;
}

/** Keeps only the used token and the newest `maxSuccessorCount` of its successors. */
export async function deleteSupersededRefreshTokens(
  db: Database,
  sessionId: string,
  usedTokenHash: string,
  maxSuccessorCount: number,
): Promise<void> {
  await sql`
    delete from refresh_tokens
    where session_id = ${sessionId} and token_hash <> ${usedTokenHash}
      and token_hash not in (
        select token_hash from refresh_tokens
        where session_id = ${sessionId} and parent_hash = ${usedTokenHash}
        order by sequence_number desc limit ${maxSuccessorCount})`.execute(db);
}

export async function deleteExpiredRefreshTokens(
  db: Database,
  now: Date,
): Promise<void> {
  await db.deleteFrom("refreshTokens").where("expiresAt", "<=", now).execute();
}
