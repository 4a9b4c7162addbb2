import type { MessageHeader } from "../api/messages/schemas.js";

/** The sender of an incoming message, the recipient of an outgoing one. */
export function getCorrespondentName(
  message: Pick<MessageHeader, "direction" | "senderName" | "recipientName">,
): string {
  return message.direction === "in"
    ? message.senderName
    : message.recipientName;
}
