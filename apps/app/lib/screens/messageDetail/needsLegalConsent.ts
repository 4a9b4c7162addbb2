import type { Mailbox, MessageHeader } from "../../api/generated/schema";

/** True if showing the content would serve the message. A delegate's view does not. */
export function needsLegalConsent(
  { legalNotification, openedAt, servedAt }: MessageHeader,
  accessLevel: Mailbox["accessLevel"],
): boolean {
  return legalNotification && accessLevel === "full" && !openedAt && !servedAt;
}
