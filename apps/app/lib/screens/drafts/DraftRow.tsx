import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { MessageHeader } from "../../api/generated/schema";
import {
  IconButton,
  type IconName,
  SectorTile,
  Tag,
  Text,
  Touchable,
} from "../../components";
import { showCompose } from "../../drafts/navigation";
import { useIsNarrow } from "../../hooks";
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
  sector: MessageHeader["sector"];
  subject: string;
  updatedAt: string | number;
  /** Gets the subject as the row shows it. */
  onDelete: (subject: string) => void;
}

export function DraftRow({
  draftId,
  status,
  recipientName,
  sector,
  subject,
  updatedAt,
  onDelete,
}: DraftRowProps): ReactElement {
  const { t } = useTranslation(["compose", "messageList"]);
  const { clock } = useServices();
  const { formatRowDate } = useFormatter();
  const isNarrow = useIsNarrow();
  const lineCount = isNarrow ? undefined : 2;
  const recipientText = recipientName
    ? t("messageList:row.to", { name: recipientName })
    : t("unsent.noRecipient");
  const subjectText = subject.trim() || t("unsent.noSubject");
  const statusText = t(`unsent.${status}`);
  const dateText = formatRowDate(updatedAt, clock.getWallTime());

  return (
    <View>
      <Touchable
        feedback="highlight"
        aria-label={[statusText, recipientText, subjectText, dateText].join(
          ", ",
        )}
        onPress={() => showCompose({ draftId })}
        style={styles.row}
      >
        {!isNarrow && <SectorTile sector={sector} />}
        <View style={styles.texts}>
          <Text weight="medium" numberOfLines={lineCount}>
            {recipientText}
          </Text>
          <Text
            variant="subject"
            color="textSecondary"
            numberOfLines={lineCount}
          >
            {subjectText}
          </Text>
          <View style={styles.footer}>
            <Tag label={statusText} {...STATUS_TAGS[status]} />
            <Text variant="caption" color="textSecondary">
              {dateText}
            </Text>
          </View>
        </View>
      </Touchable>
      {status !== "sending" && (
        <View style={styles.deleteButton}>
          <IconButton
            variant="plain"
            icon="trash-outline"
            color="textSecondary"
            label={t("unsent.deleteLabel", { subject: subjectText })}
            onPress={() => onDelete(subjectText)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    gap: spacing.md,
    paddingHorizontal: layout.rowPadding,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  // Beside the row, because screen readers cannot reach a nested control.
  deleteButton: {
    position: "absolute",
    right: spacing.xxs,
    bottom: spacing.xxs,
  },
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.sm,
    paddingTop: 6,
    paddingRight: spacing.xxl,
  },
});
