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
  const { router, handle } = createApiRouter(context);
  const { db } = context;

  handle(routes.listMessages, ({ caller, query }) =>
    listMessages(db, caller, query),
  );

  handle(routes.listUpcoming, async ({ caller }) => ({
    items: await selectUpcomingItems(db, caller, context.getCurrentTime()),
    nextCursor: null,
  }));

  handle(routes.getMessage, ({ caller, params }) =>
    getMessage(context, caller, params.id),
  );

  handle(routes.changeMessage, ({ caller, params, body }) =>
    changeMessage(context, caller, params.id, body),
  );

  handle(routes.changeMessages, async ({ caller, body }) => ({
    items: await changeMessages(context, caller, body.ids, body),
    nextCursor: null,
  }));

  handle(routes.deleteMessage, ({ caller, params }) =>
    deleteMessage(db, caller, params.id),
  );

  handle(routes.purgeMessages, ({ caller, body }) =>
    purgeMessages(db, caller, body.ids),
  );

  handle(routes.submitMessage, async ({ caller, body }) => {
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
