import { randomUUID } from "node:crypto";

import type { Viewer } from "../../apps/server/src/auth/access";
import { acknowledgeInboxEntry } from "../../apps/server/src/authorities/inbox";
import type { Context } from "../../apps/server/src/context";
import { deliverMessage } from "../../apps/server/src/delivery/deliverMessage";
import type { Delivery } from "../../apps/server/src/delivery/delivery";
import {
  createFolder,
  listFolders,
} from "../../apps/server/src/folders/folders";
import { changeMessage } from "../../apps/server/src/messages/changeMessages";
import { openMessage } from "../../apps/server/src/messages/openMessage";
import { submitMessage } from "../../apps/server/src/messages/submitMessage";
import { createDelivery, getMessageUuid } from "./createDelivery";
import type { SeedMessage, SeedReply } from "./messages/seedMessage";
import { backdateContext, resolvePastTime, resolveTime } from "./relativeTime";

interface SeedMailbox {
  recipient: Delivery["recipient"];
  /** Opens, files and answers the letters. */
  reader: Viewer;
  delegate?: Viewer;
}

const TRASH_TIME = { day: -9, time: "18:00" };

async function isDelivered(
  { db }: Context,
  messageUuid: string,
): Promise<boolean> {
  const receipt = await db
    .selectFrom("deliveryReceipts")
    .select("messageId")
    .where("messageUuid", "=", messageUuid)
    .executeTakeFirst();
  return receipt !== undefined;
}

async function ensureFolder(
  { db }: Context,
  reader: Viewer,
  kindOrName: string,
): Promise<string> {
  const folders = await listFolders(db, reader);
  const folder =
    folders.find(
      ({ kind, name }) => kind === kindOrName || name === kindOrName,
    ) ?? (await createFolder(db, reader, kindOrName));
  return folder.id;
}

/** Delivers the letter and gives it its opened state, flag and folder. */
async function receiveMessage(
  context: Context,
  { recipient, reader, delegate }: SeedMailbox,
  message: SeedMessage,
  referencedMessageIds: string[] = [],
): Promise<string> {
  const { businessNumber, name, sector } = message.sender;
  const { messageId } = await deliverMessage(
    backdateContext(context, resolvePastTime(message.received)),
    { id: businessNumber, name, sector },
    { ...(await createDelivery(recipient, message)), referencedMessageIds },
  );

  const readingContext = backdateContext(
    context,
    resolvePastTime({ day: message.received.day, time: "19:30" }),
  );
  if (!message.unopened) await openMessage(readingContext, reader, messageId);
  if (message.seenByDelegate && delegate) {
    await openMessage(readingContext, delegate, messageId);
  }
  await changeMessage(
    backdateContext(context, resolveTime(TRASH_TIME)),
    reader,
    messageId,
    {
      flagged: message.flagged,
      folderId:
        message.folder && (await ensureFolder(context, reader, message.folder)),
    },
  );
  return messageId;
}

/** Sends the reply, which the authority acknowledges on the next morning. */
async function sendReply(
  context: Context,
  reader: Viewer,
  original: { id: string; subject: string },
  reply: SeedReply,
): Promise<string> {
  const { id } = await submitMessage(
    backdateContext(context, resolveTime(reply.sent)),
    reader,
    {
      id: randomUUID(),
      mailboxId: reader.mailboxId,
      submitMode: "send",
      subject: `Re: ${original.subject}`,
      body: reply.text,
      attachmentIds: [],
      replyToId: original.id,
    },
  );
  const entry = await context.db
    .selectFrom("inboxEntries")
    .select(["id", "authorityId"])
    .where("messageId", "=", id)
    .executeTakeFirstOrThrow();
  const acknowledgedAt = resolveTime({
    day: reply.sent.day + 1,
    time: "08:05",
  });
  await acknowledgeInboxEntry(
    backdateContext(context, acknowledgedAt),
    entry.authorityId,
    entry.id,
  );
  return id;
}

async function seedThread(
  context: Context,
  mailbox: SeedMailbox,
  message: SeedMessage,
): Promise<void> {
  const { sender, subject, reply } = message;
  const id = await receiveMessage(context, mailbox, message);
  if (!reply) return;

  const replyId = await sendReply(
    context,
    mailbox.reader,
    { id, subject },
    reply,
  );
  if (!reply.answer) return;

  const answer: SeedMessage = {
    sender,
    subject: `Re: ${subject}`,
    received: reply.answer.received,
    main: { format: "text", blocks: reply.answer.blocks },
    replyAllowed: true,
  };
  await receiveMessage(context, mailbox, answer, [replyId]);
}

/** Skips each letter that an earlier run delivered, even if it is now deleted. */
export async function seedMessages(
  context: Context,
  messages: SeedMessage[],
  mailbox: SeedMailbox,
): Promise<void> {
  for (const message of messages) {
    if (
      await isDelivered(context, getMessageUuid(mailbox.recipient, message))
    ) {
      continue;
    }
    await seedThread(context, mailbox, message);
  }
}
