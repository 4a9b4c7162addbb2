// The MeMo elements that Kuvert reads. Others are ignored.
import { z } from "zod";

import { idSchema } from "../../api/commonSchemas.js";
import {
  businessNumberSchema,
  dateSchema,
  dateTimeSchema,
  decodedContentSchema,
  lineSchema,
  nationalIdSchema,
  referenceSchema,
  requiredLineSchema,
} from "../fieldSchemas.js";
import { DELIVERY_LIMITS } from "../limits.js";

const tokenSchema = z.string().trim();

/** An empty element counts as absent. */
function createOptionalSchema<Value>(
  schema: z.ZodType<Value, string>,
): z.ZodType<Value | undefined> {
  return tokenSchema
    .transform((text) => text || undefined)
    .pipe(schema.optional())
    .optional();
}

const booleanSchema = createOptionalSchema(
  z.stringbool({ truthy: ["true", "1"], falsy: ["false", "0"] }),
);

// xs:date may carry an offset, but the day is always the Danish one.
const xmlDateSchema = z
  .string()
  .overwrite((text) => text.replace(/(Z|[+-]\d\d:\d\d)$/, ""))
  .pipe(dateSchema);

const recipientSchema = z.discriminatedUnion("idType", [
  z.object({
    idType: z.literal("CPR"),
    recipientID: nationalIdSchema,
    label: lineSchema.default(""),
  }),
  z.object({
    idType: z.literal("CVR"),
    recipientID: businessNumberSchema,
    label: lineSchema.default(""),
  }),
]);

const reservationSchema = z
  .object({
    abstract: lineSchema.default(""),
    location: lineSchema.default(""),
    startDateTime: dateTimeSchema,
    endDateTime: dateTimeSchema,
  })
  .refine(({ startDateTime, endDateTime }) => !(endDateTime < startDateTime), {
    path: ["endDateTime"],
    message: "must not be before startDateTime",
  });

const actionSchema = z.object({
  label: lineSchema.default(""),
  Reservation: reservationSchema.optional(),
  EntryPoint: z.object({ url: tokenSchema }).optional(),
});

const fileSchema = z.object({
  encodingFormat: lineSchema,
  filename: lineSchema,
  content: decodedContentSchema,
});

const documentSchema = z.object({
  File: z.array(fileSchema),
  Action: z.array(actionSchema).default([]),
});

export type MemoDocument = z.output<typeof documentSchema>;

export const memoTypeSchema = z.object({
  MessageHeader: z.object({ messageType: requiredLineSchema }),
});

export const memoSchema = z.object({
  MessageHeader: z.object({
    messageUUID: tokenSchema.pipe(idSchema),
    label: requiredLineSchema,
    reply: booleanSchema,
    replyByDateTime: createOptionalSchema(dateTimeSchema),
    doNotDeliverUntilDate: createOptionalSchema(xmlDateSchema),
    legalNotification: booleanSchema,
    Sender: z.object({
      senderID: businessNumberSchema,
      ContactPoint: referenceSchema.optional(),
    }),
    Recipient: recipientSchema,
    ReplyData: z
      .array(referenceSchema)
      .max(DELIVERY_LIMITS.actionMaxCount)
      .default([]),
  }),
  MessageBody: z.object({
    MainDocument: documentSchema,
    AdditionalDocument: z.array(documentSchema).default([]),
    TechnicalDocument: z.array(documentSchema).default([]),
  }),
});

export type Memo = z.output<typeof memoSchema>;
