import { invalidateAuthorities } from "../authorities/authorityKeys";
import { invalidateMailbox } from "../messages/invalidateMailbox";
import { EMPTY_CONTENT } from "./createDraft";
import type { DraftAttachment } from "./draft";
import type { DraftManager } from "./draftManager";

/** Stops the upload and deletes the device's copy. */
export async function releaseAttachment(
  manager: DraftManager,
  { id, path }: DraftAttachment,
): Promise<void> {
  manager.uploadControllers.get(id)?.abort();
  if (path !== null) await manager.services.files.deleteFile(path);
}

/** A file that cannot be deleted now goes with the next wipe. */
export function releaseAttachments(
  manager: DraftManager,
  attachments: DraftAttachment[],
): void {
  void Promise.allSettled(
    attachments.map((attachment) => releaseAttachment(manager, attachment)),
  );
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
  releaseAttachments(manager, attachments);
  if (status === "sent") {
    void invalidateMailbox(manager.queryClient, mailboxId);
    void invalidateAuthorities(manager.queryClient);
  }
}
