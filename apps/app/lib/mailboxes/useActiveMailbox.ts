import type { ActiveMailbox } from "./mailboxStore";
import { useMailboxState } from "./useMailboxStore";

export function useActiveMailbox(): ActiveMailbox {
  return useMailboxState((state) => state.activeMailbox);
}

export function useActiveMailboxId(): string {
  return useMailboxState((state) => state.activeMailbox.id);
}

export function useCanWrite(): boolean {
  return useMailboxState((state) => state.activeMailbox.accessLevel === "full");
}
