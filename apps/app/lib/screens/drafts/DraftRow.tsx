import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  IconButton,
  type IconName,
  Tag,
  Text,
  Touchable,
} from "../../components";
import { showDraft } from "../../drafts/navigation";
import { useFormatter } from "../../i18n";
import { useServices } from "../../platform/ServicesProvider";
import { layout, spacing, type Tone } from "../../theme";

const STATUS_TAGS = {
  draft: { tone: "neutral", icon: "create-outline" },
  sending: { tone: "primary", icon: "paper-plane-outline" },
  failed: { tone: "danger", icon: "alert-circle-outline" },
} satisfies Record<string, { tone: Tone; icon: IconName }>;

interface DraftRowProps {
  draftId: string;
  status: keyof typeof STATUS_TAGS;
  recipientName: string;
  subject: string;
  updatedAt: string | number;
  /** Gets the subject as the row shows it. */
  onDelete: (subject: string) => void;
}

export function DraftRow({
  draftId,
  status,
  recipientName,
  subject,
  updatedAt,
  onDelete,
}: DraftRowProps): ReactElement {
  const { t } = useTranslation("compose");
  const { clock } = useServices();
  const { formatRowDate } = useFormatter();
  const recipientText = recipientName.trim() || t("unsent.noRecipient");
  const subjectText = subject.trim() || t("unsent.noSubject");
  const statusText = t(`unsent.${status}`);
  const dateText = formatRowDate(updatedAt, clock.getWallTime());

  return (
    <View style={styles.row}>
      <Touchable
        feedback="highlight"
        aria-label={[statusText, recipientText, subjectText, dateText].join(
          ", ",
        )}
        onPress={() => showDraft(draftId)}
        style={styles.content}
      >
        <Text weight="medium" numberOfLines={2}>
          {recipientText}
        </Text>
        <Text variant="subject" color="textSecondary" numberOfLines={2}>
          {subjectText}
        </Text>
        <View style={styles.footer}>
          <Tag label={statusText} {...STATUS_TAGS[status]} />
          <Text variant="caption" color="textSecondary">
            {dateText}
          </Text>
        </View>
      </Touchable>
      {status !== "sending" && (
        <IconButton
          variant="plain"
          icon="trash-outline"
          color="textSecondary"
          label={t("unsent.deleteLabel", { subject: subjectText })}
          onPress={() => onDelete(subjectText)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingRight: spacing.xs },
  content: {
    flex: 1,
    paddingLeft: layout.rowPadding,
    paddingVertical: spacing.md,
  },
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.sm,
    paddingTop: 6,
  },
});
