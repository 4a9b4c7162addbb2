import type { ActionLink } from "../api/messages/schemas.js";
import type { AttachmentRole } from "../db/generated/schema.js";

export interface DeliveryFile {
  role: AttachmentRole;
  fileName: string;
  /** As declared, possibly with a charset parameter. */
  mimeType: string;
  content: Buffer;
}

/** What an authority submits, after parsing either format. */
export interface Delivery {
  messageUUID: string;
  recipient: { type: "person" | "business"; identifier: string; name: string };
  subject: string;
  /** Plain text. Empty if the main files are the letter. */
  body: string;
  files: DeliveryFile[];
  appointments: { title: string; start: Date; end: Date; location: string }[];
  actionLinks: ActionLink[];
  replyAllowed: boolean;
  replyDeadline: Date | null;
  doNotDeliverUntil: Date | null;
  legalNotification: boolean;
  /** Candidates for the id of the user's message that this one answers. */
  referencedMessageIds: string[];
  contactPoint: unknown;
  replyData: unknown[];
}
