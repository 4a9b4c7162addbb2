import express, { type Express } from "express";
import helmet from "helmet";

import type { Context } from "./context.js";
import { ApiError } from "./errors/ApiError.js";
import { createHealthRouter } from "./http/healthRouter.js";
import { createProblemHandler } from "./http/problemDetails.js";
import { createRequestLog } from "./http/requestLog.js";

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

  app.use(createHealthRouter(context));

  app.use(() => {
    throw new ApiError("route_not_found", "No route has this method and path.");
  });
  app.use(createProblemHandler(context.logger));
  return app;
}
