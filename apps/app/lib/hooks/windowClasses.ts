import { layout } from "../theme/layout";

/** In points at 100% text size. */
const MIN_REGULAR_LIST_WIDTH = 330;
const MAX_LANDSCAPE_PHONE_HEIGHT = 480;
/** Larger labels do not fit the sidebar, and the letter needs its width. */
const MAX_SIDEBAR_TEXT_SCALE = 1.5;

export interface WindowMetrics {
  width: number;
  height: number;
  fontScale: number;
}

export type LayoutSize = "phone" | "twoPane" | "threePane";

export function isPhoneLandscape({ width, height }: WindowMetrics): boolean {
  return height < MAX_LANDSCAPE_PHONE_HEIGHT && width > height;
}

export function getLayoutSize(metrics: WindowMetrics): LayoutSize {
  // It is wide enough for two panes, but a letter would get only a few lines.
  if (isPhoneLandscape(metrics)) return "phone";
  const hasSidebar =
    metrics.width >= layout.threePaneMinWidth &&
    metrics.fontScale <= MAX_SIDEBAR_TEXT_SCALE;
  if (hasSidebar) return "threePane";
  return metrics.width >= layout.twoPaneMinWidth ? "twoPane" : "phone";
}

export function isNarrow(metrics: WindowMetrics): boolean {
  const listWidth =
    getLayoutSize(metrics) === "phone" ? metrics.width : layout.listPaneWidth;
  return listWidth / metrics.fontScale < MIN_REGULAR_LIST_WIDTH;
}
