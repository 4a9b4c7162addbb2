import { getMailboxDirectory } from "../../mailboxes/getMailboxDirectory";
import type { PickedFile } from "../../platform/pickers";
import { releaseAttachment } from "../closeDraft";
import { type DraftAttachment, isClosed } from "../draft";
import type { DraftManager } from "../draftManager";
import { editDraft } from "../editDraft";
import { syncDraft } from "../syncDraft";
import {
  findExceededLimit,
  type Refusal,
  type RefusalReason,
} from "./attachmentLimits";
import { createFileName, FILE_EXTENSIONS, prepareFile } from "./prepareFile";

async function addFile(
  manager: DraftManager,
  draftId: string,
  pickedFile: PickedFile,
): Promise<RefusalReason | null> {
  const { store } = manager;
  const { crypto, files, pickers } = manager.services;

  // The size counts after conversion, which can bring a photo under the limit.
  const prepared = await prepareFile(pickers, pickedFile);
  if (prepared.status === "refused") return prepared.reason;
  const { file, mimeType } = prepared;
  const { attachments, mailboxId } = store.getDraft(draftId);
  const exceededLimit = findExceededLimit(attachments, file);
  if (exceededLimit) {
    await pickers.discardFile(file);
    return exceededLimit;
  }

  const id = crypto.createUuid();
  const path = `${getMailboxDirectory(mailboxId)}/drafts/${id}.${FILE_EXTENSIONS[mimeType]}`;
  await files.importFile(file, path);
  const draft = store.getDraft(draftId);
  if (isClosed(draft)) {
    await files.deleteFile(path);
    return null;
  }
  const fileName = createFileName(file.name, mimeType);
  editDraft(manager, draftId, {
    attachments: [
      ...draft.attachments,
      {
        id,
        fileName,
        mimeType,
        sizeBytes: file.sizeBytes,
        path,
        uploadId: null,
      },
    ],
  });
  return null;
}

/** Adds each acceptable file, starts the uploads, and returns the refusals. */
export async function addAttachments(
  manager: DraftManager,
  draftId: string,
  pickedFiles: PickedFile[],
): Promise<Refusal[]> {
  const refusals: Refusal[] = [];
  for (const file of pickedFiles) {
    const reason = await addFile(manager, draftId, file).catch(
      () => "unreadable" as const,
    );
    if (!reason) continue;
    refusals.push({ fileName: file.name, reason });
    await manager.services.pickers.discardFile(file);
  }
  void syncDraft(manager, draftId);
  return refusals;
}

/** Also cancels the file's upload. */
export async function removeAttachment(
  manager: DraftManager,
  draftId: string,
  attachment: DraftAttachment,
): Promise<void> {
  const { attachments } = manager.store.getDraft(draftId);
  editDraft(manager, draftId, {
    attachments: attachments.filter(({ id }) => id !== attachment.id),
  });
  await releaseAttachment(manager, attachment);
}
