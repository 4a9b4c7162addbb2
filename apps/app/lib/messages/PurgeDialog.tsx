import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { MessageHeader } from "../api/generated/schema";
import { ConfirmDialog } from "../components";
import { useMoveActions } from "./useMoveActions";

interface PurgeDialogProps {
  /** The dialog is hidden while this is null. */
  messages: MessageHeader[] | null;
  onClose: () => void;
  onPurged?: () => void;
}

export function PurgeDialog({
  messages,
  onClose,
  onPurged,
}: PurgeDialogProps): ReactElement | null {
  const { t } = useTranslation("messageList");
  const { purgeMessages } = useMoveActions();
  if (!messages) return null;
  const count = messages.length;

  return (
    <ConfirmDialog
      visible
      destructive
      icon="trash-outline"
      title={t("purge.title", { count })}
      message={t("purge.message", { count, subject: messages[0]?.subject })}
      confirmLabel={t("action.purge")}
      onClose={onClose}
      onConfirm={() => {
        purgeMessages(messages);
        onClose();
        onPurged?.();
      }}
    />
  );
}
