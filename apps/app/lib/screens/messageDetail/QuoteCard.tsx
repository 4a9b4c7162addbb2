import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Quote } from "../../api/generated/schema";
import { Card, Icon, Text, Touchable } from "../../components";
import { useFormatter } from "../../i18n";
import { layout, spacing } from "../../theme";
import { PlainText } from "./body/PlainText";

interface QuoteCardProps {
  quote: Pick<Quote, "senderName" | "receivedAt" | "body"> & {
    subject?: string;
  };
}

/** The message that is answered or forwarded, collapsed to one line at first. */
export function QuoteCard({ quote }: QuoteCardProps): ReactElement {
  const { t } = useTranslation("messageDetail");
  const { formatDate } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const label = t("quote", {
    name: quote.senderName,
    date: formatDate(quote.receivedAt, "dayMonth"),
  });

  return (
    <Card>
      <Touchable
        feedback="highlight"
        aria-label={label}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <Text variant="small" color="textSecondary" style={styles.label}>
          {label}
        </Text>
        <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={18} />
      </Touchable>
      {isExpanded && (
        <View style={styles.content}>
          {!!quote.subject && (
            <Text selectable weight="semibold">
              {quote.subject}
            </Text>
          )}
          <PlainText text={quote.body} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: layout.rowPadding,
  },
  label: { flex: 1 },
  content: { gap: spacing.sm, padding: layout.rowPadding, paddingTop: 0 },
});
