import { createListSchema, idParamsSchema } from "../commonSchemas.js";
import { defineRoute } from "../defineRoute.js";
import { requireAuthority } from "./guard.js";
import {
  deliverySchema,
  inboxQuerySchema,
  memoDocumentSchema,
} from "./requestSchemas.js";
import {
  acknowledgementSchema,
  deliveryReceiptSchema,
  inboxEntrySchema,
} from "./schemas.js";

export const deliverJson = defineRoute({
  operationId: "deliverJson",
  summary: "Deliver a message as JSON",
  method: "post",
  path: "/integration/messages",
  guard: requireAuthority,
  streamedBody: { mediaType: "application/json", schema: deliverySchema },
  status: 201,
  response: deliveryReceiptSchema,
});

export const deliverMemo = defineRoute({
  operationId: "deliverMemo",
  summary: "Deliver a message as MeMo XML",
  method: "post",
  path: "/integration/memos",
  guard: requireAuthority,
  streamedBody: { mediaType: "application/xml", schema: memoDocumentSchema },
  status: 201,
  response: deliveryReceiptSchema,
});

export const listInboxEntries = defineRoute({
  operationId: "listInboxEntries",
  summary: "List the entries that are not acknowledged, oldest first",
  method: "get",
  path: "/integration/inbox",
  guard: requireAuthority,
  query: inboxQuerySchema,
  status: 200,
  response: createListSchema(inboxEntrySchema),
});

export const downloadInboxAttachment = defineRoute({
  operationId: "downloadInboxAttachment",
  summary: "Download an attachment of an inbox entry",
  method: "get",
  path: "/integration/attachments/{id}",
  guard: requireAuthority,
  params: idParamsSchema,
  status: 200,
  streamedResponseType: "application/octet-stream",
});

export const acknowledgeInboxEntry = defineRoute({
  operationId: "acknowledgeInboxEntry",
  summary:
    "Confirm that an entry is collected. A repeat returns the first time",
  method: "post",
  path: "/integration/inbox/{id}/acknowledgement",
  guard: requireAuthority,
  params: idParamsSchema,
  status: 200,
  response: acknowledgementSchema,
});
