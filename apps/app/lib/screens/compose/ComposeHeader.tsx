import { useIsFocused } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { Button, HeaderBar } from "../../components";
import type { ComposeKind } from "../../drafts/composeSchema";
import { type Draft, isPristine } from "../../drafts/draft";
import { useDraft, useDraftState } from "../../drafts/useDraftManager";
import { useBackHandler } from "../../hooks";
import { goBack } from "../../navigation/goBack";
import { useIsOffline } from "../../query";
import { CloseDialog } from "./CloseDialog";

function getVisibleStatus(draft: Draft): "draft" | "sending" | "failed" | null {
  const { status } = draft;
  return status === "sent" || status === "discarded" || isPristine(draft)
    ? null
    : status;
}

interface ComposeHeaderProps {
  draftId: string;
  kind: ComposeKind;
  isAddingFiles: boolean;
  onSend: () => void;
}

export function ComposeHeader({
  draftId,
  kind,
  isAddingFiles,
  onSend,
}: ComposeHeaderProps): ReactElement {
  const { t } = useTranslation("compose");
  const isOffline = useIsOffline();
  const isFocused = useIsFocused();

  const status = useDraft(draftId, getVisibleStatus);
  const hasWriteFailed = useDraftState(
    (state) => state.hasWriteFailed[draftId],
  );
  const [isCloseDialogVisible, setIsCloseDialogVisible] = useState(false);

  const isUnsaved = status === "draft" && hasWriteFailed;
  const subtitle = status && !isUnsaved ? t(`status.${status}`) : undefined;

  function requestClose(): void {
    Keyboard.dismiss();
    if (status === "draft" || status === "failed") {
      setIsCloseDialogVisible(true);
    } else goBack();
  }

  useBackHandler(isFocused, requestClose);

  return (
    <>
      <HeaderBar
        onClose={requestClose}
        title={t(`title.${kind}`)}
        subtitle={subtitle}
        trailing={
          <Button
            size="pill"
            icon="send"
            label={t("send")}
            loading={status === "sending"}
            disabled={isOffline || isAddingFiles}
            accessibilityHint={isOffline ? t("offline") : undefined}
            onPress={onSend}
          />
        }
      />
      <CloseDialog
        draftId={draftId}
        visible={isCloseDialogVisible}
        onClose={() => setIsCloseDialogVisible(false)}
      />
    </>
  );
}
