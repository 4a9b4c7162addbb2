import { createListSchema, idParamsSchema } from "../commonSchemas.js";
import { defineRoute } from "../defineRoute.js";
import { requireAccess, requireSession } from "../guards.js";
import {
  batchChangeSchema,
  messageChangeSchema,
  messageIdsSchema,
  messageQuerySchema,
  submissionSchema,
} from "./requestSchemas.js";
import {
  messageHeaderSchema,
  messageSchema,
  upcomingItemSchema,
} from "./schemas.js";

const messageListSchema = createListSchema(messageHeaderSchema).meta({
  id: "MessageList",
});

export const listMessages = defineRoute({
  operationId: "listMessages",
  summary:
    "List or search messages, newest first; in Sent the caller's drafts come first",
  method: "get",
  path: "/mailboxes/{id}/messages",
  guard: requireAccess("mailbox", "read"),
  params: idParamsSchema,
  query: messageQuerySchema,
  status: 200,
  response: messageListSchema,
});

export const changeMessages = defineRoute({
  operationId: "changeMessages",
  summary: "Flag or move several messages: all of them or none",
  method: "patch",
  path: "/mailboxes/{id}/messages",
  guard: requireAccess("mailbox", "read"),
  params: idParamsSchema,
  body: batchChangeSchema,
  status: 200,
  response: messageListSchema,
});

export const purgeMessages = defineRoute({
  operationId: "purgeMessages",
  summary: "Permanently delete several messages that are in Trash",
  method: "post",
  path: "/mailboxes/{id}/messages/purge",
  guard: requireAccess("mailbox", "full"),
  params: idParamsSchema,
  body: messageIdsSchema,
  status: 204,
});

export const listUpcoming = defineRoute({
  operationId: "listUpcoming",
  summary:
    "List open reply deadlines and future appointments outside Trash, soonest first",
  method: "get",
  path: "/mailboxes/{id}/upcoming",
  guard: requireAccess("mailbox", "read"),
  params: idParamsSchema,
  status: 200,
  response: createListSchema(upcomingItemSchema),
});

export const getMessage = defineRoute({
  operationId: "getMessage",
  summary: "Get a message or draft without marking it as opened",
  method: "get",
  path: "/messages/{id}",
  guard: requireAccess("message", "read"),
  params: idParamsSchema,
  status: 200,
  response: messageSchema,
});

export const changeMessage = defineRoute({
  operationId: "changeMessage",
  summary:
    "Open, flag or move a message; an incoming message cannot move to Sent",
  method: "patch",
  path: "/messages/{id}",
  guard: requireAccess("message", "read"),
  params: idParamsSchema,
  body: messageChangeSchema,
  status: 200,
  response: messageHeaderSchema,
});

export const deleteMessage = defineRoute({
  operationId: "deleteMessage",
  summary: "Permanently delete a draft, or a message that is in Trash",
  method: "delete",
  path: "/messages/{id}",
  guard: requireAccess("message", "full"),
  params: idParamsSchema,
  status: 204,
});

export const submitMessage = defineRoute({
  operationId: "submitMessage",
  summary:
    "Save a draft or send a message; repeating a send returns the sent message",
  method: "post",
  path: "/messages",
  guard: requireSession,
  body: submissionSchema,
  status: 201,
  response: messageSchema,
});
