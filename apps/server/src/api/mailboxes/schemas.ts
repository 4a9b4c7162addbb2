import { z } from "zod";

import { idSchema } from "../commonSchemas.js";

export const mailboxSchema = z
  .object({
    id: idSchema,
    ownerType: z.enum(["self", "delegated", "organisation"]),
    ownerName: z.string(),
    accessLevel: z.enum(["read", "full"]),
    unreadCount: z
      .int()
      .describe(
        "Incoming messages outside Trash that are unopened for this viewer.",
      ),
  })
  .meta({ id: "Mailbox" });

export type Mailbox = z.output<typeof mailboxSchema>;
