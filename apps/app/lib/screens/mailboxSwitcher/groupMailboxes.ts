import type { Mailbox } from "../../api/generated/schema";
import { filterByWords } from "../../text/filterByWords";

const OWNER_TYPES = ["self", "delegated", "organisation"] as const;

interface MailboxGroups {
  groups: { ownerType: Mailbox["ownerType"]; mailboxes: Mailbox[] }[];
  /** The number of matches beyond `limit`. */
  remainingCount: number;
}

/** The first `limit` mailboxes whose name has every word of `query`. */
export function groupMailboxes(
  mailboxes: readonly Mailbox[],
  query: string,
  limit: number,
): MailboxGroups {
  const matches = filterByWords(mailboxes, query, ({ ownerName }) => ownerName);
  const visibleMatches = OWNER_TYPES.flatMap((ownerType) =>
    matches.filter((mailbox) => mailbox.ownerType === ownerType),
  ).slice(0, limit);
  const groups = OWNER_TYPES.map((ownerType) => ({
    ownerType,
    mailboxes: visibleMatches.filter(
      (mailbox) => mailbox.ownerType === ownerType,
    ),
  })).filter((group) => group.mailboxes.length > 0);
  return { groups, remainingCount: matches.length - visibleMatches.length };
}
