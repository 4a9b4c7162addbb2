import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AttachmentRow } from "../../../attachments/AttachmentRow";
import { useOpenAttachment } from "../../../attachments/useOpenAttachment";
import { IconButton, ProgressBar, Text } from "../../../components";
import { removeAttachment } from "../../../drafts/attachments/editAttachments";
import type { DraftAttachment } from "../../../drafts/draft";
import { syncDraft } from "../../../drafts/syncDraft";
import {
  useDraftManager,
  useDraftState,
} from "../../../drafts/useDraftManager";
import { AppError, isTransientError, useErrorToast } from "../../../errors";
import { describeError } from "../../../errors/describeError";
import { useAnnouncement } from "../../../hooks";
import { useIsOffline } from "../../../query";

interface DraftAttachmentRowProps {
  draftId: string;
  attachment: DraftAttachment;
  isReadOnly: boolean;
}

export function DraftAttachmentRow({
  draftId,
  attachment,
  isReadOnly,
}: DraftAttachmentRowProps): ReactElement {
  const { t } = useTranslation("compose");
  const manager = useDraftManager();
  const openAttachment = useOpenAttachment();
  const showError = useErrorToast();
  const isOffline = useIsOffline();
  const upload = useDraftState(({ uploads }) => uploads[attachment.id]);
  const { fileName, mimeType, sizeBytes, path, uploadId } = attachment;

  const isUploading = upload?.status === "uploading";
  const error = upload?.status === "failed" ? new AppError(upload.code) : null;
  const errorText = error ? describeUploadError(error) : undefined;
  const waitingText =
    uploadId === null && !upload ? t("attachments.waiting") : undefined;
  const statusText = isUploading
    ? t("attachments.uploading", { fileName })
    : errorText && `${fileName}, ${errorText}`;
  useAnnouncement(error ? statusText : undefined);

  function showPreview(): void {
    const { mailboxId, messageId } = manager.store.getDraft(draftId);
    const file = { fileName, mimeType, sizeBytes };
    if (path !== null) openAttachment({ ...file, path });
    else if (uploadId !== null) {
      openAttachment({ ...file, id: uploadId, mailboxId, messageId });
    } else showError(new AppError("file_missing"));
  }

  const actions = (
    <>
      {isTransientError(error) && (
        <IconButton
          variant="plain"
          icon="refresh"
          color="primary"
          label={t("attachments.retry", { fileName })}
          disabled={isOffline}
          onPress={() => void syncDraft(manager, draftId)}
        />
      )}
      <IconButton
        variant="plain"
        icon="close"
        color="textSecondary"
        label={t(isUploading ? "attachments.cancel" : "attachments.remove", {
          fileName,
        })}
        onPress={() =>
          void removeAttachment(manager, draftId, attachment).catch(showError)
        }
      />
    </>
  );

  return (
    <AttachmentRow
      file={attachment}
      subtitle={statusText ? "" : waitingText}
      {...(statusText && { "aria-label": statusText })}
      onPress={showPreview}
      action={isReadOnly ? undefined : actions}
    >
      {isUploading && (
        <ProgressBar
          progress={upload.progress}
          label={t("attachments.uploading", { fileName })}
        />
      )}
      {errorText && (
        <Text variant="small" color="danger">
          {errorText}
        </Text>
      )}
    </AttachmentRow>
  );
}

function describeUploadError(error: AppError): string {
  const { title, message, supportCode } = describeError(error);
  return `${isTransientError(error) ? title : message} · ${supportCode}`;
}
