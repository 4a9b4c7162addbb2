import { invalidateAuthorities } from "../authorities/authorityKeys";
import { hasErrorCode } from "../errors/AppError";
import { invalidateMailbox } from "../messages/invalidateMailbox";
import type { Message } from "../messages/types";
import { EMPTY_CONTENT } from "./createDraft";
import { type DraftAttachment, mayExistOnServer } from "./draft";
import type { DraftManager } from "./draftManager";

/** Stops the upload and deletes the device's copy. */
export async function releaseAttachment(
  manager: DraftManager,
  { id, path }: DraftAttachment,
): Promise<void> {
  manager.uploadControllers.get(id)?.abort();
  if (path !== null) await manager.services.files.deleteFile(path);
}

/** Ends the draft on this device, and deletes its text and files. */
export function closeDraft(
  manager: DraftManager,
  id: string,
  status: "sent" | "discarded",
): void {
  const { attachments, mailboxId } = manager.store.getDraft(id);
  manager.store.updateDraft(id, {
    status,
    content: EMPTY_CONTENT,
    attachments: [],
  });
  // A file that cannot be deleted now goes with the next wipe.
  void Promise.allSettled(
    attachments.map((attachment) => releaseAttachment(manager, attachment)),
  );
  if (status === "sent") {
    void invalidateMailbox(manager.queryClient, mailboxId);
    void invalidateAuthorities(manager.queryClient);
  }
}

/** Resolves with null if the server has no such message for this user. */
export async function fetchMessage(
  { api }: DraftManager,
  messageId: string,
): Promise<Message | null> {
  try {
    return await api.get("/messages/{id}", { path: { id: messageId } });
  } catch (error) {
    if (hasErrorCode(error, "message_not_found")) return null;
    throw error;
  }
}

/** Must run in the draft's request queue. */
export async function deleteServerDraft(
  manager: DraftManager,
  id: string,
): Promise<void> {
  const draft = manager.store.getDraft(id);
  if (!mayExistOnServer(draft)) return;

  // The same request would purge a message that was sent and then trashed.
  const message = await fetchMessage(manager, draft.messageId);
  if (message?.status === "draft") {
    await manager.api.delete("/messages/{id}", { path: { id: message.id } });
  }
  manager.store.updateDraft(id, { revision: null, unconfirmedSave: null });
  void invalidateMailbox(manager.queryClient, draft.mailboxId);
}
