import { z } from "zod";

import { idSchema, timestampSchema } from "../commonSchemas.js";
import { deviceDescriptionSchema } from "../devices/schemas.js";

const secretSchema = z.string().min(1).max(512);

export const eidMethodSchema = z
  .enum(["current", "legacy"])
  .meta({ id: "EidMethod" });

export const serviceInfoSchema = z
  .object({
    eidMethods: z.array(eidMethodSchema),
    supportPhone: z.string(),
    portalUrl: z.url(),
  })
  .meta({ id: "ServiceInfo" });

export const userSchema = z
  .object({
    id: idSchema,
    mailboxId: idSchema.describe("The user's own mailbox."),
    name: z.string(),
    birthDate: z.iso.date(),
    isMinor: z.boolean().describe("Under 15 today, in Europe/Copenhagen."),
    eidMethod: eidMethodSchema,
    lastLoginAt: timestampSchema,
  })
  .meta({ id: "User" });

export const authorizeQuerySchema = z.object({
  redirect_uri: z.string().max(2000),
  state: z.string().regex(/^[\x20-\x7e]{1,512}$/),
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal("S256"),
  method: eidMethodSchema.default("current"),
  ui_locales: z.string().max(35).optional(),
});

export const callbackQuerySchema = z.object({ state: secretSchema });

const deviceCredentialsShape = {
  deviceId: idSchema,
  deviceSecret: secretSchema,
};

export const sessionRequestSchema = z
  .object({
    code: secretSchema,
    codeVerifier: secretSchema,
    device: deviceDescriptionSchema,
    deviceId: idSchema
      .optional()
      .describe(
        "With deviceSecret: reuse this device if it is the user's and not blocked.",
      ),
    deviceSecret: secretSchema.optional(),
  })
  .meta({ id: "SessionRequest" });

export const refreshRequestSchema = z
  .object({ refreshToken: secretSchema, ...deviceCredentialsShape })
  .meta({ id: "RefreshRequest" });

export const tokensSchema = z
  .object({
    accessToken: z.string(),
    refreshToken: z.string(),
    expiresAt: timestampSchema,
  })
  .meta({ id: "Tokens" });

export const sessionSchema = z
  .object({
    ...tokensSchema.shape,
    ...deviceCredentialsShape,
    user: userSchema,
  })
  .meta({ id: "Session" });
