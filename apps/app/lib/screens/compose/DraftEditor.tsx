import { type ReactElement, useLayoutEffect, useState } from "react";

import type { Draft } from "../../drafts/draft";
import { openDraft } from "../../drafts/editDraft";
import { useDraftManager, useDraftState } from "../../drafts/useDraftManager";
import { ComposeForm } from "./ComposeForm";

interface DraftEditorProps {
  /** Called once, with an unused id. */
  createDraft: (id: string) => Draft;
}

/** Keeps the draft open in the store for as long as its form is mounted. */
export function DraftEditor({
  createDraft,
}: DraftEditorProps): ReactElement | null {
  const manager = useDraftManager();
  const [initialDraft] = useState(() =>
    createDraft(manager.services.crypto.createUuid()),
  );
  const { id } = initialDraft;
  const original = useDraftState(({ drafts }) => drafts[id]?.original);

  useLayoutEffect(
    () => openDraft(manager, initialDraft),
    [manager, initialDraft],
  );

  if (original === undefined) return null;
  // Without its original the draft is another kind of message, in a new form.
  return <ComposeForm key={original?.kind} draftId={id} original={original} />;
}
