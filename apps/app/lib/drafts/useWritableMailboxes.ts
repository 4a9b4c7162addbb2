import { useMailboxes } from "../mailboxes/queries";
import type { Mailbox } from "../mailboxes/types";

/** The user's own mailbox comes first. Undefined until the list has loaded. */
export function useWritableMailboxes(): Mailbox[] | undefined {
  return useMailboxes().data?.filter(
    ({ accessLevel }) => accessLevel === "full",
  );
}
