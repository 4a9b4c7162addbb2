import { createListSchema } from "../commonSchemas.js";
import { defineRoute } from "../defineRoute.js";
import { requireSession } from "../guards.js";
import { mailboxSchema } from "./schemas.js";

export const listMailboxes = defineRoute({
  operationId: "listMailboxes",
  summary: "List the user's own mailbox first, then those they have access to",
  method: "get",
  path: "/mailboxes",
  guard: requireSession,
  status: 200,
  response: createListSchema(mailboxSchema),
});
