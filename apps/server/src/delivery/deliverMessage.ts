import { randomUUID } from "node:crypto";

import type { DeliveryReceipt } from "../api/integration/schemas.js";
import type { Context } from "../context.js";
import type { Database } from "../db/database.js";
import {
  type DeliveryReceiptRow,
  findAnsweredThreadId,
  insertOrGetReceipt,
} from "../db/repositories/deliveries.js";
import type { MailboxRow } from "../db/repositories/mailboxes.js";
import { ApiError } from "../errors/ApiError.js";
import type { Delivery } from "./delivery.js";
import { storeFiles } from "./files.js";
import { hashDelivery } from "./hashDelivery.js";
import {
  ensureRecipientMailbox,
  getDisplayedIdentifier,
} from "./recipients.js";
import { scheduleMessage } from "./scheduledDelivery.js";
import { selectBody } from "./selectBody.js";
import {
  type IncomingMessage,
  storeIncomingMessage,
} from "./storeIncomingMessage.js";

type Sender = IncomingMessage["sender"];

async function prepareMessage(
  transaction: Database,
  id: string,
  sender: Sender,
  mailbox: MailboxRow,
  delivery: Delivery,
): Promise<IncomingMessage> {
  const { messageUUID, contactPoint, replyData } = delivery;
  const threadId = await findAnsweredThreadId(transaction, {
    mailboxId: mailbox.id,
    authorityId: sender.id,
    messageIds: delivery.referencedMessageIds,
  });
  return {
    id,
    mailboxId: mailbox.id,
    threadId: threadId ?? randomUUID(),
    sender: { id: sender.id, name: sender.name, sector: sender.sector },
    recipient: {
      type: delivery.recipient.type,
      identifier: getDisplayedIdentifier(delivery.recipient),
      displayName: mailbox.ownerName,
    },
    fullSubject: delivery.subject,
    topic: null,
    ...selectBody(delivery),
    files: await storeFiles(transaction, delivery.files),
    appointments: delivery.appointments.map(
      ({ title, start, end, location }) => ({
        title,
        startsAt: start,
        endsAt: end,
        location,
      }),
    ),
    actionLinks: delivery.actionLinks,
    replyAllowed: delivery.replyAllowed,
    replyDeadline: delivery.replyDeadline,
    replyContext: { messageUUID, contactPoint, replyData },
    legalNotification: delivery.legalNotification,
    forward: null,
  };
}

function formatReceipt(row: DeliveryReceiptRow): DeliveryReceipt {
  return {
    transmissionId: row.transmissionId,
    messageUUID: row.messageUuid,
    messageId: row.messageId,
    timeStamp: row.acceptedAt,
    receiptStatus: "COMPLETED",
  };
}

/**
 * Delivers or schedules a message. Its receipt, files and jobs commit together,
 * and a repeat with the same content returns the first receipt.
 */
export function deliverMessage(
  context: Context,
  sender: Sender,
  delivery: Delivery,
): Promise<DeliveryReceipt> {
  const now = context.getCurrentTime();
  const messageId = randomUUID();
  const contentHash = hashDelivery(context.config, delivery);

  return context.db.transaction().execute(async (transaction) => {
    const receipt = await insertOrGetReceipt(transaction, {
      authorityId: sender.id,
      messageUuid: delivery.messageUUID,
      contentHash,
      transmissionId: randomUUID(),
      messageId,
      acceptedAt: now,
    });
    if (receipt.contentHash !== contentHash) {
      throw new ApiError(
        "message_uuid_conflict",
        `messageUUID ${delivery.messageUUID} was accepted at ${receipt.acceptedAt.toISOString()} with other content.`,
      );
    }
    const isRepeat = receipt.messageId !== messageId;
    if (isRepeat) return formatReceipt(receipt);

    const mailbox = await ensureRecipientMailbox(
      transaction,
      context.config,
      delivery.recipient,
    );
    const message = await prepareMessage(
      transaction,
      messageId,
      sender,
      mailbox,
      delivery,
    );
    if (delivery.doNotDeliverUntil && delivery.doNotDeliverUntil > now) {
      await scheduleMessage(transaction, message, delivery.doNotDeliverUntil);
    } else {
      await storeIncomingMessage(transaction, message, now);
    }
    return formatReceipt(receipt);
  });
}
