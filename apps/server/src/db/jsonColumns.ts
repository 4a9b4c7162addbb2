/** What an authority sent for its own use, returned unchanged with a reply. */
export interface ReplyContext {
  messageUUID: string;
  contactPoint: unknown;
  replyData: unknown[];
}

export interface StoredQuote {
  kind: "reply" | "forward";
  senderName: string;
  subject: string;
  receivedAt: string;
  body: string;
}

/** `inbox_entries.payload`. An entry of type "service" has an empty body. */
export interface InboxPayload {
  threadId: string;
  subject: string;
  body: string;
  topic: string | null;
  quote: StoredQuote | null;
  /** The letter that was answered or served. */
  original: (ReplyContext & { messageId: string }) | null;
}
