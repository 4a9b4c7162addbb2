import { mkdir, readdir, rm } from "node:fs/promises";
import path from "node:path";

import { expect, type Locator, type Page } from "@playwright/test";

import type { Language } from "../../../apps/app/lib/i18n/languages";
import { findOverflowingTexts, findUntranslatedTexts } from "./defects";
import {
  setTextScale,
  waitForStableLayout,
  withTimersPaused,
} from "./rendering";
import {
  OUTPUT_DIRECTORY,
  PHONE,
  TABLET,
  type Variant,
  VARIANTS,
} from "./variants";

interface CaptureOptions {
  /** Adds the 820-point variant. */
  includePortrait?: boolean;
  /** Scrolls the `content` locator to the centre in each variant. */
  scrollToContent?: boolean;
  /** For a letter's dialog, which closes when the letter moves to the pane. */
  excludeTablet?: boolean;
  /** For a row held in a swipe, which a resize cancels and which overflows. */
  isMidGesture?: boolean;
}

/** Waits for `content`, then saves the page in each variant as `state`. */
export type Capture = (
  state: string,
  content: Locator,
  options?: CaptureOptions,
) => Promise<void>;

async function applyVariant(page: Page, variant: Variant): Promise<void> {
  await page.emulateMedia({ colorScheme: variant.colorScheme ?? "light" });
  await page.setViewportSize(variant.viewport);
  await waitForStableLayout(page);
  if (variant.textScale) {
    // A list mounts and recycles rows in response to the first call.
    await setTextScale(page, variant.textScale);
    await setTextScale(page, variant.textScale);
  }
}

async function deletePictures(variant: Variant, prefix: string): Promise<void> {
  const directory = path.join(OUTPUT_DIRECTORY, variant.name);
  await mkdir(directory, { recursive: true });
  for (const fileName of await readdir(directory)) {
    if (fileName.startsWith(prefix)) await rm(path.join(directory, fileName));
  }
}

/** Replaces the pictures named `<sequenceName>.<index>.<state>.png`. */
export async function createCapture(
  sequenceName: string,
  language: Language,
): Promise<Capture> {
  const variants = VARIANTS.filter((variant) => variant.language === language);
  for (const variant of variants) {
    await deletePictures(variant, `${sequenceName}.`);
  }
  let stateCount = 0;

  return async (state, content, options = {}) => {
    const page = content.page();
    const index = String(++stateCount).padStart(2, "0");
    const selectedVariants = variants.filter(
      ({ isOptional, viewport }) =>
        (!isOptional || options.includePortrait) &&
        (!options.excludeTablet || viewport !== TABLET) &&
        (!options.isMidGesture || viewport === PHONE),
    );

    async function captureVariant(variant: Variant): Promise<void> {
      const name = `${variant.name}/${sequenceName}.${index}.${state}.png`;
      await applyVariant(page, variant);
      await content.waitFor();
      if (options.scrollToContent) {
        await content.evaluate((element) =>
          element.scrollIntoView({ block: "center" }),
        );
        await waitForStableLayout(page);
      }
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, name) });
      if (!options.isMidGesture) {
        const overflowingTexts = await findOverflowingTexts(page);
        expect.soft(overflowingTexts, `Overflow in ${name}`).toEqual([]);
      }
      if (variant.textScale) await setTextScale(page, 1);
    }

    await withTimersPaused(page, async () => {
      await content.waitFor();
      for (const variant of selectedVariants) await captureVariant(variant);
      await applyVariant(page, variants[0]!);
    });
    const untranslatedTexts = await findUntranslatedTexts(page);
    expect.soft(untranslatedTexts, `Raw keys in ${state}`).toEqual([]);
  };
}
