import type {
  MixedStyleDeclaration,
  MixedStyleRecord,
} from "@native-html/render";

import {
  type ColorName,
  fontFamilies,
  spacing,
  typography,
} from "../../../theme";

/** Each weight is its own family, so the library's bold default is undone. */
const SEMIBOLD = {
  fontFamily: fontFamilies.semibold,
  fontWeight: "normal",
} as const;

/** Margins are only below blocks, so the first block starts at the card's padding. */
const BLOCK = { marginTop: 0, marginBottom: spacing.md } as const;

export function createTagStyles(
  colors: Record<ColorName, string>,
): MixedStyleRecord<string> {
  const subheading: MixedStyleDeclaration = {
    ...typography.letter,
    ...SEMIBOLD,
    marginTop: spacing.xs,
    marginBottom: spacing.xs,
  };
  // Without an italic face, iOS shows emphasis only through the weight.
  const emphasis = { fontFamily: fontFamilies.medium };
  const cell = { flex: undefined, padding: 0 };

  return {
    h1: { ...typography.title, ...BLOCK, fontSize: 22, fontWeight: "normal" },
    h2: { ...subheading, fontSize: 19 },
    h3: subheading,
    h4: subheading,
    h5: subheading,
    h6: subheading,
    p: BLOCK,
    dl: BLOCK,
    dt: SEMIBOLD,
    b: SEMIBOLD,
    strong: SEMIBOLD,
    i: emphasis,
    em: emphasis,
    a: { color: colors.primary, textDecorationColor: colors.primary },
    hr: { ...BLOCK, backgroundColor: colors.border },
    pre: { ...BLOCK, fontSize: typography.small.fontSize },
    blockquote: {
      ...BLOCK,
      marginLeft: 0,
      marginRight: 0,
      paddingLeft: spacing.md,
      borderLeftWidth: 3,
      borderLeftColor: colors.border,
    },
    caption: { ...SEMIBOLD, marginBottom: spacing.xs },
    // Applies only to layout tables; `HtmlTable` draws the rows of a data table.
    tr: { ...BLOCK, flexDirection: "column" },
    td: cell,
    th: { ...cell, ...SEMIBOLD },
  };
}
