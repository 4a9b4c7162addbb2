import { execFileSync } from "node:child_process";
import { randomBytes } from "node:crypto";

import { afterAll, expect, test } from "vitest";

import { createTemporaryDatabase } from "../../scripts/temporaryDatabase.js";
import { createUser } from "../support/accounts.js";
import { createClient } from "../support/client.js";
import { downloadFile, getMessage, listMessages } from "../support/mailbox.js";
import { receiveMessage } from "../support/messages.js";
import { startTestServer } from "../support/testServer.js";

const server = await startTestServer();
const restored = await createTemporaryDatabase();
afterAll(restored.dropDatabase);
const restoredServer = await startTestServer(async () => ({
  DATABASE_URL: restored.url,
}));

async function readMailbox(client, mailboxId) {
  const headers = await listMessages(client, {}, mailboxId);
  const messages = await Promise.all(
    headers.map(({ id }) => getMessage(client, id)),
  );
  const downloads = await Promise.all(
    messages
      .flatMap(({ attachments }) => attachments)
      .map(({ id }) => downloadFile(client, id).expect(200)),
  );
  return {
    messages,
    contents: downloads.map(({ body }) => body.toString("base64")),
  };
}

test("pg_dump and pg_restore give back every letter and attachment byte for byte", async () => {
  const user = await createUser(server);
  const files = [0, 1, 2 ** 20, 2 ** 21 + 1].map((sizeBytes) => ({
    bytes: randomBytes(sizeBytes),
    mimeType: "image/png",
  }));
  await receiveMessage(server, user, {
    subject: "Årsopgørelse 😀",
    body: "Linje 1\n\\N\t'æøå'",
    files,
  });
  await receiveMessage(server, user, {
    bodyHtml: "<p>Kære Karen</p>",
    bodyFormat: "html",
  });

  const dump = execFileSync(
    "pg_dump",
    ["--format=custom", server.environment.DATABASE_URL],
    { maxBuffer: 2 ** 26 },
  );
  execFileSync("pg_restore", ["--exit-on-error", `--dbname=${restored.url}`], {
    input: dump,
  });

  const mailbox = await readMailbox(
    createClient(restoredServer.url, user.accessToken),
    user.mailboxId,
  );
  expect(mailbox.contents).toEqual(
    files.map(({ bytes }) => bytes.toString("base64")),
  );
  expect(mailbox.messages).toEqual(
    (await readMailbox(user, user.mailboxId)).messages,
  );
});
