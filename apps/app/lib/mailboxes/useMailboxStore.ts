import { useStore } from "zustand";

import { createScopedHook } from "../session/createScopedHook";
import { createMailboxStore, type MailboxState } from "./mailboxStore";

export const useMailboxStore = createScopedHook(createMailboxStore);

export function useMailboxState<Value>(
  selectValue: (state: MailboxState) => Value,
): Value {
  return useStore(useMailboxStore(), selectValue);
}
