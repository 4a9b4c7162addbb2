import type { Selectable } from "kysely";

import type { Database } from "../database.js";
import type { SignInAttempts, SignInCodes } from "../generated/schema.js";

export type SignInAttemptRow = Selectable<SignInAttempts>;
type SignInCodeRow = Selectable<SignInCodes>;

export async function insertSignInAttempt(
  db: Database,
  attempt: SignInAttemptRow,
): Promise<void> {
  await db.insertInto("signInAttempts").values(attempt).execute();
}

/** Deletes the attempt, so that of concurrent callers only one gets it. */
export function takeSignInAttempt(
  db: Database,
  stateHash: string,
  startedAfter: Date,
): Promise<SignInAttemptRow | undefined> {
  return db
    .deleteFrom("signInAttempts")
    .where("stateHash", "=", stateHash)
    .where("startedAt", ">", startedAfter)
    .returningAll()
    .executeTakeFirst();
}

export async function deleteOldSignInAttempts(
  db: Database,
  startedBefore: Date,
): Promise<void> {
  await db
    .deleteFrom("signInAttempts")
    .where("startedAt", "<=", startedBefore)
    .execute();
}

export async function insertSignInCode(
  db: Database,
  code: SignInCodeRow,
): Promise<void> {
  await db.insertInto("signInCodes").values(code).execute();
}

/** Deletes the code, so that of concurrent callers only one gets it. */
export function takeSignInCode(
  db: Database,
  {
    codeHash,
    codeChallenge,
    client,
  }: Pick<SignInCodeRow, "codeHash" | "codeChallenge" | "client">,
  now: Date,
): Promise<SignInCodeRow | undefined> {
  return db
    .deleteFrom("signInCodes")
    .where("codeHash", "=", codeHash)
    .where("codeChallenge", "=", codeChallenge)
    .where("client", "=", client)
    .where("expiresAt", ">", now)
    .returningAll()
    .executeTakeFirst();
}

export async function deleteExpiredSignInCodes(
  db: Database,
  now: Date,
): Promise<void> {
  await db.deleteFrom("signInCodes").where("expiresAt", "<=", now).execute();
}
