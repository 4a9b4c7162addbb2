import { uploadAttachments } from "./attachments/uploadAttachments";
import { hasUnsavedEdits } from "./draft";
import type { DraftManager } from "./draftManager";
import { deleteServerDraft } from "./serverDraft";
import { submitDraft } from "./submitDraft";

const SAVE_DELAY_MS = 1500;

/** Brings the server's copy up to date: saves the edits, or deletes it. */
async function saveToServer(manager: DraftManager, id: string): Promise<void> {
  const result = await manager.enqueueRequest(id, async () => {
    const draft = manager.store.getDraft(id);
    if (draft.status === "discarded") return deleteServerDraft(manager, id);
    const isEditable = draft.status === "draft" || draft.status === "failed";
    if (isEditable && hasUnsavedEdits(draft)) {
      return submitDraft(manager, id, "draft");
    }
  });
  if (result === "outdated") await syncDraft(manager, id);
}

/** The draft is safe on the device, and the next edit or reconnect retries. */
async function saveInBackground(
  manager: DraftManager,
  id: string,
): Promise<void> {
  if (manager.connectivity.isOffline()) return;
  await saveToServer(manager, id).catch(() => undefined);
}

/** Saves the text without waiting for the files, then again with them. */
export async function syncDraft(
  manager: DraftManager,
  id: string,
): Promise<void> {
  if (manager.connectivity.isOffline()) return;
  await Promise.all([
    saveInBackground(manager, id),
    uploadAttachments(manager, id),
  ]);
  await saveInBackground(manager, id);
}

export function scheduleSave(manager: DraftManager, id: string): void {
  clearTimeout(manager.saveTimers.get(id));
  const timer = setTimeout(
    () => void saveInBackground(manager, id),
    SAVE_DELAY_MS,
  );
  manager.saveTimers.set(id, timer);
}
