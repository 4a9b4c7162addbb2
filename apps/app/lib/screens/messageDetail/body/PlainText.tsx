import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../theme";
import { SelectableText } from "./SelectableText";
import { splitParagraphs } from "./splitParagraphs";

export const PlainText = memo(function PlainText({
  text,
}: {
  text: string;
}): ReactElement {
  return (
    <View style={styles.paragraphs}>
      {splitParagraphs(text).map((paragraph, index) => (
        <SelectableText key={index}>{paragraph}</SelectableText>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({ paragraphs: { gap: spacing.md } });
