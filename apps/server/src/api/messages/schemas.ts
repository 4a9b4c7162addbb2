import { z } from "zod";

import { attachmentSchema } from "../attachments/schemas.js";
import { idSchema, sectorSchema, timestampSchema } from "../commonSchemas.js";

export const recipientTypeSchema = z
  .enum(["person", "business", "authority"])
  .meta({ id: "RecipientType" });

const recipientSchema = z
  .object({
    type: recipientTypeSchema,
    identifier: z
      .string()
      .describe(
        "Outside a draft, the last four digits of a national ID are masked.",
      ),
    displayName: z.string(),
  })
  .meta({ id: "Recipient" });

export const messageHeaderSchema = z
  .object({
    id: idSchema,
    mailboxId: idSchema,
    folderId: idSchema,
    threadId: idSchema,
    direction: z.enum(["in", "out"]),
    status: z.enum(["draft", "sent", "received"]),
    senderId: z
      .string()
      .describe("The authority's id; for an outgoing message, the mailbox's."),
    senderName: z.string(),
    recipientName: z
      .string()
      .describe("Empty for a draft without a recipient."),
    sector: z
      .union([sectorSchema, z.null()])
      .describe("Of the authority that sent or receives the message."),
    subject: z.string(),
    receivedAt: timestampSchema.describe(
      "When it was delivered, sent, or last saved as a draft.",
    ),
    openedAt: timestampSchema
      .nullable()
      .describe("For this viewer. Never null for an outgoing message."),
    flagged: z.boolean(),
    hasAttachments: z.boolean(),
    replyAllowed: z.boolean(),
    replyDeadline: timestampSchema.nullable(),
    repliedAt: timestampSchema.nullable(),
    appointmentId: idSchema.nullable().describe("The earliest appointment."),
    appointmentStart: timestampSchema.nullable(),
    legalNotification: z.boolean(),
    servedAt: timestampSchema
      .nullable()
      .describe("When someone with full access first opened a legal notice."),
    forwardedBy: z.string().nullable(),
    acknowledgedAt: timestampSchema
      .nullable()
      .describe("When the authority confirmed that it collected the message."),
    trashedAt: timestampSchema.nullable(),
    restoreFolderId: idSchema
      .nullable()
      .describe(
        "In Trash: the folder that it came from, or null if that is deleted.",
      ),
    excerpt: z
      .string()
      .optional()
      .describe(
        "In search results: the text around a match outside the header.",
      ),
  })
  .meta({ id: "MessageHeader" });

export type MessageHeader = z.output<typeof messageHeaderSchema>;

const appointmentSchema = z
  .object({
    id: idSchema,
    title: z.string(),
    start: timestampSchema,
    end: timestampSchema,
    location: z.string(),
  })
  .meta({ id: "Appointment" });

const actionLinkSchema = z
  .object({ label: z.string(), url: z.url() })
  .meta({ id: "ActionLink" });

export type ActionLink = z.output<typeof actionLinkSchema>;

const quoteSchema = z
  .object({
    kind: z.enum(["reply", "forward"]),
    senderName: z.string(),
    subject: z.string(),
    receivedAt: timestampSchema,
    body: z.string(),
  })
  .meta({ id: "Quote" });

export type Quote = z.output<typeof quoteSchema>;

const threadEntrySchema = messageHeaderSchema
  .pick({
    id: true,
    direction: true,
    senderName: true,
    subject: true,
    receivedAt: true,
    openedAt: true,
  })
  .meta({ id: "ThreadEntry" });

export const messageSchema = z
  .object({
    ...messageHeaderSchema.omit({ excerpt: true }).shape,
    fullSubject: z
      .string()
      .describe("The subject before it was cut to the limit."),
    recipient: z.union([recipientSchema, z.null()]),
    topic: z.string().nullable(),
    authorName: z
      .string()
      .nullable()
      .describe("Who wrote an outgoing message."),
    body: z
      .string()
      .describe(
        "Plain text. Empty for a PDF letter that has no extracted text.",
      ),
    bodyHtml: z
      .string()
      .nullable()
      .describe("Sanitized, without remote content."),
    bodyFormat: z.enum(["text", "html", "pdf"]),
    bodyPending: z
      .boolean()
      .describe("The text of a PDF letter is still being extracted."),
    attachments: z.array(attachmentSchema),
    appointments: z.array(appointmentSchema),
    actionLinks: z.array(actionLinkSchema),
    quote: z
      .union([quoteSchema, z.null()])
      .describe(
        "For a sent message: the original that it answers or forwards.",
      ),
    forwardNote: z
      .string()
      .nullable()
      .describe("For a received forward: the forwarder's own words."),
    originalReceivedAt: timestampSchema
      .nullable()
      .describe("For a received forward: when the original arrived."),
    seenBy: z
      .array(z.object({ name: z.string(), seenAt: timestampSchema }))
      .describe("Other people with read access who opened it."),
    thread: z
      .array(threadEntrySchema)
      .describe("Oldest first, this message included, without drafts."),
    replyToId: idSchema.nullable(),
    forwardOfId: idSchema.nullable(),
    revision: z.int().nullable().describe("For a draft."),
  })
  .meta({ id: "Message" });

export type Message = z.output<typeof messageSchema>;

export const upcomingItemSchema = z
  .object({
    id: idSchema.describe(
      "The appointment's id; for a deadline, the message's.",
    ),
    kind: z.enum(["deadline", "appointment"]),
    dueAt: timestampSchema,
    title: z.string(),
    message: messageHeaderSchema,
  })
  .meta({ id: "UpcomingItem" });

export type UpcomingItem = z.output<typeof upcomingItemSchema>;
