import cookieParser from "cookie-parser";
import express, { type Router } from "express";
import { contentSecurityPolicy } from "helmet";

import type { Context } from "../context.js";
import { ApiError } from "../errors/ApiError.js";
import { createAssetsRouter } from "./assets.js";
import { createAccessPages } from "./pages/access.js";
import { createActivityPage } from "./pages/activity.js";
import { createDevicePages } from "./pages/devices.js";
import { createErrorPage } from "./pages/errors.js";
import { createExportPage } from "./pages/export.js";
import { createSignInPages } from "./pages/signIn.js";

export function createPortalRouter(context: Context): Router {
  const router = express.Router();
  router.use(
    contentSecurityPolicy({
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        styleSrc: ["'self'"],
        fontSrc: ["'self'"],
        imgSrc: ["'self'"],
        formAction: ["'self'"],
        baseUri: ["'none'"],
        frameAncestors: ["'none'"],
      },
    }),
  );
  router.use("/assets", createAssetsRouter());
  router.use(cookieParser(), express.urlencoded({ limit: "8kb" }));

  router.use(createSignInPages(context));
  router.use(createDevicePages(context));
  router.use(createAccessPages(context));
  router.use(createActivityPage(context));
  router.use(createExportPage(context));

  router.use(() => {
    throw new ApiError("route_not_found", "The portal has no such page.");
  });
  router.use(createErrorPage(context));
  return router;
}
