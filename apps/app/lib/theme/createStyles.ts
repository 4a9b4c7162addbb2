import { StyleSheet } from "react-native";

import { type Theme, useTheme } from "./useTheme";

/** Returns a hook whose style sheet is built once for each theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const styleCache = new Map<Theme, Styles>();

  function getStyles(theme: Theme): Styles {
    const styles =
      styleCache.get(theme) ?? StyleSheet.create(buildStyles(theme));
    styleCache.set(theme, styles);
    return styles;
  }

  return function useStyles() {
    return getStyles(useTheme());
  };
}
