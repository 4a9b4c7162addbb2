import {
  type CustomRendererProps,
  type TBlock,
  TChildrenRenderer,
} from "@native-html/render";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "../../../components";
import { spacing } from "../../../theme";
import { parsePositiveInteger } from "./htmlNodes";

/** The library's markers have a fixed width, which cuts off numbers in our type. */
export function HtmlList({ tnode }: CustomRendererProps<TBlock>): ReactElement {
  const items = tnode.children.filter(({ tagName }) => tagName === "li");
  const firstNumber = parsePositiveInteger(tnode.attributes.start);

  return (
    <View style={styles.list}>
      {tnode.children.map((child, index) => {
        const itemIndex = items.indexOf(child);
        const marker =
          tnode.tagName === "ol" ? `${firstNumber + itemIndex}.` : "•";
        return (
          <View key={index} style={styles.item}>
            <Text variant="letter" style={styles.marker}>
              {itemIndex >= 0 && marker}
            </Text>
            <View style={styles.content}>
              <TChildrenRenderer tchildren={[child]} />
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs, marginBottom: spacing.md },
  item: { flexDirection: "row", gap: spacing.sm },
  marker: { minWidth: spacing.md, fontVariant: ["tabular-nums"] },
  content: { flex: 1 },
});
