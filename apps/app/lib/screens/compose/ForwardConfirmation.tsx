import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ConfirmDialog, Text } from "../../components";
import { normalizeRecipient } from "../../drafts/createSubmission";
import type { DraftContent } from "../../drafts/draft";
import { createStyles, radii, spacing } from "../../theme";

/** "050348-1234" or "11 22 33 44", as the numbers are usually written. */
function formatNumber(content: DraftContent): string {
  const digits = normalizeRecipient(content) ?? "";
  return content.recipientType === "person"
    ? digits.replace(/^\d{6}/, "$&-")
    : digits.replace(/\d\d(?=\d)/g, "$& ");
}

interface ForwardConfirmationProps {
  /** Null hides the dialog. */
  content: DraftContent | null;
  onConfirm: () => void;
  onClose: () => void;
}

export function ForwardConfirmation({
  content,
  onConfirm,
  onClose,
}: ForwardConfirmationProps): ReactElement | null {
  const { t } = useTranslation("compose");
  const styles = useStyles();
  if (!content) return null;

  return (
    <ConfirmDialog
      scrollsActions
      visible
      onClose={onClose}
      icon="arrow-redo-outline"
      title={t("forward.confirmTitle")}
      message={t("forward.confirmMessage")}
      confirmLabel={t("forward.confirm")}
      onConfirm={onConfirm}
    >
      <View accessible style={styles.number}>
        <Text variant="caption" color="textSecondary">
          {t(
            content.recipientType === "person"
              ? "fields.person"
              : "fields.business",
          )}
        </Text>
        <Text variant="letter" weight="semibold">
          {formatNumber(content)}
        </Text>
      </View>
    </ConfirmDialog>
  );
}

const useStyles = createStyles(({ colors }) => ({
  number: {
    padding: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceMuted,
  },
}));
