import type { MessageHeader } from "../api/generated/schema";
import { closeDraft } from "./closeDraft";
import { createEmptyDraft } from "./createDraft";
import { detachFromServer, type Draft, isClosed } from "./draft";
import type { DraftManager } from "./draftManager";
import { UNKNOWN_REVISION } from "./serverDraft";
import { scheduleSave, syncDraft } from "./syncDraft";

type DraftEdit = Partial<Pick<Draft, "content" | "attachments" | "original">>;

/** Stores `edit` on the device at once, and on the server after a pause. */
export function editDraft(
  manager: DraftManager,
  id: string,
  edit: DraftEdit,
): void {
  const draft = manager.store.getDraft(id);
  if (isClosed(draft)) return;
  manager.store.updateDraft(id, {
    ...edit,
    status: "draft",
    failure: null,
    updatedAt: manager.services.clock.getWallTime(),
    editCount: draft.editCount + 1,
  });
  scheduleSave(manager, id);
}

/** Registers a draft that a form shows. Call the result when the form closes. */
export function openDraft(manager: DraftManager, draft: Draft): () => void {
  const { store, openDraftIds } = manager;
  if (!store.state.getState().drafts[draft.id]) store.setDraft(draft);
  openDraftIds.add(draft.id);
  return () => void openDraftIds.delete(draft.id);
}

export function discardDraft(manager: DraftManager, id: string): void {
  closeDraft(manager, id, "discarded");
  void syncDraft(manager, id);
}

/** Discards a draft that this device has never opened, also while offline. */
export function discardServerDraft(
  manager: DraftManager,
  { id, mailboxId, receivedAt }: MessageHeader,
): void {
  const draft = {
    ...createEmptyDraft(manager.services.crypto.createUuid(), mailboxId),
    messageId: id,
    revision: UNKNOWN_REVISION,
    updatedAt: Date.parse(receivedAt),
  };
  manager.store.setDraft(draft);
  discardDraft(manager, draft.id);
}

/** Makes a reply or forward whose original is gone a message of its own. */
export function removeOriginal(manager: DraftManager, id: string): void {
  const { content } = manager.store.getDraft(id);
  const isToAuthority = content.recipientType === "authority";
  editDraft(manager, id, {
    original: null,
    content: isToAuthority
      ? content
      : { ...content, recipientType: "authority", recipient: "" },
  });
}

/** The server's draft and uploads belong to one mailbox, so both are replaced. */
export async function moveDraft(
  manager: DraftManager,
  id: string,
  mailboxId: string,
): Promise<void> {
  const { store, services, uploadControllers } = manager;
  const draft = store.getDraft(id);
  for (const attachment of draft.attachments) {
    uploadControllers.get(attachment.id)?.abort();
  }
  const replacedId = services.crypto.createUuid();
  store.setDraft({
    ...detachFromServer(draft, services.crypto.createUuid()),
    mailboxId,
    attachments: draft.attachments.map((attachment) => ({
      ...attachment,
      uploadId: null,
    })),
  });
  store.setDraft({ ...draft, id: replacedId, attachments: [] });
  closeDraft(manager, replacedId, "discarded");

  // In this order, a save in flight ends before its server draft is deleted.
  await syncDraft(manager, id);
  await syncDraft(manager, replacedId);
}
