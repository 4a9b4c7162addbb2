import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "../hooks";
import { spacing } from "../theme";
import { FirstLineIcon } from "./FirstLineIcon";
import { Text } from "./Text";

export function FieldError({
  message,
}: {
  message: string | undefined;
}): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View style={styles.error}>
      <FirstLineIcon
        textVariant="small"
        name="alert-circle"
        size={16}
        color="danger"
      />
      <Text role="alert" variant="small" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: "row", gap: spacing.xs },
  message: { flex: 1 },
});
