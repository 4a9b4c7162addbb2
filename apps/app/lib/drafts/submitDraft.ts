import type { Message, Submission } from "../api/generated/schema";
import { isTransientError, toAppError } from "../errors/AppError";
import { invalidateMailbox } from "../messages/invalidateMailbox";
import { closeDraft } from "./closeDraft";
import { createSubmission } from "./createSubmission";
import {
  detachFromServer,
  type Draft,
  getPendingAttachments,
  isClosed,
} from "./draft";
import type { DraftManager } from "./draftManager";

/** Posts `submission`, and records what the response says about the revision. */
async function postSubmission(
  { api, store }: DraftManager,
  id: string,
  submission: Submission,
): Promise<Message> {
  function recordResponse(changes: Partial<Draft>): void {
    if (store.getDraft(id).messageId !== submission.id) return;
    store.updateDraft(id, {
      ...changes,
      unconfirmedSave: null,
      hasUnconfirmedSend: false,
    });
  }

  if (submission.submitMode === "draft") {
    store.updateDraft(id, { unconfirmedSave: submission });
  } else {
    store.updateDraft(id, { hasUnconfirmedSend: true });
  }
  try {
    const message = await api.post("/messages", { body: submission });
    recordResponse({ revision: message.revision });
    return message;
  } catch (error) {
    if (!isTransientError(error)) recordResponse({});
    throw error;
  }
}

/**
 * Learns the revision that a lost response held. Without it the server would
 * take the next save for a conflict and keep two drafts.
 */
async function repeatUnconfirmedSave(
  manager: DraftManager,
  id: string,
): Promise<void> {
  const { unconfirmedSave } = manager.store.getDraft(id);
  if (!unconfirmedSave) return;
  try {
    await postSubmission(manager, id, unconfirmedSave);
  } catch (error) {
    // A refusal concerns content that the next submission replaces.
    if (isTransientError(error)) throw error;
  }
}

function keepAsNewDraft(
  manager: DraftManager,
  id: string,
  sentAt: string,
): void {
  const { store, services } = manager;
  const draft = {
    ...detachFromServer(store.getDraft(id), services.crypto.createUuid()),
    earlierVersionSentAt: sentAt,
  };
  store.setDraft(draft);
  manager.events.emit({ type: "alreadySent", draft });
  void invalidateMailbox(manager.queryClient, draft.mailboxId);
}

function forgetUploads(
  { store }: DraftManager,
  id: string,
  uploadIds: string[],
): void {
  const attachments = store
    .getDraft(id)
    .attachments.map((attachment) =>
      attachment.uploadId !== null && uploadIds.includes(attachment.uploadId)
        ? { ...attachment, uploadId: null }
        : attachment,
    );
  store.updateDraft(id, { attachments });
}

/** The user discarded or moved the draft while its request was in flight. */
function isSuperseded({ store }: DraftManager, submitted: Draft): boolean {
  const current = store.getDraft(submitted.id);
  return isClosed(current) || current.messageId !== submitted.messageId;
}

/**
 * Saves or sends the current content. Must run in the draft's request queue.
 * "outdated" means that the draft needs another submission, after any uploads.
 */
export async function submitDraft(
  manager: DraftManager,
  id: string,
  submitMode: Submission["submitMode"],
): Promise<"done" | "outdated"> {
  const { store } = manager;
  await repeatUnconfirmedSave(manager, id);
  const submitted = store.getDraft(id);
  if (isClosed(submitted)) return "done";

  let message: Message;
  try {
    message = await postSubmission(
      manager,
      id,
      createSubmission(submitted, submitMode),
    );
  } catch (error) {
    if (isSuperseded(manager, submitted)) return "done";
    const { sentAt, missingIds } = toAppError(error).problem ?? {};
    if (sentAt) keepAsNewDraft(manager, id, sentAt);
    else if (missingIds) forgetUploads(manager, id, missingIds);
    else throw error;
    return "outdated";
  }

  if (isSuperseded(manager, submitted)) return "done";
  if (message.status === "draft") {
    store.updateDraft(id, { savedEditCount: submitted.editCount });
    return "done";
  }
  const current = store.getDraft(id);
  if (current.editCount !== submitted.editCount) return "outdated";
  if (getPendingAttachments(current).length > 0) {
    keepAsNewDraft(manager, id, message.receivedAt);
    return "outdated";
  }
  closeDraft(manager, id, "sent");
  manager.events.emit({ type: "sent", draft: submitted });
  return "done";
}
