export const mailboxKeys = {
  list: ["mailboxes"] as const,
  /** The prefix of every query that holds data from one mailbox. */
  scope: (mailboxId: string) => ["mailbox", mailboxId] as const,
};
