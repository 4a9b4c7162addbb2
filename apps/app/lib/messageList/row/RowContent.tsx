import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { MessageHeader } from "../../api/generated/schema";
import { Tag, Text } from "../../components";
import { isUnread } from "../../messages/messageChange";
import { spacing } from "../../theme";
import type { RowDescription } from "./describeRow";
import { HighlightedText } from "./HighlightedText";
import { RowMarkers } from "./RowMarkers";

interface RowContentProps {
  header: MessageHeader;
  description: RowDescription;
  searchQuery: string | undefined;
  /** Gives the texts the full width, with the date and markers below them. */
  isStacked: boolean;
  /** Shown above the texts of a stacked row. */
  checkbox: ReactNode;
}

export function RowContent({
  header,
  description: { correspondent, date, tags },
  searchQuery,
  isStacked,
  checkbox,
}: RowContentProps): ReactElement {
  const isEmphasised = isUnread(header);
  const markers = <RowMarkers header={header} />;
  const dateText = (
    <Text
      variant="caption"
      weight={isEmphasised ? "semibold" : "regular"}
      color={isEmphasised ? "primary" : "textSecondary"}
      style={styles.date}
    >
      {date}
    </Text>
  );

  return (
    <View style={styles.content}>
      {isStacked && checkbox}
      <View style={styles.line}>
        <HighlightedText
          query={searchQuery}
          weight={isEmphasised ? "semibold" : "medium"}
          numberOfLines={isStacked ? undefined : 2}
          style={styles.text}
        >
          {correspondent}
        </HighlightedText>
        {!isStacked && dateText}
      </View>
      <View style={styles.line}>
        <HighlightedText
          query={searchQuery}
          variant="subject"
          weight={isEmphasised ? "medium" : "regular"}
          color={isEmphasised ? "text" : "textSecondary"}
          numberOfLines={isStacked ? undefined : 2}
          style={styles.text}
        >
          {header.subject}
        </HighlightedText>
        {!isStacked && markers}
      </View>
      {!!searchQuery && !!header.excerpt && (
        <HighlightedText
          query={searchQuery}
          variant="caption"
          color="textSecondary"
          style={styles.excerpt}
        >
          {header.excerpt}
        </HighlightedText>
      )}
      {tags.length > 0 && (
        <View style={styles.tags}>
          {tags.map(({ label, tone, icon }) => (
            <Tag
              key={`${icon} ${label}`}
              label={label}
              tone={tone}
              icon={icon}
            />
          ))}
        </View>
      )}
      {isStacked && (
        <View style={styles.footer}>
          {dateText}
          {markers}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  line: { flexDirection: "row", alignItems: "flex-start", gap: spacing.sm },
  text: { flex: 1, minWidth: 0 },
  date: { paddingTop: 3 },
  excerpt: { paddingTop: spacing.xs },
  tags: { flexDirection: "row", flexWrap: "wrap", gap: 6, paddingTop: 6 },
  footer: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingTop: spacing.xs,
  },
});
