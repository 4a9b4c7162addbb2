import type { Message } from "../api/generated/schema";
import { closeDraft, releaseAttachments } from "./closeDraft";
import { createDraftFromMessage } from "./createDraft";
import { type Draft, isDeviceOnly, isUnsent } from "./draft";
import type { DraftManager } from "./draftManager";
import { fetchMessage } from "./serverDraft";

/** The server holds all of the draft, so the server's version can replace it. */
function isReplaceable(
  { store, openDraftIds }: DraftManager,
  id: string,
): boolean {
  const draft = store.getDraft(id);
  return (
    isUnsent(draft) &&
    !isDeviceOnly(draft) &&
    draft.status !== "sending" &&
    !openDraftIds.has(id)
  );
}

async function canWriteFrom(
  { api }: DraftManager,
  mailboxId: string,
): Promise<boolean> {
  const { items } = await api.get("/mailboxes");
  return items.some(
    ({ id, accessLevel }) => id === mailboxId && accessLevel === "full",
  );
}

function adoptServerVersion(
  manager: DraftManager,
  draft: Draft,
  message: Message,
): void {
  const serverDraft = createDraftFromMessage(message);
  const attachments = serverDraft.attachments.map(
    (attachment) =>
      draft.attachments.find(
        ({ uploadId }) => uploadId === attachment.uploadId,
      ) ?? attachment,
  );
  manager.store.setDraft({ ...serverDraft, id: draft.id, attachments });
  releaseAttachments(
    manager,
    draft.attachments.filter((attachment) => !attachments.includes(attachment)),
  );
}

async function refreshDraft(manager: DraftManager, id: string): Promise<void> {
  if (!isReplaceable(manager, id)) return;
  const draft = manager.store.getDraft(id);
  const message = await fetchMessage(manager, draft.messageId);
  // Ended access also answers 404, and must not delete what the user wrote.
  if (!message && !(await canWriteFrom(manager, draft.mailboxId))) return;
  if (!isReplaceable(manager, id)) return;

  if (message?.status !== "draft") {
    manager.store.updateDraft(id, { revision: null });
    closeDraft(manager, id, message ? "sent" : "discarded");
  } else if (message.revision !== draft.revision) {
    adoptServerVersion(manager, draft, message);
  }
}

/** Applies what other devices did: an edit, a send or a discard. */
export async function refreshDrafts(manager: DraftManager): Promise<void> {
  if (manager.connectivity.isOffline()) return;
  // A draft that cannot be refreshed stays as it is.
  await Promise.allSettled(
    manager.store
      .listDrafts()
      .map(({ id }) =>
        manager.enqueueRequest(id, () => refreshDraft(manager, id)),
      ),
  );
}
