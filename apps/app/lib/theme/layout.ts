export const layout = {
  screenMargin: 16,
  touchTarget: 44,
  buttonHeight: 52,
  tileSize: 44,
  rowPadding: 14,
  rowIconSize: 22,
  /** Icons follow the text size up to this factor, which fits their tiles. */
  maxIconScale: 1.4,
  maxColumnWidth: 680,
  maxSheetWidth: 560,
  maxDialogWidth: 420,
  listPaneWidth: 384,
  twoPaneMinWidth: 768,
  threePaneMinWidth: 1024,
} as const;
