import type { Message } from "../api/generated/schema";
import { hasErrorCode } from "../errors/AppError";
import { invalidateMailbox } from "../messages/invalidateMailbox";
import { type Draft, mayExistOnServer } from "./draft";
import type { DraftManager } from "./draftManager";

/** A list row has no revision, so `updatedAt` identifies its version. */
export const UNKNOWN_REVISION = 0;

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

function isSavedElsewhere(draft: Draft, message: Message): boolean {
  if (draft.revision === UNKNOWN_REVISION) {
    return Date.parse(message.receivedAt) > draft.updatedAt;
  }
  const ownRevision = (draft.revision ?? 0) + (draft.unconfirmedSave ? 1 : 0);
  return (message.revision ?? 0) > ownRevision;
}

/**
 * Deletes the version that the user discarded, and keeps a later one from
 * another device. Must run in the draft's request queue.
 */
export async function deleteServerDraft(
  manager: DraftManager,
  id: string,
): Promise<void> {
  const { api, queryClient, services, store } = manager;
  const draft = store.getDraft(id);
  if (!mayExistOnServer(draft)) return;

  // The same request would purge a message that was sent and then trashed.
  const message = await fetchMessage(manager, draft.messageId);
  const isDraft = message?.status === "draft";
  if (isDraft && isSavedElsewhere(draft, message)) {
    // A discarded draft hides the server's row with the same `messageId`.
    store.updateDraft(id, { messageId: services.crypto.createUuid() });
  } else if (isDraft) {
    await api.delete("/messages/{id}", { path: { id: message.id } });
  }
  store.updateDraft(id, { revision: null, unconfirmedSave: null });
  void invalidateMailbox(queryClient, draft.mailboxId);
}
