import type { Mailbox } from "../api/generated/schema";
import { useMailboxes } from "../mailboxes/queries";

/** The user's own mailbox comes first. Undefined until the list has loaded. */
export function useWritableMailboxes(): Mailbox[] | undefined {
  return useMailboxes().data?.filter(
    ({ accessLevel }) => accessLevel === "full",
  );
}
