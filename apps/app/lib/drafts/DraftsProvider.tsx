import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useMemo,
} from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { useAuthorities } from "../authorities/queries";
import { useServices } from "../platform/ServicesProvider";
import { useUserScope } from "../session";
import type { Draft } from "./draft";
import { createDraftManager, type DraftManager } from "./draftManager";
import { type DraftState, selectDraft } from "./draftStore";
import { startDraftSync } from "./startDraftSync";
import { useSendToasts } from "./useSendToasts";

const DraftManagerContext = createContext<DraftManager | null>(null);

export function DraftsProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const scope = useUserScope();
  const services = useServices();
  const manager = useMemo(
    () => createDraftManager(scope, services),
    [scope, services],
  );

  // Caches the directory before the user needs it without a connection.
  useAuthorities();
  useSendToasts(manager);
  useEffect(() => startDraftSync(manager), [manager]);

  return <DraftManagerContext value={manager}>{children}</DraftManagerContext>;
}

export function useDraftManager(): DraftManager {
  const manager = use(DraftManagerContext);
  if (!manager) throw new Error("useDraftManager requires a DraftsProvider.");
  return manager;
}

/** Every keystroke changes the state, so select only what is rendered. */
export function useDraftState<Value>(
  selectValue: (state: DraftState) => Value,
): Value {
  return useStore(useDraftManager().store.state, useShallow(selectValue));
}

export function useDraft<Value>(
  id: string,
  selectValue: (draft: Draft) => Value,
): Value {
  return useDraftState((state) => selectValue(selectDraft(state, id)));
}
