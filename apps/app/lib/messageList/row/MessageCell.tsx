import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { Column, Divider, SectionHeader } from "../../components";
import { useFormatter } from "../../i18n";
import { createStyles, radii, spacing } from "../../theme";
import { MessageRow, type MessageRowProps } from "./MessageRow";

interface MessageCellProps extends MessageRowProps {
  /** `receivedAt` of the neighbouring rows, which decides the date group. */
  previousDate: string | undefined;
  nextDate: string | undefined;
}

/**
 * A row as its slice of a date group's card. Each cell finds its own group, so
 * dates are formatted only for the rows on screen.
 */
export const MessageCell = memo(function MessageCell({
  previousDate,
  nextDate,
  ...rowProps
}: MessageCellProps): ReactElement {
  const { formatDateGroup } = useFormatter();
  const styles = useStyles();
  const { header, now } = rowProps;
  const groupTitle = formatDateGroup(header.receivedAt, now);
  const isFirst =
    !previousDate || formatDateGroup(previousDate, now) !== groupTitle;
  const isLast = !nextDate || formatDateGroup(nextDate, now) !== groupTitle;

  return (
    <Column style={[styles.cell, isLast && styles.lastCell]}>
      {isFirst && <SectionHeader title={groupTitle} />}
      <View
        style={[styles.slice, isFirst && styles.first, isLast && styles.last]}
      >
        {!isFirst && <Divider inset="tile" />}
        <MessageRow {...rowProps} />
      </View>
    </Column>
  );
});

const useStyles = createStyles(({ colors, shadows }) => ({
  // Clips the shadow where one slice meets the next.
  cell: { overflow: "hidden" },
  lastCell: { paddingBottom: spacing.md },
  slice: {
    overflow: "hidden",
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
