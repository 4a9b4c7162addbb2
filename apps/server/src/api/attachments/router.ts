import type { Router } from "express";

import { sendFile } from "../../attachments/sendFile.js";
import { storeUpload } from "../../attachments/uploads.js";
import type { Context } from "../../context.js";
import { findAttachment } from "../../db/repositories/attachments.js";
import { createNotFoundError } from "../../errors/ApiError.js";
import { consumeRateLimit, type RateLimit } from "../../rateLimit.js";
import { createApiRouter } from "../apiRouter.js";
import { readUploadForm } from "./multipart.js";
import * as routes from "./routes.js";

const UPLOAD_LIMIT: RateLimit = {
  name: "uploads",
  maxCount: 300,
  windowSeconds: 3600,
};

export function createAttachmentsRouter(context: Context): Router {
  const { router, handleRoute } = createApiRouter(context);

  handleRoute(
    routes.uploadAttachment,
    async ({ caller, request, response }) => {
      await consumeRateLimit(context, UPLOAD_LIMIT, caller.userId);
      const { fileName, bytes } = await readUploadForm(request, response);
      return storeUpload(context, caller, fileName, bytes);
    },
  );

  handleRoute(routes.downloadAttachment, async ({ params, response }) => {
    const attachment = await findAttachment(context.db, params.id);
    if (!attachment) throw createNotFoundError("attachment");
    await sendFile(context.db, response, attachment);
  });

  return router;
}
