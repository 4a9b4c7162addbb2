import { layout } from "../theme/layout";

const MIN_REGULAR_LIST_WIDTH = 330;
const MAX_LANDSCAPE_PHONE_HEIGHT = 480;
// These three are in points divided by the text scale.
const MIN_REGULAR_TEXT_WIDTH = 280;
const MIN_LONG_WORD_WIDTH = 370;
const MIN_REGULAR_TEXT_HEIGHT = 750;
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

function getListWidth(metrics: WindowMetrics): number {
  return getLayoutSize(metrics) === "phone"
    ? metrics.width
    : layout.listPaneWidth;
}

export function isNarrow(metrics: WindowMetrics): boolean {
  const listWidth = getListWidth(metrics);
  return (
    listWidth < MIN_REGULAR_LIST_WIDTH ||
    listWidth / metrics.fontScale < MIN_REGULAR_TEXT_WIDTH
  );
}

export function hasShortLines(metrics: WindowMetrics): boolean {
  return getListWidth(metrics) / metrics.fontScale < MIN_LONG_WORD_WIDTH;
}

export function isShortWindow({ height, fontScale }: WindowMetrics): boolean {
  return height / fontScale < MIN_REGULAR_TEXT_HEIGHT;
}

export function fitsFewRows(metrics: WindowMetrics): boolean {
  return (
    isPhoneLandscape(metrics) ||
    (hasShortLines(metrics) && isShortWindow(metrics))
  );
}
