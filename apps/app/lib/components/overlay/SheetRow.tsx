import type { ComponentProps, ReactElement } from "react";
import { StyleSheet } from "react-native";

import { radii } from "../../theme";
import { ListRow } from "../ListRow";

/** A sheet has no card around its rows, so each rounds its own highlight. */
export function SheetRow(
  props: Omit<ComponentProps<typeof ListRow>, "style">,
): ReactElement {
  return <ListRow {...props} style={styles.row} />;
}

const styles = StyleSheet.create({ row: { borderRadius: radii.card } });
