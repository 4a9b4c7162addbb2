export type { ColorName } from "./colors";
export { createStyles } from "./createStyles";
export { fontAssets } from "./fonts";
export { layout } from "./layout";
export { radii } from "./radii";
export { spacing } from "./spacing";
export { springs } from "./springs";
export { type Tone, tones } from "./tones";
export {
  fontFamilies,
  type FontWeight,
  type TextVariant,
  typography,
} from "./typography";
export { type Theme, useTheme } from "./useTheme";
