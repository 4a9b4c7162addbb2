import { z } from "zod";

import {
  createLineSchema,
  idSchema,
  languageSchema,
  timestampSchema,
} from "../commonSchemas.js";

export const deviceDescriptionSchema = z
  .object({
    name: createLineSchema(100).min(1),
    platform: z.enum(["ios", "android"]),
    formFactor: z.enum(["phone", "tablet"]),
  })
  .meta({ id: "DeviceDescription" });

export const deviceSchema = z
  .object({
    id: idSchema,
    ...deviceDescriptionSchema.shape,
    blocked: z.boolean(),
    registeredAt: timestampSchema,
    lastUsedAt: timestampSchema,
  })
  .meta({ id: "Device" });

export const deviceSettingsSchema = z
  .object({
    pushToken: z
      .string()
      .regex(/^[\x21-\x7e]{1,1024}$/)
      .nullable(),
    language: languageSchema,
    notificationsEnabled: z.boolean().default(true),
    remindersEnabled: z.boolean().default(true),
    mutedMailboxIds: z.array(idSchema).max(2000).default([]),
  })
  .meta({ id: "DeviceSettings" });

export const deviceStatusSchema = z
  .object({ blocked: z.boolean() })
  .meta({ id: "DeviceStatus" });
