import { z } from "zod";

import { uploadSchema } from "../attachments/schemas.js";
import { idSchema, timestampSchema } from "../commonSchemas.js";

export const deliveryReceiptSchema = z
  .object({
    transmissionId: idSchema,
    messageUUID: idSchema,
    messageId: idSchema,
    timeStamp: timestampSchema.describe(
      "When the delivery was first accepted.",
    ),
    receiptStatus: z.literal("COMPLETED"),
  })
  .meta({ id: "DeliveryReceipt" });

export type DeliveryReceipt = z.output<typeof deliveryReceiptSchema>;

export const inboxEntrySchema = z
  .object({
    id: idSchema,
    type: z
      .enum(["message", "service"])
      .describe("A user's message, or the opening of a legal notice."),
    messageId: idSchema.describe("The user's message, or the legal notice."),
    threadId: idSchema,
    createdAt: timestampSchema.describe("The time of sending or of service."),
    author: z
      .object({ name: z.string(), nationalId: z.string() })
      .describe("Who wrote the message, or who opened the legal notice."),
    onBehalfOf: z
      .object({
        type: z.enum(["person", "business"]),
        identifier: z.string(),
        name: z.string(),
      })
      .nullable()
      .describe("The mailbox's owner, if that is not the author."),
    subject: z.string(),
    topic: z.string().nullable(),
    body: z.string(),
    quote: z
      .object({
        kind: z.enum(["reply", "forward"]),
        senderName: z.string(),
        subject: z.string(),
        receivedAt: z.iso.datetime(),
        body: z.string(),
      })
      .nullable(),
    original: z
      .object({
        messageId: idSchema,
        messageUUID: idSchema,
        contactPoint: z.unknown(),
        replyData: z.array(z.unknown()),
      })
      .nullable()
      .describe("The authority's letter that was answered or served."),
    attachments: z.array(uploadSchema),
  })
  .meta({ id: "InboxEntry" });

export type InboxEntry = z.output<typeof inboxEntrySchema>;

export const acknowledgementSchema = z
  .object({ acknowledgedAt: timestampSchema })
  .meta({ id: "Acknowledgement" });
