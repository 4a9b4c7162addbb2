import type { MailboxControls } from "./mailboxStore";
import { useMailboxState } from "./useMailboxStore";

export function useMailboxControls(): MailboxControls {
  return useMailboxState((state) => state.controls);
}
