import type { Message } from "../api/messages/schemas.js";
import type { Viewer } from "../auth/access.js";
import { decryptNationalId } from "../auth/nationalIds.js";
import type { Context } from "../context.js";
import { findMessageDetail } from "../db/repositories/messageDetails.js";
import { createNotFoundError } from "../errors/ApiError.js";

export async function getMessage(
  context: Context,
  viewer: Viewer,
  messageId: string,
): Promise<Message> {
  const message = await findMessageDetail(context.db, viewer, messageId);
  if (!message) throw createNotFoundError("message");

  const { recipient } = message;
  if (message.status !== "draft" || recipient?.type !== "person") {
    return message;
  }
  const identifier = decryptNationalId(context.config, recipient.identifier);
  return { ...message, recipient: { ...recipient, identifier } };
}
