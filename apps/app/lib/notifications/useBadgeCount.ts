import { useEffect } from "react";

import { reportError } from "../errors/reportError";
import { useMailboxes } from "../mailboxes/queries";
import { useServices } from "../platform/ServicesProvider";

/** Keeps the icon badge at the unread count of the mailboxes that notify. */
export function useBadgeCount(mutedMailboxIds: string[]): void {
  const { push, crashReporter } = useServices();
  const unreadCount = useMailboxes()
    .data?.filter(({ id }) => !mutedMailboxIds.includes(id))
    .reduce((sum, mailbox) => sum + mailbox.unreadCount, 0);

  useEffect(() => {
    if (unreadCount === undefined) return;
    push
      .setBadgeCount(unreadCount)
      .catch((error) => reportError(crashReporter, error));
  }, [unreadCount, push, crashReporter]);
}
