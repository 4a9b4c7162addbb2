import type { Context } from "../context.js";
import { deleteExpiredRefreshTokens } from "../db/repositories/sessions.js";
import { deleteExpiredSignInCodes } from "../db/repositories/signIns.js";
import { deleteExpiredPortalSessions } from "./portalSessions.js";
import { deleteExpiredAttempts } from "./signIn.js";

/**
 * A device whose refresh token expires keeps its push token: a person who
 * rarely opens the app must still hear of new post.
 */
export async function deleteExpiredSignIns(context: Context): Promise<void> {
  const now = context.getCurrentTime();
  await deleteExpiredAttempts(context);
  await deleteExpiredSignInCodes(context.db, now);
  await deleteExpiredRefreshTokens(context.db, now);
  await deleteExpiredPortalSessions(context);
}
