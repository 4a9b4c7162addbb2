import { z } from "zod";

import { LIMITS } from "../../limits.js";
import { createLineSchema, idSchema } from "../commonSchemas.js";

export const uploadSchema = z
  .object({
    id: idSchema,
    fileName: z.string(),
    mimeType: z.string(),
    sizeBytes: z.int(),
  })
  .meta({ id: "Upload" });

export type Upload = z.output<typeof uploadSchema>;

export const attachmentSchema = z
  .object({
    ...uploadSchema.shape,
    messageId: idSchema,
    role: z
      .enum(["main", "additional"])
      .describe("A main file is the official version of the letter."),
  })
  .meta({ id: "Attachment" });

export const uploadFieldsSchema = z.object({
  fileName: createLineSchema(LIMITS.fileNameMaxCharacters).min(1),
});

export const uploadFormSchema = uploadFieldsSchema.extend({
  file: z.string().meta({ format: "binary" }),
});
