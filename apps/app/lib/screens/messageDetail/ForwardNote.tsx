import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Message } from "../../api/generated/schema";
import { Icon, Text } from "../../components";
import { useFormatter } from "../../i18n";
import { createStyles, radii, spacing } from "../../theme";
import { PlainText } from "./body/PlainText";

/** Set apart from the letter, so that the note is never read as the authority's words. */
export function ForwardNote({
  message,
}: {
  message: Message;
}): ReactElement | null {
  const { t } = useTranslation("messageDetail");
  const { formatDateTime } = useFormatter();
  const styles = useStyles();
  const {
    forwardedBy,
    forwardNote,
    senderName,
    originalReceivedAt,
    receivedAt,
  } = message;
  if (!forwardedBy) return null;

  return (
    <>
      <View style={styles.note}>
        <View style={styles.heading}>
          <Icon name="arrow-redo-outline" size={18} color="violet" />
          <Text
            role="heading"
            variant="small"
            weight="semibold"
            color="violet"
            style={styles.title}
          >
            {t("forward.by", { name: forwardedBy })}
          </Text>
        </View>
        {!!forwardNote && <PlainText text={forwardNote} />}
      </View>
      <Text
        role="heading"
        variant="small"
        weight="semibold"
        color="textSecondary"
        style={styles.original}
      >
        {t("forward.original", {
          sender: senderName,
          date: formatDateTime(originalReceivedAt ?? receivedAt),
        })}
      </Text>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  note: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.violetTint,
  },
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  title: { flex: 1 },
  original: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
}));
