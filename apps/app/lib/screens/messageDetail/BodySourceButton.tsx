import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { stripBidiControls } from "../../attachments/fileTypes";
import type { ServerFile } from "../../attachments/types";
import { useOpenAttachment } from "../../attachments/useOpenAttachment";
import { Icon, Text, Touchable } from "../../components";
import { spacing } from "../../theme";

/** Quieter than an attachment row, because the body already shows the file's text. */
export function BodySourceButton({ file }: { file: ServerFile }): ReactElement {
  const { t } = useTranslation("messageDetail");
  const openAttachment = useOpenAttachment();

  return (
    <Touchable onPress={() => openAttachment(file)} style={styles.button}>
      <Icon name="document-outline" size={18} />
      <Text variant="caption" color="textSecondary" style={styles.label}>
        {t("original.source", { name: stripBidiControls(file.fileName) })}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    gap: spacing.sm,
    maxWidth: "100%",
    paddingHorizontal: spacing.xs,
  },
  label: { flexShrink: 1, textDecorationLine: "underline" },
});
