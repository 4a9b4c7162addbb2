import type { Router } from "express";

import type { Context } from "../../context.js";
import {
  createFolder,
  deleteFolder,
  listFolders,
  renameFolder,
} from "../../folders/folders.js";
import { createApiRouter } from "../apiRouter.js";
import * as routes from "./routes.js";

export function createFoldersRouter(context: Context): Router {
  const { router, handleRoute } = createApiRouter(context);
  const { db } = context;

  handleRoute(routes.listFolders, async ({ caller }) => ({
    items: await listFolders(db, caller),
    nextCursor: null,
  }));

  handleRoute(routes.createFolder, ({ caller, body }) =>
    createFolder(db, caller, body.name),
  );

  handleRoute(routes.renameFolder, ({ caller, params, body }) =>
    renameFolder(db, caller, params.id, body.name),
  );

  handleRoute(routes.deleteFolder, async ({ caller, params }) => ({
    movedCount: await deleteFolder(db, caller, params.id),
  }));

  return router;
}
