import { Children, type ReactElement, type ReactNode } from "react";
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from "react-native";

import { useHasShortLines, useIsNarrow } from "../hooks";
import { addLineBreakHints, hyphenateLongWords } from "../text/lineBreaks";
import {
  type ColorName,
  fontFamilies,
  type FontWeight,
  type TextVariant,
  typography,
  useTheme,
} from "../theme";

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  align?: "center" | "right";
}

/** Without these, a word that is wider than the line breaks at any letter. */
function getLineBreakProps(
  { children, selectable }: NativeTextProps,
  fontSize: number,
): NativeTextProps {
  const addBreaks = selectable ? hyphenateLongWords : addLineBreakHints;
  const renderChild = (child: ReactNode): ReactNode =>
    typeof child === "string" ? addBreaks(child, fontSize) : child;
  return {
    children: Children.map(children, renderChild),
    // Android ignores soft hyphens by default.
    android_hyphenationFrequency: "normal",
  };
}

export function Text({
  variant = "body",
  weight,
  color = "text",
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const isNarrow = useIsNarrow();
  const hasShortLines = useHasShortLines();
  // Selectable text has the whole width, and its hyphens would be copied.
  const needsLineBreaks = textProps.selectable ? isNarrow : hasShortLines;
  return (
    <NativeText
      {...textProps}
      {...(needsLineBreaks &&
        getLineBreakProps(textProps, typography[variant].fontSize))}
      style={[
        typography[variant],
        weight && { fontFamily: fontFamilies[weight] },
        { color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
}
