import path from "node:path";

import type { ViewportSize } from "@playwright/test";

import type { Language } from "../../../apps/app/lib/i18n/languages";
import { ROOT_DIRECTORY } from "../../../dev/backend/settings";

export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "screenshots");

export interface Variant {
  name: string;
  language: Language;
  viewport: ViewportSize;
  colorScheme?: "dark";
  textScale?: number;
  /** Captured only for states whose layout differs at this size. */
  isOptional?: boolean;
}

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1180, height: 820 };
const SMALL_PHONE = { width: 320, height: 693 };

export const VARIANTS: Variant[] = [
  { name: "light", language: "en", viewport: PHONE },
  { name: "dark", language: "en", viewport: PHONE, colorScheme: "dark" },
  { name: "large-text", language: "en", viewport: SMALL_PHONE, textScale: 2 },
  { name: "tablet", language: "en", viewport: TABLET },
  {
    name: "tablet-portrait",
    language: "en",
    viewport: { width: 820, height: 1180 },
    isOptional: true,
  },
  { name: "danish", language: "da", viewport: PHONE },
  {
    name: "danish-large-text",
    language: "da",
    viewport: SMALL_PHONE,
    textScale: 2,
  },
];
