import path from "node:path";

import type { ViewportSize } from "@playwright/test";

import type { Language } from "../../../apps/app/lib/i18n/languages";
import { ROOT_DIRECTORY } from "../../../dev/backend/settings";
import type { SafeArea } from "./rendering";

export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "screenshots");

export interface Variant {
  name: string;
  language: Language;
  viewport: ViewportSize;
  safeArea?: SafeArea;
  colorScheme?: "dark";
  textScale?: number;
  /** Captured only for states whose layout differs at this size. */
  isOptional?: boolean;
  /** Checked with axe, which is slow: once for each colour scheme. */
  isAudited?: boolean;
}

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1180, height: 820 };
const SMALL_PHONE = { width: 320, height: 693 };

export const VARIANTS: Variant[] = [
  { name: "light", language: "en", viewport: PHONE, isAudited: true },
  {
    name: "dark",
    language: "en",
    viewport: PHONE,
    colorScheme: "dark",
    isAudited: true,
  },
  { name: "large-text", language: "en", viewport: SMALL_PHONE, textScale: 2 },
  { name: "tablet", language: "en", viewport: TABLET },
  {
    name: "tablet-portrait",
    language: "en",
    viewport: { width: 768, height: 1024 },
    isOptional: true,
  },
  { name: "danish", language: "da", viewport: PHONE },
  {
    name: "danish-small-tablet",
    language: "da",
    viewport: { width: 1024, height: 768 },
    isOptional: true,
  },
  {
    name: "danish-landscape",
    language: "da",
    viewport: { width: 844, height: 390 },
    safeArea: { top: 0, right: 47, bottom: 20, left: 47 },
    isOptional: true,
  },
  {
    // The largest text that still gets the regular layout.
    name: "danish-medium-text",
    language: "da",
    viewport: { width: 360, height: 740 },
    textScale: 1.25,
  },
  {
    name: "danish-large-text",
    language: "da",
    viewport: SMALL_PHONE,
    textScale: 2,
  },
];
