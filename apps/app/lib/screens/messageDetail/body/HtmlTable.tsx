import {
  type CustomRendererProps,
  type TBlock,
  TChildrenRenderer,
} from "@native-html/render";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  ScrollView,
  useWindowDimensions,
  View,
  type ViewStyle,
} from "react-native";

import { createStyles, radii, spacing } from "../../../theme";
import { Note } from "../Note";
import { containsTag, readTable } from "./htmlNodes";
import { layOutTable, type TableColumn } from "./tableLayout";

/** The width of a digit in letter text, at the default text size. */
const CHARACTER_WIDTH = 10.8;
const CELL_PADDING = spacing.sm;

/** Columns are never narrower than their longest word; the table scrolls instead. */
export function HtmlTable({
  tnode,
}: CustomRendererProps<TBlock>): ReactElement {
  const { t } = useTranslation("messageDetail");
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [availableWidth, setAvailableWidth] = useState(0);
  const { cellRows, otherNodes } = readTable(tnode);
  const { rows, columns } = layOutTable(cellRows);

  // Such a table is page layout, so its cells read best one after another.
  if (columns.length <= 1 || containsTag(tnode, "table")) {
    return <TChildrenRenderer tchildren={tnode.children} />;
  }

  function getMinWidth(spannedColumns: TableColumn[]): number {
    return spannedColumns.reduce(
      (width, { longestWordLength }) =>
        width +
        longestWordLength * CHARACTER_WIDTH * fontScale +
        2 * CELL_PADDING,
      0,
    );
  }

  function getCellSize(columnIndex: number, columnSpan: number): ViewStyle {
    const spannedColumns = columns.slice(columnIndex, columnIndex + columnSpan);
    return {
      width: getMinWidth(spannedColumns),
      flexGrow: spannedColumns.reduce(
        (sum, { longestLineLength }) => sum + longestLineLength,
        0,
      ),
    };
  }

  const minWidth = getMinWidth(columns);
  const isScrollable = availableWidth > 0 && minWidth > availableWidth;

  return (
    <View style={styles.table}>
      <TChildrenRenderer tchildren={otherNodes} />
      <View style={styles.frame}>
        <ScrollView
          horizontal
          persistentScrollbar
          onLayout={({ nativeEvent }) =>
            setAvailableWidth(nativeEvent.layout.width)
          }
        >
          <View
            role="table"
            style={{ width: Math.max(availableWidth, minWidth) }}
          >
            {rows.map((slots, rowIndex) => (
              <View
                key={rowIndex}
                role="row"
                style={[styles.row, rowIndex > 0 && styles.laterRow]}
              >
                {slots.map(({ cell, columnIndex, columnSpan }) => (
                  <View
                    key={columnIndex}
                    role="cell"
                    style={[
                      styles.cell,
                      getCellSize(columnIndex, columnSpan),
                      cell?.node.tagName === "th" && styles.headerCell,
                    ]}
                  >
                    {cell && <TChildrenRenderer tchildren={[cell.node]} />}
                  </View>
                ))}
              </View>
            ))}
          </View>
        </ScrollView>
      </View>
      {isScrollable && <Note icon="swap-horizontal" text={t("wideTable")} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  table: { gap: spacing.xs, marginBottom: spacing.md },
  frame: {
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.tag,
  },
  row: { flexDirection: "row" },
  laterRow: { borderTopWidth: 1, borderTopColor: colors.border },
  cell: { padding: CELL_PADDING },
  headerCell: { backgroundColor: colors.surfaceMuted },
}));
