import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { FieldError, Text } from "../../../components";
import { layout, spacing } from "../../../theme";

/** The share of the limit from which the character count shows. */
const COUNTER_THRESHOLD = 0.9;

interface FieldFooterProps {
  error: string | undefined;
  length?: { used: number; limit: number };
}

/** A field's error, and its character count when that nears the limit. */
export function FieldFooter({
  error,
  length,
}: FieldFooterProps): ReactElement | null {
  const { t } = useTranslation("compose");
  const isCounterVisible =
    length && length.used >= length.limit * COUNTER_THRESHOLD;
  if (!error && !isCounterVisible) return null;

  return (
    <View style={styles.footer}>
      <FieldError message={error} />
      {isCounterVisible && (
        <Text
          variant="caption"
          align="right"
          color={length.used > length.limit ? "danger" : "textSecondary"}
        >
          {t("characterCount", length)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.xs,
    paddingHorizontal: layout.rowPadding,
    paddingBottom: spacing.sm,
  },
});
