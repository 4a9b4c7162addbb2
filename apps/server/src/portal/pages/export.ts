import express, { type Router } from "express";

import type { Context } from "../../context.js";
import { insertAuditEvent } from "../../db/repositories/auditEvents.js";
import { selectExportFolders } from "../../db/repositories/exportIndex.js";
import { consumeRateLimit, type RateLimit } from "../../rateLimit.js";
import { generateMailboxEntries } from "../export/mailboxEntries.js";
import { writeZip } from "../export/writeZip.js";
import { requirePortalSession } from "../session.js";

const USER_LIMIT: RateLimit = {
  name: "exports",
  maxCount: 10,
  windowSeconds: 3600,
};

export function createExportPage(context: Context): Router {
  const { db } = context;
  const router = express.Router();

  router
    .route("/export")
    .get(
      requirePortalSession(context, async (page, user) => {
        const folders = await selectExportFolders(db, user);
        page.renderView("export", {
          title: page.text.export.title,
          messageCount: folders.reduce(
            (sum, { messageIds }) => sum + messageIds.length,
            0,
          ),
          unservedCount: folders.reduce(
            (sum, { unservedCount }) => sum + unservedCount,
            0,
          ),
        });
      }),
    )
    .post(
      requirePortalSession(context, async (page, user) => {
        await consumeRateLimit(context, USER_LIMIT, user.id);
        const now = context.getCurrentTime();
        const folders = await selectExportFolders(db, user);
        await insertAuditEvent(db, {
          mailboxId: user.mailboxId,
          type: "mailbox_exported",
          actorUserId: user.id,
          createdAt: now,
        });
        // Once the headers are sent, a failure breaks the connection instead of adding a page to the file.
        page.response
          .attachment(`Kuvert ${page.dates.formatIsoDate(now)}.zip`)
          .flushHeaders();
        await writeZip(
          generateMailboxEntries(db, page, folders),
          page.response,
        );
      }),
    );

  return router;
}
