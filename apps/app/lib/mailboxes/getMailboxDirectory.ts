/** The directory of a mailbox's files, deleted when its grant is revoked. */
export function getMailboxDirectory(mailboxId: string): string {
  return `mailboxes/${mailboxId}`;
}
