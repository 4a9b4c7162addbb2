import { z } from "zod";

import { Base64Decoder } from "../../delivery/base64.js";
import type { Delivery } from "../../delivery/delivery.js";
import {
  businessNumberSchema,
  dateSchema,
  dateTimeSchema,
  decodedContentSchema,
  httpsUrlSchema,
  limitInputLength,
  lineSchema,
  nationalIdSchema,
  referenceSchema,
  requiredLineSchema,
} from "../../delivery/fieldSchemas.js";
import { DELIVERY_LIMITS } from "../../delivery/limits.js";
import { LIMITS } from "../../limits.js";
import { createTextSchema, idSchema } from "../commonSchemas.js";

const { actionMaxCount, bodyMaxCharacters, fileMaxCount } = DELIVERY_LIMITS;

/** Many serializers write null for a value that is absent. */
function createOptionalTextSchema(
  schema: z.ZodType<string>,
): z.ZodType<string> {
  return schema.nullish().transform((text) => text ?? "");
}

const recipientNameSchema = createOptionalTextSchema(lineSchema).describe(
  "Names a mailbox that this delivery creates.",
);

const recipientSchema = z.discriminatedUnion("type", [
  z.strictObject({
    type: z.literal("person"),
    identifier: nationalIdSchema,
    name: recipientNameSchema,
  }),
  z.strictObject({
    type: z.literal("business"),
    identifier: businessNumberSchema,
    name: recipientNameSchema,
  }),
]);

const fileSchema = z.strictObject({
  role: z.enum(["main", "additional", "technical"]).default("additional"),
  fileName: requiredLineSchema,
  mimeType: requiredLineSchema,
  content: z
    .string()
    .meta({ contentEncoding: "base64" })
    .transform((text) => new Base64Decoder().write(text).end())
    .pipe(decodedContentSchema),
});

const appointmentSchema = z
  .strictObject({
    title: requiredLineSchema,
    start: dateTimeSchema,
    end: dateTimeSchema,
    location: createOptionalTextSchema(lineSchema),
  })
  .refine(({ start, end }) => !(end < start), {
    path: ["end"],
    message: "must not be before start",
  });

const actionLinkSchema = z.strictObject({
  label: requiredLineSchema,
  url: httpsUrlSchema,
});

// Strict, because a misspelt `legalNotification` must not pass unnoticed.
export const deliverySchema = z
  .strictObject({
    messageUUID: idSchema.describe("The authority's idempotency key."),
    recipient: recipientSchema,
    subject: requiredLineSchema,
    body: createOptionalTextSchema(
      limitInputLength(createTextSchema(bodyMaxCharacters), bodyMaxCharacters),
    ).describe("Plain text. Required unless a file has the role main."),
    files: z.array(fileSchema).max(fileMaxCount).default([]),
    appointments: z.array(appointmentSchema).max(actionMaxCount).default([]),
    actionLinks: z.array(actionLinkSchema).max(actionMaxCount).default([]),
    replyAllowed: z.boolean().default(false),
    replyDeadline: dateTimeSchema.nullish(),
    doNotDeliverUntilDate: dateSchema.nullish(),
    legalNotification: z.boolean().default(false),
    inReplyTo: idSchema
      .nullish()
      .describe("The messageId of the inbox entry that this message answers."),
    contactPoint: referenceSchema.optional(),
    replyData: z.array(referenceSchema).max(actionMaxCount).default([]),
  })
  .refine(
    ({ body, files }) =>
      body !== "" || files.some(({ role }) => role === "main"),
    {
      path: ["body"],
      message: 'is required unless a file has the role "main"',
      params: { code: "required" },
    },
  )
  .transform(({ inReplyTo, doNotDeliverUntilDate, ...fields }): Delivery => ({
    ...fields,
    replyDeadline: fields.replyDeadline ?? null,
    doNotDeliverUntil: doNotDeliverUntilDate ?? null,
    referencedMessageIds: inReplyTo ? [inReplyTo] : [],
    contactPoint: fields.contactPoint ?? null,
  }));

export const memoDocumentSchema = z
  .string()
  .describe("A MeMo 1.1 or 1.2 document.");

export const inboxQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,18}$/, "must be the nextCursor of an earlier page")
    .optional(),
  limit: z.coerce.number().int().min(1).max(LIMITS.pageMaxSize).default(50),
});
