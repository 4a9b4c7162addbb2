import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";

import type { Mailbox } from "../api/generated/schema";
import { mailboxKeys } from "../mailboxes/mailboxKeys";
import { useMailboxes } from "../mailboxes/queries";
import { useMailboxControls } from "../mailboxes/useMailboxControls";
import { invalidateMailbox } from "../messages/invalidateMailbox";
import { showInbox } from "../navigation/showInbox";
import type { PushNotification } from "../platform/pushService";
import { useServices } from "../platform/ServicesProvider";
import { useAppStatus } from "../platform/useAppStatus";
import { useIsLocked } from "../session";

/** A push in the foreground refreshes its mailbox, and a tap opens it. */
export function usePushEvents(): void {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const { data: mailboxes } = useMailboxes();
  const { switchMailbox, openSwitcher } = useMailboxControls();
  const isLocked = useIsLocked();
  // The tap arrives before the resume, which decides whether the app locks.
  const isActive = useAppStatus() === "active";
  const canOpenMailbox = isActive && !isLocked && mailboxes !== undefined;

  /** The payload has only a name, which several mailboxes can share. */
  function refreshNamedMailboxes(mailboxName: string): Mailbox[] {
    const matches =
      mailboxes?.filter(({ ownerName }) => ownerName === mailboxName) ?? [];
    for (const { id } of matches) void invalidateMailbox(queryClient, id);
    if (matches.length === 0) {
      void queryClient.invalidateQueries({ queryKey: mailboxKeys.list });
    }
    return matches;
  }

  const handleReceive = useEffectEvent(({ mailboxName }: PushNotification) => {
    refreshNamedMailboxes(mailboxName);
  });

  const handleOpen = useEffectEvent(({ mailboxName }: PushNotification) => {
    const [mailbox, ...otherMatches] = refreshNamedMailboxes(mailboxName);
    showInbox();
    if (mailbox && otherMatches.length === 0) switchMailbox(mailbox.id);
    else openSwitcher();
  });

  useEffect(() => push.onReceive((event) => handleReceive(event)), [push]);

  // The service holds a tap until there is a listener.
  useEffect(() => {
    if (canOpenMailbox) return push.onOpen((event) => handleOpen(event));
  }, [canOpenMailbox, push]);
}
