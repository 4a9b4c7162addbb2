import { z } from "zod";

import { LIMITS } from "../../limits.js";
import {
  createLineSchema,
  createTextSchema,
  idSchema,
} from "../commonSchemas.js";
import { systemFolderKindSchema } from "../folders/schemas.js";
import { recipientTypeSchema } from "./schemas.js";

export const messageQuerySchema = z.object({
  folder: z
    .union([systemFolderKindSchema, idSchema])
    .optional()
    .describe("Default: the Inbox, or with q every folder."),
  filter: z.enum(["all", "unread", "flagged"]).default("all"),
  q: createLineSchema(LIMITS.searchMaxCharacters).optional(),
  cursor: z.string().max(200).optional(),
  limit: z.coerce
    .number<string>()
    .int()
    .min(1)
    .max(LIMITS.pageMaxSize)
    .default(50),
});

export type MessageQuery = z.output<typeof messageQuerySchema>;

const changeShape = {
  flagged: z.boolean().optional(),
  folderId: idSchema.optional(),
};

export const messageChangeSchema = z
  .object({ opened: z.literal(true).optional(), ...changeShape })
  .meta({ id: "MessageChange" });

export type MessageChange = z.output<typeof messageChangeSchema>;

export const messageIdsSchema = z
  .object({ ids: z.array(idSchema).min(1).max(LIMITS.batchMaxSize) })
  .meta({ id: "MessageIds" });

export const batchChangeSchema = z
  .object({ ...messageIdsSchema.shape, ...changeShape })
  .meta({ id: "BatchChange" });

export const submissionSchema = z
  .object({
    id: idSchema.describe("Chosen by the client; the idempotency key."),
    mailboxId: idSchema,
    submitMode: z.enum(["draft", "send"]),
    revision: z
      .int32()
      .nullish()
      .describe(
        "The revision that this edit is based on. If it is stale, the stored version is kept as a second draft.",
      ),
    recipient: z
      .object({ type: recipientTypeSchema, identifier: createLineSchema(40) })
      .nullish()
      .describe("A reply always goes to the original's sender."),
    topic: createLineSchema(256).nullish(),
    subject: createLineSchema(LIMITS.subjectMaxCharacters).default(""),
    body: createTextSchema(LIMITS.bodyMaxCharacters)
      .default("")
      .describe("Without the quote. For a forward: the optional note."),
    attachmentIds: z
      .array(idSchema)
      .max(LIMITS.attachmentMaxCount)
      .default([])
      .describe(
        "The user's uploads. The server adds a forwarded message's own files.",
      ),
    replyToId: idSchema.nullish(),
    forwardOfId: idSchema.nullish(),
  })
  .refine(({ replyToId, forwardOfId }) => !(replyToId && forwardOfId), {
    path: ["forwardOfId"],
    message: "cannot be combined with replyToId",
  })
  .meta({ id: "Submission" });

export type Submission = z.output<typeof submissionSchema>;
