import type { Router } from "express";

import type { Context } from "../../context.js";
import { selectAccessibleMailboxes } from "../../db/repositories/mailboxes.js";
import { createApiRouter } from "../apiRouter.js";
import * as routes from "./routes.js";

export function createMailboxesRouter(context: Context): Router {
  const { router, handleRoute } = createApiRouter(context);

  handleRoute(routes.listMailboxes, async ({ caller }) => ({
    items: await selectAccessibleMailboxes(
      context.db,
      caller.userId,
      context.getCurrentTime(),
    ),
    nextCursor: null,
  }));

  return router;
}
