import type { QueryCacheNotifyEvent, QueryClient } from "@tanstack/react-query";

import type { Mailbox } from "../api/generated/schema";
import { hasErrorCode } from "../errors/AppError";
import type { Unsubscribe } from "../platform/subscription";
import { mailboxKeys } from "./mailboxKeys";
import type { ActiveMailbox } from "./mailboxStore";

interface AccessWatcher {
  getActiveMailbox(): ActiveMailbox;
  onRevoked(mailbox: ActiveMailbox): void;
  /** Called after `onRevoked`, because an access level can also change. */
  onMailboxesFetched(): void;
}

/** Reports each mailbox that the server no longer lists or serves. */
export function watchMailboxAccess(
  queryClient: QueryClient,
  { getActiveMailbox, onRevoked, onMailboxesFetched }: AccessWatcher,
): Unsubscribe {
  let knownMailboxes: ActiveMailbox[] = getListedMailboxes();

  function getListedMailboxes(): Mailbox[] {
    return queryClient.getQueryData<Mailbox[]>(mailboxKeys.list) ?? [];
  }

  function reportRevoked(isRevoked: (mailboxId: string) => boolean): void {
    const candidates = new Map(
      [getActiveMailbox(), ...knownMailboxes].map((mailbox) => [
        mailbox.id,
        mailbox,
      ]),
    );
    knownMailboxes = getListedMailboxes().filter(({ id }) => !isRevoked(id));
    for (const mailbox of candidates.values()) {
      if (mailbox.ownerType !== "self" && isRevoked(mailbox.id)) {
        onRevoked(mailbox);
      }
    }
  }

  function handleEvent(event: QueryCacheNotifyEvent): void {
    if (event.type !== "updated") return;
    const { action, query } = event;
    const isMailboxList = query.queryKey[0] === mailboxKeys.list[0];

    if (action.type === "success" && isMailboxList && !action.manual) {
      const listedIds = new Set(getListedMailboxes().map(({ id }) => id));
      reportRevoked((mailboxId) => !listedIds.has(mailboxId));
      onMailboxesFetched();
    }
    if (action.type !== "error") return;
    if (hasErrorCode(action.error, "mailbox_not_found")) {
      reportRevoked((mailboxId) => query.queryKey.includes(mailboxId));
    }
    // A revoked mailbox's messages and files answer like purged ones.
    if (
      hasErrorCode(action.error, "message_not_found", "attachment_not_found")
    ) {
      void queryClient.invalidateQueries({ queryKey: mailboxKeys.list });
    }
  }

  return queryClient.getQueryCache().subscribe(handleEvent);
}
