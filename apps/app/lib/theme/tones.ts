import type { ColorName } from "./colors";

/** Each tone pairs a foreground colour with the tint that it is legible on. */
export const tones = {
  primary: { foreground: "primary", tint: "primaryTint" },
  danger: { foreground: "danger", tint: "dangerTint" },
  warning: { foreground: "warning", tint: "warningTint" },
  success: { foreground: "success", tint: "successTint" },
  teal: { foreground: "teal", tint: "tealTint" },
  violet: { foreground: "violet", tint: "violetTint" },
  neutral: { foreground: "textSecondary", tint: "surfaceMuted" },
  muted: { foreground: "primary", tint: "surfaceMuted" },
} satisfies Record<string, { foreground: ColorName; tint: ColorName }>;

export type Tone = keyof typeof tones;
