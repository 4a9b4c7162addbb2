import type { ReactElement, ReactNode } from "react";
import { Platform, StyleSheet, TextInput } from "react-native";

import { Text } from "../../../components";

/**
 * Letter text in which the user can select a range. On iOS a selectable `Text`
 * can only be copied as a whole, so the text sits in a read-only input there.
 */
export function SelectableText({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const text = (
    <Text selectable variant="letter">
      {children}
    </Text>
  );
  if (Platform.OS !== "ios") return text;
  return (
    <TextInput
      readOnly
      multiline
      accessibilityRole="text"
      scrollEnabled={false}
      style={styles.input}
    >
      {text}
    </TextInput>
  );
}

const styles = StyleSheet.create({ input: { padding: 0, paddingTop: 0 } });
