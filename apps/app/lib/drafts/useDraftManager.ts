import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { createScopedHook } from "../session/createScopedHook";
import type { Draft } from "./draft";
import { createDraftManager } from "./draftManager";
import { type DraftState, selectDraft } from "./draftStore";

export const useDraftManager = createScopedHook(createDraftManager);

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
