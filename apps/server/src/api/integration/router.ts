import type { Router } from "express";

import { sendFile } from "../../attachments/sendFile.js";
import {
  acknowledgeInboxEntry,
  getInboxAttachment,
  listInboxEntries,
} from "../../authorities/inbox.js";
import type { Context } from "../../context.js";
import { deliverMessage } from "../../delivery/deliverMessage.js";
import { parseMediaType } from "../../delivery/files.js";
import { readMemo } from "../../delivery/memo/readMemo.js";
import { readJson } from "../../delivery/readJson.js";
import { parseInput } from "../../errors/parseInput.js";
import { createApiRouter } from "../apiRouter.js";
import { consumeRequestBody } from "./requestBody.js";
import { deliverySchema } from "./requestSchemas.js";
import * as routes from "./routes.js";

const JSON_MEDIA_TYPES = ["application/json"];
const XML_MEDIA_TYPES = ["application/xml", "text/xml"];

export function createIntegrationRouter(context: Context): Router {
  const { router, handleRoute } = createApiRouter(context);

  handleRoute(routes.deliverJson, ({ caller, request }) =>
    consumeRequestBody(request, JSON_MEDIA_TYPES, async (chunks) => {
      const delivery = parseInput(deliverySchema, await readJson(chunks));
      return deliverMessage(context, caller, delivery);
    }),
  );

  handleRoute(routes.deliverMemo, ({ caller, request }) =>
    consumeRequestBody(request, XML_MEDIA_TYPES, async (chunks) => {
      const { charset } = parseMediaType(request.get("Content-Type") ?? "");
      const delivery = await readMemo(chunks, caller.id, charset);
      return deliverMessage(context, caller, delivery);
    }),
  );

  handleRoute(routes.listInboxEntries, ({ caller, query }) =>
    listInboxEntries(context, caller.id, query),
  );

  handleRoute(
    routes.downloadInboxAttachment,
    async ({ caller, params, response }) => {
      const file = await getInboxAttachment(context, caller.id, params.id);
      await sendFile(context.db, response, file);
    },
  );

  handleRoute(routes.acknowledgeInboxEntry, async ({ caller, params }) => ({
    acknowledgedAt: await acknowledgeInboxEntry(context, caller.id, params.id),
  }));

  return router;
}
