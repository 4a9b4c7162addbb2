import { type Draft, isUnsent } from "./draft";

export type ComposeParams = {
  /** A draft's id on this device or on the server. */
  draftId?: string;
  replyToId?: string;
  forwardOfId?: string;
};

/** Finds the draft to continue. Replying again continues the first reply. */
export function findDraft(
  drafts: Draft[],
  { draftId, replyToId }: ComposeParams,
): Draft | undefined {
  return drafts.filter(isUnsent).find(({ id, messageId, original }) => {
    if (draftId) return id === draftId || messageId === draftId;
    return original?.kind === "reply" && original.messageId === replyToId;
  });
}
