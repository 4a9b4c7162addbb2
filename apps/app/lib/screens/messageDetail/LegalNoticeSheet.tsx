import { useIsFocused } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button, Dialog, Sheet, Text } from "../../components";
import { useIsNarrow } from "../../hooks";
import { useActiveMailbox } from "../../mailboxes/useActiveMailbox";
import { OfflineBanner, useIsOffline } from "../../query";
import { useIsLocked } from "../../session";
import { layout, spacing } from "../../theme";

interface LegalNoticeSheetProps {
  senderName: string;
  onConsent: () => void;
  onCancel: () => void;
}

export function LegalNoticeSheet({
  senderName,
  onConsent,
  onCancel,
}: LegalNoticeSheetProps): ReactElement {
  const { t } = useTranslation(["messageDetail", "common"]);
  const { ownerType, ownerName } = useActiveMailbox();
  const isNarrow = useIsNarrow();
  const isFocused = useIsFocused();
  const isLocked = useIsLocked();
  // Offline, the server would record a later time of service than the true one.
  const isOffline = useIsOffline();

  const modalProps = {
    visible: isFocused && !isLocked,
    title: t("legalNotice.title"),
    onClose: onCancel,
  };
  const explanation = (
    <>
      <Text>
        {t(
          ownerType === "self"
            ? "legalNotice.explanation"
            : "legalNotice.organisationExplanation",
          {
            sender: senderName,
            owner: ownerName,
          },
        )}
      </Text>
      <Text variant="small" color="textSecondary">
        {t("legalNotice.cancelNote")}
      </Text>
      <OfflineBanner message={t("legalNotice.offline")} />
    </>
  );
  const actions = (
    <>
      <Button
        icon="mail-open-outline"
        label={t("legalNotice.open")}
        disabled={isOffline}
        onPress={onConsent}
      />
      <Button variant="tonal" label={t("common:cancel")} onPress={onCancel} />
    </>
  );

  // With large text a sheet's buttons would be off screen; a dialog pins them.
  if (isNarrow) {
    return (
      <Dialog {...modalProps} actions={actions}>
        {explanation}
      </Dialog>
    );
  }
  return (
    <Sheet {...modalProps}>
      <View style={styles.content}>
        {explanation}
        <View style={styles.actions}>{actions}</View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: layout.rowPadding },
  actions: { gap: spacing.sm, marginTop: spacing.sm },
});
