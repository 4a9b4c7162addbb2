import { createListSchema, idParamsSchema } from "../commonSchemas.js";
import { defineRoute } from "../defineRoute.js";
import { requireAccess } from "../guards.js";
import {
  folderDeletionSchema,
  folderRequestSchema,
  folderSchema,
} from "./schemas.js";

export const listFolders = defineRoute({
  operationId: "listFolders",
  summary: "List the system folders, then the custom folders by name",
  method: "get",
  path: "/mailboxes/{id}/folders",
  guard: requireAccess("mailbox", "read"),
  params: idParamsSchema,
  status: 200,
  response: createListSchema(folderSchema),
});

export const createFolder = defineRoute({
  operationId: "createFolder",
  summary: "Create a folder",
  method: "post",
  path: "/mailboxes/{id}/folders",
  guard: requireAccess("mailbox", "full"),
  params: idParamsSchema,
  body: folderRequestSchema,
  status: 201,
  response: folderSchema,
});

export const renameFolder = defineRoute({
  operationId: "renameFolder",
  summary: "Rename a custom folder",
  method: "patch",
  path: "/folders/{id}",
  guard: requireAccess("folder", "full"),
  params: idParamsSchema,
  body: folderRequestSchema,
  status: 200,
  response: folderSchema,
});

export const deleteFolder = defineRoute({
  operationId: "deleteFolder",
  summary: "Delete a custom folder and move its messages to the Inbox",
  method: "delete",
  path: "/folders/{id}",
  guard: requireAccess("folder", "full"),
  params: idParamsSchema,
  status: 200,
  response: folderDeletionSchema,
});
