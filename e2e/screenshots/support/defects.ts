import type { Page } from "@playwright/test";

import * as english from "../../../apps/app/lib/i18n/en";

function listKeys(table: object): string[] {
  return Object.entries(table).flatMap(([key, value]) =>
    typeof value === "string"
      ? [key.replace(/_(one|other)$/, "")]
      : listKeys(value).map((childKey) => `${key}.${childKey}`),
  );
}

const TRANSLATION_KEYS = new Set(Object.values(english).flatMap(listKeys));

/** Returns the texts and labels that are a key or hold a `{{placeholder}}`. */
export async function findUntranslatedTexts(page: Page): Promise<string[]> {
  const texts = await page.evaluate(() => [
    ...document.body.innerText.split("\n"),
    ...[...document.querySelectorAll("[aria-label]")].map(
      (element) => element.ariaLabel ?? "",
    ),
  ]);
  return texts.filter(
    (text) => TRANSLATION_KEYS.has(text.trim()) || text.includes("{{"),
  );
}

/** Returns the texts that cross a side of the viewport, outside a scroller. */
export function findOverflowingTexts(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    function isInScroller(element: Element | null): boolean {
      if (!element) return false;
      const isScroller = getComputedStyle(element).overflowX === "auto";
      return isScroller || isInScroller(element.parentElement);
    }

    const viewportWidth = document.documentElement.clientWidth;
    return [...document.body.querySelectorAll("*")]
      .filter((element) => {
        const { left, right, bottom } = element.getBoundingClientRect();
        return (
          (left < -1 || right > viewportWidth + 1) &&
          bottom > 0 &&
          [...element.childNodes].some((node) => node instanceof Text) &&
          !element.closest("[aria-hidden=true]") &&
          !isInScroller(element)
        );
      })
      .map((element) => element.textContent.trim())
      .filter(Boolean);
  });
}
