import type { Context } from "../context.js";
import type { Database } from "../db/database.js";
import type { SignInClient } from "../db/generated/schema.js";
import { insertAuditEvent } from "../db/repositories/auditEvents.js";
import {
  insertSignInCode,
  type SignInAttemptRow,
  takeSignInCode,
} from "../db/repositories/signIns.js";
import { updateUser, type UserRow } from "../db/repositories/users.js";
import { ApiError } from "../errors/ApiError.js";
import { addDuration, MINUTE_MS } from "../time.js";
import { type Identity, saveIdentity } from "./identity.js";
import { generateSecret, hashSecret } from "./secrets.js";

const CODE_LIFETIME_MS = 2 * MINUTE_MS;

interface Redemption {
  client: SignInClient;
  code: string;
  codeVerifier: string;
  deviceName?: string;
}

export async function issueSignInCode(
  context: Context,
  attempt: SignInAttemptRow,
  identity: Identity,
): Promise<string> {
  const code = generateSecret();
  await context.db.transaction().execute(async (transaction) => {
    const user = await saveIdentity(transaction, context.config, identity);
    await insertSignInCode(transaction, {
      codeHash: hashSecret(code),
      client: attempt.client,
      codeChallenge: attempt.clientCodeChallenge,
      userId: user.id,
      eidMethod: identity.eidMethod,
      expiresAt: addDuration(context.getCurrentTime(), CODE_LIFETIME_MS),
    });
  });
  return code;
}

/** Uses up the code and records the sign-in. Pass the transaction that creates the session. */
export async function redeemSignInCode(
  transaction: Database,
  { client, code, codeVerifier, deviceName }: Redemption,
  now: Date,
): Promise<UserRow> {
  // hashSecret is PKCE's S256: SHA-256 in base64url.
  const redeemed = await takeSignInCode(
    transaction,
    {
      client,
      codeHash: hashSecret(code),
      codeChallenge: hashSecret(codeVerifier),
    },
    now,
  );
  if (!redeemed) {
    throw new ApiError(
      "sign_in_expired",
      "`code` is unknown, used or expired, or `codeVerifier` does not match it.",
    );
  }
  const { userId, eidMethod } = redeemed;
  const user = await updateUser(transaction, userId, {
    eidMethod,
    lastLoginAt: now,
  });
  await insertAuditEvent(transaction, {
    mailboxId: user.mailboxId,
    type: "signed_in",
    actorUserId: userId,
    details: { eidMethod, deviceName },
    createdAt: now,
  });
  return user;
}
