import { throwIfAborted } from "../../api/abortSignals";
import { AppError, type AppErrorCode, toAppError } from "../../errors/AppError";
import { type DraftAttachment, getPendingAttachments } from "../draft";
import type { DraftManager } from "../draftManager";

async function transferFile(
  { api, services, store }: DraftManager,
  mailboxId: string,
  { id, path, fileName, mimeType, sizeBytes }: DraftAttachment,
  signal: AbortSignal,
): Promise<string> {
  if (path === null || !(await services.files.hasFile(path))) {
    throw new AppError("file_missing");
  }
  const upload = await api.uploadFile("/mailboxes/{id}/attachments", {
    path: { id: mailboxId },
    filePath: path,
    mimeType,
    fields: { fileName },
    signal,
    onProgress: ({ transferredBytes, totalBytes }) =>
      store.setUploadState(id, {
        status: "uploading",
        progress: transferredBytes / (totalBytes ?? sizeBytes),
      }),
  });
  return upload.id;
}

/** Resolves with the error code, or with null after success or cancellation. */
async function uploadAttachment(
  manager: DraftManager,
  draftId: string,
  attachment: DraftAttachment,
): Promise<AppErrorCode | null> {
  const { store, uploadControllers } = manager;
  const controller = new AbortController();
  uploadControllers.set(attachment.id, controller);
  store.setUploadState(attachment.id, { status: "uploading", progress: 0 });
  try {
    const { mailboxId } = store.getDraft(draftId);
    const uploadId = await transferFile(
      manager,
      mailboxId,
      attachment,
      controller.signal,
    );
    throwIfAborted(controller.signal);
    const { attachments, editCount } = store.getDraft(draftId);
    store.updateDraft(draftId, {
      editCount: editCount + 1,
      attachments: attachments.map((item) =>
        item.id === attachment.id ? { ...item, uploadId } : item,
      ),
    });
    store.setUploadState(attachment.id, undefined);
    return null;
  } catch (error) {
    if (controller.signal.aborted) return null;
    const { code } = toAppError(error, "upload_failed");
    store.setUploadState(attachment.id, { status: "failed", code });
    return code;
  } finally {
    uploadControllers.delete(attachment.id);
  }
}

/**
 * Uploads the draft's pending files one at a time, which suits a slow network.
 * Each gets one attempt. Resolves with the first error code, or with null.
 */
export function uploadAttachments(
  manager: DraftManager,
  draftId: string,
): Promise<AppErrorCode | null> {
  return manager.enqueueUpload(draftId, async () => {
    const errorCodes = new Map<string, AppErrorCode>();
    for (;;) {
      const pending = getPendingAttachments(manager.store.getDraft(draftId));
      const next = pending.find(({ id }) => !errorCodes.has(id));
      if (!next) return pending.map(({ id }) => errorCodes.get(id))[0] ?? null;
      const errorCode = await uploadAttachment(manager, draftId, next);
      if (errorCode) errorCodes.set(next.id, errorCode);
    }
  });
}
