import express, { type Express } from "express";
import helmet from "helmet";

import { createAttachmentsRouter } from "./api/attachments/router.js";
import { createAuthRouter } from "./api/auth/router.js";
import { createAuthoritiesRouter } from "./api/authorities/router.js";
import { createDevicesRouter } from "./api/devices/router.js";
import { createFoldersRouter } from "./api/folders/router.js";
import { createIntegrationRouter } from "./api/integration/router.js";
import { createMailboxesRouter } from "./api/mailboxes/router.js";
import { createMessagesRouter } from "./api/messages/router.js";
import type { Context } from "./context.js";
import { ApiError } from "./errors/ApiError.js";
import { createHealthRouter } from "./http/healthRouter.js";
import { createProblemHandler } from "./http/problemDetails.js";
import { createRequestLog } from "./http/requestLog.js";
import { createPortalRouter } from "./portal/router.js";

export function createApp(context: Context): Express {
  const app = express();
  app.set("trust proxy", context.config.trustProxyHops);
  // No response may be cached, so an ETag would be wasted hashing.
  app.set("etag", false);

  app.use(createRequestLog(context.logger));
  app.use(
    helmet({
      contentSecurityPolicy: {
        useDefaults: false,
        directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
      },
    }),
  );
  app.use((_request, response, next) => {
    response.set("Cache-Control", "no-store");
    next();
  });

  // The busiest come first: leaving a router takes a turn of the event loop.
  app.use(createIntegrationRouter(context));
  app.use(createMessagesRouter(context));
  app.use(createMailboxesRouter(context));
  app.use(createFoldersRouter(context));
  app.use(createAttachmentsRouter(context));
  app.use(createAuthRouter(context));
  app.use(createDevicesRouter(context));
  app.use(createAuthoritiesRouter(context));
  app.use("/portal", createPortalRouter(context));
  app.use(createHealthRouter(context));

  app.use(() => {
    throw new ApiError("route_not_found", "No route has this method and path.");
  });
  app.use(createProblemHandler(context.logger));
  return app;
}
