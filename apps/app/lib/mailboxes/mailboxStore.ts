import { createStore, type StoreApi } from "zustand";

import type { Mailbox } from "../api/generated/schema";
import type { UserScope } from "../session/userScope";
import { readJson, tryWriteJson } from "../storage/jsonStorage";
import { mailboxKeys } from "./mailboxKeys";

const STORAGE_KEY = "activeMailbox";

export type ActiveMailbox = Omit<Mailbox, "unreadCount">;

export interface MailboxControls {
  /** Ignores a `mailboxId` that the user has no access to. */
  switchMailbox(mailboxId: string): void;
  openSwitcher(): void;
  closeSwitcher(): void;
}

export interface MailboxState {
  activeMailbox: ActiveMailbox;
  /** The message in the detail pane, always from the active mailbox. */
  paneMessageId: string | null;
  isSwitcherOpen: boolean;
  /** True while a list shows its selection bar instead of the tab bar. */
  isSelecting: boolean;
  controls: MailboxControls;
}

export function createMailboxStore({
  user,
  storage,
  queryClient,
}: Pick<
  UserScope,
  "user" | "storage" | "queryClient"
>): StoreApi<MailboxState> {
  const ownMailbox: ActiveMailbox = {
    id: user.mailboxId,
    ownerName: user.name,
    ownerType: "self",
    accessLevel: "full",
  };

  function findMailbox(mailboxId: string): ActiveMailbox | undefined {
    if (mailboxId === ownMailbox.id) return ownMailbox;
    const mailbox = queryClient
      .getQueryData<Mailbox[]>(mailboxKeys.list)
      ?.find(({ id }) => id === mailboxId);
    if (!mailbox) return undefined;
    const { id, ownerName, ownerType, accessLevel } = mailbox;
    return { id, ownerName, ownerType, accessLevel };
  }

  return createStore<MailboxState>((set, get) => ({
    activeMailbox: readJson<ActiveMailbox>(storage, STORAGE_KEY) ?? ownMailbox,
    paneMessageId: null,
    isSwitcherOpen: false,
    isSelecting: false,
    controls: {
      switchMailbox(mailboxId) {
        const activeMailbox = findMailbox(mailboxId);
        if (!activeMailbox) return;
        const isSameMailbox = mailboxId === get().activeMailbox.id;
        const paneMessageId = isSameMailbox ? get().paneMessageId : null;
        set({ activeMailbox, paneMessageId });
        tryWriteJson(storage, STORAGE_KEY, activeMailbox);
      },
      openSwitcher: () => set({ isSwitcherOpen: true }),
      closeSwitcher: () => set({ isSwitcherOpen: false }),
    },
  }));
}
