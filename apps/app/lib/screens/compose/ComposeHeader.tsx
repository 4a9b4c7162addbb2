import { useIsFocused } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";

import { Button, Column, HeaderBar, Text } from "../../components";
import type { ComposeKind } from "../../drafts/composeSchema";
import { type Draft, isPristine } from "../../drafts/draft";
import { useDraft } from "../../drafts/DraftsProvider";
import { useBackHandler, useIsNarrow } from "../../hooks";
import { goBack } from "../../navigation/goBack";
import { useIsOffline } from "../../query";
import { spacing } from "../../theme";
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
  const [isCloseDialogVisible, setIsCloseDialogVisible] = useState(false);

  // The title has no room between the two buttons.
  const isNarrow = useIsNarrow();
  const title = t(`title.${kind}`);
  const subtitle = status ? t(`status.${status}`) : undefined;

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
        {...(!isNarrow && { title, subtitle })}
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
      {isNarrow && (
        <Column style={styles.titles}>
          <Text role="heading" weight="semibold">
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          )}
        </Column>
      )}
      <CloseDialog
        draftId={draftId}
        visible={isCloseDialogVisible}
        onClose={() => setIsCloseDialogVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  titles: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: spacing.md,
    paddingBottom: spacing.xs,
  },
});
