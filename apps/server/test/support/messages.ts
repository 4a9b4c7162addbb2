import { randomUUID } from "node:crypto";

import { insertContent } from "../../src/db/repositories/contents.js";
import { storeIncomingMessage } from "../../src/delivery/storeIncomingMessage.js";
import { createAuthority } from "./accounts.js";

export const PDF_BYTES = Buffer.from(
  "%PDF-1.4\n1 0 obj\n<<>>\nendobj\n%%EOF\n",
);

async function storeFile(
  db,
  {
    bytes = PDF_BYTES,
    fileName = "Brev.pdf",
    mimeType = "application/pdf",
    role = "additional",
  },
) {
  return {
    contentId: await insertContent(db, bytes),
    sizeBytes: bytes.length,
    fileName,
    mimeType,
    role,
  };
}

/** Puts a letter in `owner`'s Inbox, and returns its id. */
export async function receiveMessage(
  server,
  owner,
  { sender, subject = "Afgørelse", files = [], ...fields } = {},
) {
  const id = randomUUID();
  const authority = sender ?? (await createAuthority(server));
  await server.db.transaction().execute(async (transaction) => {
    const storedFiles = [];
    for (const file of files) {
      storedFiles.push(await storeFile(transaction, file));
    }
    const message = {
      id,
      mailboxId: owner.mailboxId,
      threadId: randomUUID(),
      sender: authority,
      recipient: {
        type: "person",
        identifier: "170580-••••",
        displayName: owner.name,
      },
      fullSubject: subject,
      topic: null,
      body: "Vi har behandlet din sag.",
      bodyHtml: null,
      bodyFormat: "text",
      files: storedFiles,
      appointments: [],
      actionLinks: [],
      replyAllowed: true,
      replyDeadline: null,
      replyContext: {
        messageUUID: randomUUID(),
        contactPoint: null,
        replyData: [],
      },
      legalNotification: false,
      forward: null,
      ...fields,
    };
    await storeIncomingMessage(
      transaction,
      message,
      server.context.getCurrentTime(),
    );
  });
  return id;
}
