import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { UpcomingItem } from "../api/generated/schema";
import { Icon, Text, Touchable } from "../components";
import { useIsNarrow } from "../hooks";
import { useFormatter } from "../i18n";
import { getDeadlineStatus } from "../messages/deadlineStatus";
import { layout, spacing } from "../theme";
import { countDaysUntil } from "./countDaysUntil";

interface UpcomingRowProps {
  item: UpcomingItem;
  now: number;
  onPress: () => void;
}

function getTone(
  { kind, message }: UpcomingItem,
  now: number,
): "teal" | "danger" | "warning" {
  if (kind === "appointment") return "teal";
  return getDeadlineStatus(message, now) === "urgent" ? "danger" : "warning";
}

export function UpcomingRow({
  item,
  now,
  onPress,
}: UpcomingRowProps): ReactElement {
  const { t } = useTranslation("upcoming");
  const { formatDanishDateTime } = useFormatter();
  const isNarrow = useIsNarrow();
  const isAppointment = item.kind === "appointment";
  const tone = getTone(item, now);
  const date = formatDanishDateTime(item.dueAt, "shortWeekdayDate");
  const dueText = t(isAppointment ? "appointment" : "replyBy", { date });

  function describeCountdown(): string {
    const count = countDaysUntil(item.dueAt, now);
    if (count === 0) return t("today");
    return count === 1 ? t("tomorrow") : t("inDays", { count });
  }

  return (
    <Touchable
      feedback="highlight"
      aria-label={[describeCountdown(), dueText, item.title].join(", ")}
      onPress={onPress}
      style={styles.row}
    >
      {!isNarrow && (
        <Icon
          name={isAppointment ? "calendar-outline" : "time-outline"}
          size={layout.rowIconSize}
          color={tone}
        />
      )}
      <View style={styles.content}>
        <Text
          variant="subject"
          weight="medium"
          numberOfLines={isNarrow ? undefined : 2}
        >
          {item.title}
        </Text>
        <View style={styles.details}>
          <Text variant="caption" color="textSecondary" style={styles.dueText}>
            {isAppointment && !isNarrow ? date : dueText}
          </Text>
          <Text variant="caption" weight="semibold" color={tone}>
            {describeCountdown()}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: layout.rowPadding,
    paddingVertical: spacing.sm,
  },
  content: { flex: 1 },
  // With large text the countdown wraps below the date.
  details: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  dueText: { flexShrink: 1 },
});
