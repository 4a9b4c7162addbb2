import { createListSchema } from "../commonSchemas.js";
import { defineRoute } from "../defineRoute.js";
import { requireSession } from "../guards.js";
import { authorityQuerySchema, authoritySchema } from "./schemas.js";

export const listAuthorities = defineRoute({
  operationId: "listAuthorities",
  summary:
    "List the directory, or its matches by name and topic; recent recipients first",
  method: "get",
  path: "/authorities",
  guard: requireSession,
  query: authorityQuerySchema,
  status: 200,
  response: createListSchema(authoritySchema),
});
