import type { StyleProp, ViewStyle } from "react-native";

/** A vertically scrolling PDF with pinch and double-tap zoom. */
export interface PdfViewProps {
  /** From `FileStorage.getUri`. */
  uri: string;
  password?: string;
  /** The zoom factor, from 1 (page width, the default) to `MAX_PDF_SCALE`. */
  scale?: number;
  style?: StyleProp<ViewStyle>;
  onLoad(pageCount: number): void;
  /** `pageNumber` starts at 1. */
  onPageChange(pageNumber: number): void;
  /** The user zoomed with a gesture. */
  onScaleChange?(scale: number): void;
  /** The password is missing or, if `password` was given, wrong. */
  onPasswordRequired(): void;
  /** The file is not a PDF that can be displayed. */
  onError(): void;
}

export const MAX_PDF_SCALE = 4;
