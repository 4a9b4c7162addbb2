import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, Dialog, useToast } from "../../components";
import { discardDraft } from "../../drafts/editDraft";
import { useDraftManager } from "../../drafts/useDraftManager";
import { goBack } from "../../navigation/goBack";
import { useSaveDraft } from "./useSaveDraft";

interface CloseDialogProps {
  draftId: string;
  visible: boolean;
  onClose: () => void;
}

export function CloseDialog({
  draftId,
  visible,
  onClose,
}: CloseDialogProps): ReactElement {
  const { t } = useTranslation("compose");
  const { showToast } = useToast();
  const manager = useDraftManager();
  const saveDraft = useSaveDraft(draftId);

  function handleKeep(): void {
    onClose();
    saveDraft();
    goBack();
  }

  function handleDiscard(): void {
    onClose();
    discardDraft(manager, draftId);
    showToast({ message: t("toast.discarded") });
    goBack();
  }

  return (
    <Dialog
      visible={visible}
      onClose={onClose}
      icon="create-outline"
      title={t("close.title")}
      message={t("close.message")}
      actions={
        <>
          <Button label={t("close.keep")} onPress={handleKeep} />
          <Button
            variant="dangerTonal"
            label={t("close.discard")}
            onPress={handleDiscard}
          />
          <Button
            variant="text"
            label={t("close.continue")}
            onPress={onClose}
          />
        </>
      }
    />
  );
}
