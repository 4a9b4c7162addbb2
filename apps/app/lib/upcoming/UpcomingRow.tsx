import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon, Tag, Text, Touchable } from "../components";
import { useFormatter } from "../i18n";
import { getDeadlineStatus } from "../messages/deadlineStatus";
import type { UpcomingItem } from "../messages/types";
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
      <Icon
        name={isAppointment ? "calendar-outline" : "time-outline"}
        size={layout.rowIconSize}
        color={tone}
      />
      <View style={styles.content}>
        <View style={styles.texts}>
          <Text variant="subject" weight="medium" numberOfLines={1}>
            {item.title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {isAppointment ? date : dueText}
          </Text>
        </View>
        <View>
          <Tag tone={tone} label={describeCountdown()} />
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
  // With large text the countdown wraps below the title.
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
  },
  texts: { flexGrow: 1, flexBasis: 170 },
});
