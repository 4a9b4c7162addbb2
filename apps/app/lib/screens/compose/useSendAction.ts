import { useEffect, useEffectEvent, useState } from "react";
import type { UseFormReturn } from "react-hook-form";
import { Keyboard } from "react-native";

import { type DraftContent, getPendingAttachments } from "../../drafts/draft";
import type { DraftEvent } from "../../drafts/draftManager";
import { sendDraft } from "../../drafts/sendDraft";
import { useDraftManager } from "../../drafts/useDraftManager";
import { useShowSentFolder } from "./useShowSentFolder";

interface SendAction {
  /** Validates, then sends or asks the user to confirm a typed number. */
  requestSend(): void;
  contentToConfirm: DraftContent | null;
  confirmSend(): void;
  cancelSend(): void;
}

/** `revealErrors` scrolls to the top, where the notices and pickers are. */
export function useSendAction(
  draftId: string,
  form: UseFormReturn<DraftContent>,
  revealErrors: () => void,
): SendAction {
  const manager = useDraftManager();
  const showSentFolder = useShowSentFolder(draftId);
  const [contentToConfirm, setContentToConfirm] = useState<DraftContent | null>(
    null,
  );

  const handleEvent = useEffectEvent(({ type, draft }: DraftEvent) => {
    if (draft.id !== draftId) return;
    if (type === "sent") showSentFolder();
    else revealErrors();
  });
  useEffect(
    () => manager.events.subscribe((event) => handleEvent(event)),
    [manager],
  );

  function confirmSend(): void {
    setContentToConfirm(null);
    const draft = manager.store.getDraft(draftId);
    void sendDraft(manager, draftId);
    // Uploads can take minutes. Otherwise the form stays to show a refusal.
    if (getPendingAttachments(draft).length > 0) showSentFolder();
  }

  function handleValid(content: DraftContent): void {
    Keyboard.dismiss();
    if (content.recipientType === "authority") confirmSend();
    else setContentToConfirm(content);
  }

  const submit = form.handleSubmit(handleValid, (errors) => {
    if (errors.recipient || errors.topic) revealErrors();
  });

  return {
    requestSend: () => void submit(),
    contentToConfirm,
    confirmSend,
    cancelSend: () => setContentToConfirm(null),
  };
}
