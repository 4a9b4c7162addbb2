import type { TextStyle } from "react-native";

/** Each weight is its own family, so styles never set `fontWeight`. */
export const fontFamilies = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  serif: "SourceSerif4_600SemiBold",
} as const;

export type FontWeight = "regular" | "medium" | "semibold";

const { regular, medium, serif } = fontFamilies;

export const typography = {
  largeTitle: { fontFamily: serif, fontSize: 32, lineHeight: 38 },
  title: { fontFamily: serif, fontSize: 24, lineHeight: 30 },
  compactLargeTitle: { fontFamily: serif, fontSize: 22, lineHeight: 28 },
  compactTitle: { fontFamily: serif, fontSize: 20, lineHeight: 25 },
  letter: { fontFamily: regular, fontSize: 17, lineHeight: 26 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 24 },
  subject: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  small: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  tabLabel: { fontFamily: medium, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
