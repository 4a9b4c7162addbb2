import type { ReactElement } from "react";
import { View } from "react-native";

import { useIsNarrow } from "../hooks";
import { createStyles, layout, spacing } from "../theme";

interface DividerProps {
  /** Starts the line at the text of a row with this kind of leading element. */
  inset?: "none" | "text" | "icon" | "tile";
}

export function Divider({ inset = "none" }: DividerProps): ReactElement {
  const styles = useStyles();
  // A narrow row starts with its text.
  const isLeadingOmitted = useIsNarrow() && inset !== "none";
  return (
    <View style={[styles.line, styles[isLeadingOmitted ? "text" : inset]]} />
  );
}

const useStyles = createStyles(({ colors }) => ({
  line: { height: 1, backgroundColor: colors.border },
  none: { marginLeft: 0 },
  text: { marginLeft: layout.rowPadding },
  icon: { marginLeft: layout.rowPadding + layout.rowIconSize + spacing.md },
  tile: { marginLeft: layout.rowPadding + layout.tileSize + spacing.md },
}));
