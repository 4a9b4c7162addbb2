import type { ReactElement } from "react";
import { View } from "react-native";

import type { Appointment } from "../api/generated/schema";
import { Card, Text } from "../components";
import { selectDateStyle, useFormatter } from "../i18n";
import { createStyles, layout, radii, spacing } from "../theme";
import { useCurrentTime } from "../time/useCurrentTime";
import { AddToCalendarButton } from "./AddToCalendarButton";

interface AppointmentCardProps {
  mailboxId: string;
  appointment: Appointment;
  /** The subject describes a message's only appointment; several need their titles. */
  showsTitle: boolean;
}

export function AppointmentCard({
  mailboxId,
  appointment,
  showsTitle,
}: AppointmentCardProps): ReactElement {
  const styles = useStyles();
  const { formatDanishDate, formatDanishDateTime } = useFormatter();
  const { title, start, end, location } = appointment;
  const now = useCurrentTime();
  const rangeEnd = end === start ? null : end;
  const time = formatDanishDateTime(
    start,
    selectDateStyle("weekday", start, now),
    rangeEnd,
  );
  const label = [
    title,
    formatDanishDateTime(
      start,
      selectDateStyle("longWeekdayDate", start, now),
      rangeEnd,
    ),
    location,
  ]
    .filter(Boolean)
    .join(", ");

  return (
    <Card style={styles.card}>
      <View accessible aria-label={label} style={styles.summary}>
        <View style={styles.dateTile}>
          <Text variant="tabLabel" weight="semibold" color="teal">
            {formatDanishDate(start, "month").replace(".", "").toUpperCase()}
          </Text>
          <Text weight="semibold" color="teal" style={styles.day}>
            {formatDanishDate(start, "day").replace(".", "")}
          </Text>
        </View>
        <View style={styles.texts}>
          <Text weight="semibold">
            {time.charAt(0).toUpperCase() + time.slice(1)}
          </Text>
          {(showsTitle || !location) && <Text variant="small">{title}</Text>}
          {!!location && (
            <Text selectable variant="small" color="textSecondary">
              {location}
            </Text>
          )}
        </View>
      </View>
      <AddToCalendarButton mailboxId={mailboxId} appointment={appointment} />
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: spacing.md, padding: layout.rowPadding },
  summary: { flexDirection: "row", alignItems: "flex-start", gap: spacing.md },
  dateTile: {
    minWidth: layout.tileSize,
    alignItems: "center",
    paddingHorizontal: spacing.xs,
    paddingVertical: 3,
    borderRadius: radii.tile,
    backgroundColor: colors.tealTint,
  },
  day: { fontSize: 20, lineHeight: 24 },
  texts: { flex: 1, alignSelf: "center" },
}));
