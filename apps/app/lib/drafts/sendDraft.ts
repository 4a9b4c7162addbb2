import { invalidateAuthorities } from "../authorities/authorityKeys";
import {
  AppError,
  hasErrorCode,
  isTransientError,
  toAppError,
} from "../errors/AppError";
import { uploadAttachments } from "./attachments/uploadAttachments";
import { getPendingAttachments, isClosed, type SendFailure } from "./draft";
import type { DraftManager } from "./draftManager";
import { submitDraft } from "./submitDraft";
import { syncDraft } from "./syncDraft";

/** The second attempt follows new uploads of files that the server removed. */
const MAX_ATTEMPT_COUNT = 2;

function isSending({ store }: DraftManager, id: string): boolean {
  return store.getDraft(id).status === "sending";
}

async function uploadAndSubmit(
  manager: DraftManager,
  id: string,
): Promise<void> {
  for (let attempt = 1; attempt <= MAX_ATTEMPT_COUNT; attempt += 1) {
    const uploadErrorCode = await uploadAttachments(manager, id);
    if (uploadErrorCode) throw new AppError(uploadErrorCode);
    await manager.enqueueRequest(id, async () => {
      // A save earlier in the queue can end the send, or lose an upload.
      const isReady =
        isSending(manager, id) &&
        getPendingAttachments(manager.store.getDraft(id)).length === 0;
      if (isReady) await submitDraft(manager, id, "send");
    });
    if (!isSending(manager, id)) return;
  }
  throw new AppError("attachment_not_found");
}

/**
 * Ends a send that has no successful response. If the outcome is unknown it
 * saves the draft first: the server answers that with the sent message if the
 * send arrived, and never sends because of it.
 */
export async function settleSend(
  manager: DraftManager,
  id: string,
  error: unknown,
): Promise<void> {
  if (isTransientError(error) || hasErrorCode(error, "send_interrupted")) {
    // If this save fails too, the next synchronization repeats it.
    await manager
      .enqueueRequest(id, () => submitDraft(manager, id, "draft"))
      .catch(() => undefined);
  }
  if (!isSending(manager, id)) return;

  const { code, problem } = toAppError(error);
  manager.store.updateDraft(id, {
    status: "failed",
    failure: {
      code: code === "cancelled" ? "send_interrupted" : code,
      fieldErrors: problem?.fieldErrors ?? [],
    },
  });
  // A refused recipient or topic means that the cached directory is outdated.
  if (code === "validation_failed") {
    void invalidateAuthorities(manager.queryClient);
  }
  manager.events.emit({ type: "failed", draft: manager.store.getDraft(id) });
}

/** False if the message needs an edit before the server can accept it. */
export function canResend({ code }: SendFailure): boolean {
  const error = new AppError(code);
  return (
    isTransientError(error) ||
    hasErrorCode(
      error,
      "send_interrupted",
      "upload_failed",
      "attachment_not_found",
      "unexpected",
    )
  );
}

/** Only a user's action calls this. The outcome is the draft's status. */
export async function sendDraft(
  manager: DraftManager,
  id: string,
): Promise<void> {
  const draft = manager.store.getDraft(id);
  if (draft.status === "sending" || isClosed(draft)) return;

  manager.store.updateDraft(id, {
    status: "sending",
    failure: null,
    updatedAt: manager.services.clock.getWallTime(),
    // Counts as an edit, so that a later save discovers an unconfirmed send.
    editCount: draft.editCount + 1,
  });
  try {
    await uploadAndSubmit(manager, id);
  } catch (error) {
    await settleSend(manager, id, error);
  }
  const isKeptAsNewDraft = manager.store.getDraft(id).status === "draft";
  if (isKeptAsNewDraft) void syncDraft(manager, id);
}
