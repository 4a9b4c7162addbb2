import type { Router } from "express";

import { checkAccess } from "../../auth/access.js";
import type { Context } from "../../context.js";
import { selectUpcomingItems } from "../../db/repositories/upcoming.js";
import {
  changeMessage,
  changeMessages,
} from "../../messages/changeMessages.js";
import { getMessage } from "../../messages/getMessage.js";
import { listMessages } from "../../messages/listMessages.js";
import { deleteMessage, purgeMessages } from "../../messages/purge.js";
import { submitMessage } from "../../messages/submitMessage.js";
import { createApiRouter } from "../apiRouter.js";
import * as routes from "./routes.js";

export function createMessagesRouter(context: Context): Router {
  const { router, handleRoute } = createApiRouter(context);
  const { db } = context;

  handleRoute(routes.listMessages, ({ caller, query }) =>
    listMessages(db, caller, query),
  );

  handleRoute(routes.listUpcoming, async ({ caller }) => ({
    items: await selectUpcomingItems(db, caller, context.getCurrentTime()),
    nextCursor: null,
  }));

  handleRoute(routes.getMessage, ({ caller, params }) =>
    getMessage(context, caller, params.id),
  );

  handleRoute(routes.changeMessage, ({ caller, params, body }) =>
    changeMessage(context, caller, params.id, body),
  );

  handleRoute(routes.changeMessages, async ({ caller, body }) => ({
    items: await changeMessages(context, caller, body.ids, body),
    nextCursor: null,
  }));

  handleRoute(routes.deleteMessage, ({ caller, params }) =>
    deleteMessage(db, caller, params.id),
  );

  handleRoute(routes.purgeMessages, ({ caller, body }) =>
    purgeMessages(db, caller, body.ids),
  );

  handleRoute(routes.submitMessage, async ({ caller, body }) => {
    // The mailbox is named in the body, which the guard does not read.
    const author = await checkAccess(context, caller, {
      resource: "mailbox",
      id: body.mailboxId,
      level: "full",
    });
    return submitMessage(context, author, body);
  });

  return router;
}
