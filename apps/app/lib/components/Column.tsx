import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { layout } from "../theme";

/** A centred reading column with the screen margin on both sides. */
export function Column({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[styles.column, style]} />;
}

const styles = StyleSheet.create({
  column: {
    width: "100%",
    maxWidth: layout.maxColumnWidth + 2 * layout.screenMargin,
    alignSelf: "center",
    paddingHorizontal: layout.screenMargin,
  },
});
