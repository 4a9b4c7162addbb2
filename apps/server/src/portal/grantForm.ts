import { z } from "zod";

import type { Context } from "../context.js";
import type { PortalUser } from "../db/repositories/portalSessions.js";
import { ApiError } from "../errors/ApiError.js";
import { parseEndDate } from "../grants/endDate.js";
import { grantAccess } from "../grants/grants.js";
import { findPerson } from "../grants/people.js";
import {
  consumeRateLimit,
  type RateLimit,
  refundRateLimit,
} from "../rateLimit.js";
import { normalizeNationalId } from "../text/identifiers.js";
import type { PortalText } from "./text/index.js";

// Without it the form would confirm guessed pairs of national ID and name.
const MISS_LIMIT: RateLimit = {
  name: "grant lookups",
  maxCount: 10,
  windowSeconds: 3600,
};

const fieldSchema = z.string().catch("");

export const grantFormSchema = z.object({
  nationalId: fieldSchema,
  name: fieldSchema,
  endDate: fieldSchema,
});

export type GrantForm = z.output<typeof grantFormSchema>;

export type GrantFormErrors = Partial<
  Record<keyof GrantForm | "form", keyof PortalText["access"]["errors"]>
>;

async function isWithinMissLimit(
  context: Context,
  userId: string,
): Promise<boolean> {
  try {
    await consumeRateLimit(context, MISS_LIMIT, userId);
    return true;
  } catch (error) {
    if (error instanceof ApiError && error.code === "rate_limited") {
      return false;
    }
    throw error;
  }
}

/** Grants reading access to the user's own mailbox. Returns null on success. */
export async function submitGrantForm(
  context: Context,
  user: PortalUser,
  form: GrantForm,
): Promise<GrantFormErrors | null> {
  const nationalId = normalizeNationalId(form.nationalId);
  const expiresAt = parseEndDate(form.endDate, context.getCurrentTime());
  const errors: GrantFormErrors = {};
  if (!nationalId) errors.nationalId = "invalidNationalId";
  if (!form.name.trim()) errors.name = "missingName";
  if (form.endDate.trim() && !expiresAt) errors.endDate = "invalidEndDate";
  if (!nationalId || errors.name || errors.endDate) return errors;

  if (!(await isWithinMissLimit(context, user.id))) {
    return { form: "tooManyAttempts" };
  }
  const grantee = await findPerson(context, { nationalId, name: form.name });
  if (!grantee) return { form: "unknownPerson" };
  await refundRateLimit(context, MISS_LIMIT, user.id);
  if (grantee.id === user.id) return { nationalId: "ownNationalId" };

  await grantAccess(context, {
    mailboxId: user.mailboxId,
    granteeUserId: grantee.id,
    accessLevel: "read",
    expiresAt,
    actorUserId: user.id,
  });
  return null;
}
