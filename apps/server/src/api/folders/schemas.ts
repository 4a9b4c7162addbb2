import { z } from "zod";

import { LIMITS } from "../../limits.js";
import { createLineSchema, idSchema } from "../commonSchemas.js";

export const systemFolderKindSchema = z.enum([
  "inbox",
  "sent",
  "archive",
  "trash",
]);

export type SystemFolderKind = z.output<typeof systemFolderKindSchema>;

export const folderSchema = z
  .object({
    id: idSchema,
    mailboxId: idSchema,
    name: z
      .string()
      .describe("English for a system folder, which clients label by kind."),
    kind: z.enum([...systemFolderKindSchema.options, "custom"]),
    system: z.boolean(),
    sortOrder: z.int(),
    unreadCount: z.int(),
  })
  .meta({ id: "Folder" });

export type Folder = z.output<typeof folderSchema>;

export const folderRequestSchema = z
  .object({ name: createLineSchema(LIMITS.folderNameMaxCharacters).min(1) })
  .meta({ id: "FolderRequest" });

export const folderDeletionSchema = z
  .object({ movedCount: z.int() })
  .meta({ id: "FolderDeletion" });
