import type { Router } from "express";

import { searchDirectory } from "../../authorities/directory.js";
import type { Context } from "../../context.js";
import { createApiRouter } from "../apiRouter.js";
import * as routes from "./routes.js";

export function createAuthoritiesRouter(context: Context): Router {
  const { router, handleRoute } = createApiRouter(context);

  handleRoute(routes.listAuthorities, async ({ caller, query }) => ({
    items: await searchDirectory(context, caller.userId, query.q ?? ""),
    nextCursor: null,
  }));

  return router;
}
