import { mkdir, readdir, rm } from "node:fs/promises";
import path from "node:path";

import { expect, type Locator, type Page } from "@playwright/test";

import type { Language } from "../../../apps/app/lib/i18n/languages";
import {
  findAccessViolations,
  findBrokenWords,
  findOverflowingTexts,
  findTruncatedTranslations,
  findUntranslatedTexts,
} from "./defects";
import {
  emulateSafeArea,
  setTextScale,
  waitForStableLayout,
  withTimersPaused,
} from "./rendering";
import { OUTPUT_DIRECTORY, PHONE, type Variant, VARIANTS } from "./variants";

interface CaptureOptions {
  /** Adds the optional variants. */
  includeAllSizes?: boolean;
  /** Scrolls the `content` locator to the centre in each variant. */
  scrollToContent?: boolean;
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
  await emulateSafeArea(page, variant.safeArea);
  await waitForStableLayout(page);
  if (variant.textScale) {
    // A list mounts and recycles rows in response to the first call.
    await setTextScale(page, variant.textScale);
    await setTextScale(page, variant.textScale);
  }
}

async function checkPage(
  page: Page,
  variant: Variant,
  name: string,
): Promise<void> {
  const defects = {
    overflowing: await findOverflowingTexts(page),
    broken: await findBrokenWords(page),
    truncated: await findTruncatedTranslations(page),
    inaccessible: variant.isAudited ? await findAccessViolations(page) : [],
  };
  const descriptions = Object.entries(defects).flatMap(([kind, texts]) =>
    texts.map((text) => `${kind}: ${text}`),
  );
  expect.soft(descriptions, `Defects in ${name}`).toEqual([]);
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
        (!isOptional || options.includeAllSizes) &&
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
      if (!options.isMidGesture) await checkPage(page, variant, name);
      if (variant.textScale) await setTextScale(page, 1);
    }

    await content.waitFor();
    await withTimersPaused(page, async () => {
      for (const variant of selectedVariants) await captureVariant(variant);
      await applyVariant(page, variants[0]!);
    });
    const untranslatedTexts = await findUntranslatedTexts(page);
    expect.soft(untranslatedTexts, `Raw keys in ${state}`).toEqual([]);
  };
}
