import { randomUUID } from "node:crypto";

import { sql } from "kysely";
import { beforeEach, expect, test } from "vitest";

import { ensureUser } from "../../src/auth/users.js";
import {
  insertAttachments,
  selectVisibleAttachments,
} from "../../src/db/repositories/attachments.js";
import { insertAuditEvent } from "../../src/db/repositories/auditEvents.js";
import { deleteMessageRows } from "../../src/db/repositories/messageRows.js";
import { createUser } from "../support/accounts.js";
import { receiveMessage } from "../support/messages.js";
import { START_TIME, startTestServer } from "../support/testServer.js";

// In each pair the first transaction can also wait for the second, so a wait in
// this direction would be a deadlock.

const server = await startTestServer();
let user;

beforeEach(async () => {
  user = await createUser(server);
});

/** Rejects if `runSecond` has to wait for a lock that the uncommitted `runFirst` holds. */
function runOverlapping(runFirst, runSecond) {
  return server.db.transaction().execute(async (firstTransaction) => {
    await runFirst(firstTransaction);
    await server.db.transaction().execute(async (secondTransaction) => {
      await sql`set local lock_timeout = '1s'`.execute(secondTransaction);
      await runSecond(secondTransaction);
    });
  });
}

test("a sign-in does not block a write that refers to the same user", async () => {
  const overlap = runOverlapping(
    (transaction) => ensureUser(transaction, server.context.config, user),
    (transaction) =>
      insertAuditEvent(transaction, {
        type: "access_granted",
        mailboxId: user.mailboxId,
        actorUserId: user.id,
        createdAt: START_TIME,
      }),
  );
  await expect(overlap).resolves.toBeUndefined();
});

test("a forward does not block the purge of another copy of its files", async () => {
  const messageId = await receiveMessage(server, user, { files: [{}] });
  const files = await selectVisibleAttachments(server.db, messageId);
  const { mailboxId } = await createUser(server);
  const copyFiles = (db) =>
    insertAttachments(
      db,
      { mailboxId, uploaderUserId: null, createdAt: START_TIME },
      files.map((file) => ({ ...file, id: randomUUID() })),
    );
  await copyFiles(server.db);

  const overlap = runOverlapping(copyFiles, (transaction) =>
    deleteMessageRows(transaction, [messageId]),
  );
  await expect(overlap).resolves.toBeUndefined();
});
