import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";

import * as danish from "../../../apps/app/lib/i18n/da";
import * as english from "../../../apps/app/lib/i18n/en";

function listKeys(table: object): string[] {
  return Object.entries(table).flatMap(([key, value]) =>
    typeof value === "string"
      ? [key.replace(/_(one|other)$/, "")]
      : listKeys(value).map((childKey) => `${key}.${childKey}`),
  );
}

function listTexts(table: object): string[] {
  return Object.values(table).flatMap((value) =>
    typeof value === "string" ? [value] : listTexts(value),
  );
}

/** The rules whose result in the preview also holds on a device. */
const ACCESS_RULES = [
  "aria-command-name",
  "aria-dialog-name",
  "aria-progressbar-name",
  "aria-toggle-field-name",
  "button-name",
  "color-contrast",
  "label",
  "link-name",
  "nested-interactive",
  "target-size",
];
const TRANSLATED_TEXTS = new Set(
  [{ ...english }, { ...danish }].flatMap(listTexts),
);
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

/** Returns the words and support codes that wrap with no break opportunity. */
export function findBrokenWords(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    function getLineTop(node: Node, offset: number): number {
      const range = new Range();
      range.setStart(node, offset);
      range.setEnd(node, offset + 1);
      // After a soft hyphen, the first rectangle is the hyphen on the line above.
      return [...range.getClientRects()].at(-1)?.top ?? 0;
    }

    const brokenWords: string[] = [];
    const walker = document.createTreeWalker(
      document.body,
      NodeFilter.SHOW_TEXT,
    );
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      // A table sizes its columns by a text scale that a browser does not report.
      if (node.parentElement?.closest("[role=cell]")) continue;
      const words = node.textContent!.matchAll(
        /[A-Z]{3,}-\u2060?\d\d\b|[\p{L}\d.]{2,}/gu,
      );
      for (const { 0: word, index } of words) {
        const lastIndex = index + word.length - 1;
        if (getLineTop(node, lastIndex) - getLineTop(node, index) > 4) {
          brokenWords.push(word);
        }
      }
    }
    return brokenWords;
  });
}

/** Returns the app's own texts that end in an ellipsis. A subject may do so. */
export async function findTruncatedTranslations(page: Page): Promise<string[]> {
  const truncatedTexts = await page.evaluate(() =>
    [...document.body.querySelectorAll("*")]
      .filter(
        (element) =>
          getComputedStyle(element).textOverflow === "ellipsis" &&
          (element.scrollWidth > element.clientWidth + 1 ||
            element.scrollHeight > element.clientHeight + 4),
      )
      .map((element) => element.textContent.replaceAll("\u00ad", "")),
  );
  return truncatedTexts.filter((text) => TRANSLATED_TEXTS.has(text));
}

export async function findAccessViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .withRules(ACCESS_RULES)
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id} ${html} ${failureSummary}`),
  );
}
