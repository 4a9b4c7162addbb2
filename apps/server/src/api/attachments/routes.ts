import { idParamsSchema } from "../commonSchemas.js";
import { defineRoute } from "../defineRoute.js";
import { requireAccess } from "../guards.js";
import { uploadFormSchema, uploadSchema } from "./schemas.js";

export const uploadAttachment = defineRoute({
  operationId: "uploadAttachment",
  summary: "Upload a file for a draft or message",
  method: "post",
  path: "/mailboxes/{id}/attachments",
  guard: requireAccess("mailbox", "full"),
  params: idParamsSchema,
  streamedBody: { mediaType: "multipart/form-data", schema: uploadFormSchema },
  status: 201,
  response: uploadSchema,
});

export const downloadAttachment = defineRoute({
  operationId: "downloadAttachment",
  summary: "Download an attachment",
  method: "get",
  path: "/attachments/{id}",
  guard: requireAccess("attachment", "read"),
  params: idParamsSchema,
  status: 200,
  streamedResponseType: "application/octet-stream",
});
