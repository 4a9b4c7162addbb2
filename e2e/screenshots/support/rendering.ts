import type { BrowserContext, CDPSession, Page } from "@playwright/test";

import { layout } from "../../../apps/app/lib/theme/layout";

declare global {
  interface Window {
    timerGate?: PromiseWithResolvers<void>;
  }
}

const IDLE_FRAME_COUNT = 5;
const MIN_GATED_DELAY_MS = 4000;
const PORTRAIT_SAFE_AREA = { top: 24, right: 0, bottom: 20, left: 0 };

export type SafeArea = typeof PORTRAIT_SAFE_AREA;

const sessions = new WeakMap<Page, CDPSession>();

/** Resolves when the DOM is unchanged for IDLE_FRAME_COUNT frames. */
export async function waitForStableLayout(page: Page): Promise<void> {
  await page.evaluate(async (frameCount) => {
    await document.fonts.ready;
    let idleFrameCount = 0;
    const observer = new MutationObserver(() => (idleFrameCount = 0));
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
    });
    while (idleFrameCount++ < frameCount) {
      await new Promise(requestAnimationFrame);
    }
    observer.disconnect();
  }, IDLE_FRAME_COUNT);
}

/** Emulates the system text size. Avatar initials do not scale. */
export async function setTextScale(page: Page, scale: number): Promise<void> {
  const iconScale = Math.min(scale, layout.maxIconScale);
  await page.evaluate(
    ({ textFactor, iconFactor }) => {
      const sheet = new CSSStyleSheet();
      document.adoptedStyleSheets = [sheet];
      if (textFactor === 1) return;

      function isScalable(element: Element): boolean {
        if (element.matches("input, textarea")) return true;
        const isInitials =
          element.closest("[aria-hidden=true]") &&
          /^\p{Lu}{1,2}$/u.test(element.textContent);
        const nodes = [...element.childNodes];
        return !isInitials && nodes.some((node) => node instanceof Text);
      }

      const elements = [...document.body.querySelectorAll("*")].filter(
        isScalable,
      );
      const rules = elements.map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        const isIcon = /^\p{Private_Use}$/u.test(element.textContent);
        const factor = isIcon ? iconFactor : textFactor;
        const metrics = `${fontSize}/${lineHeight}/${factor}`;
        element.setAttribute("data-font-metrics", metrics);
        return `[data-font-metrics="${metrics}"] {
        font-size: calc(${fontSize} * ${factor}) !important;
        line-height: calc(${lineHeight} * ${factor}) !important;
      }`;
      });
      sheet.replaceSync([...new Set(rules)].join("\n"));
    },
    { textFactor: scale, iconFactor: iconScale },
  );
  await waitForStableLayout(page);
}

/** Reserves the space of a status bar and a home indicator. */
export async function emulateSafeArea(
  page: Page,
  insets = PORTRAIT_SAFE_AREA,
): Promise<void> {
  // The override lasts as long as its session, so a page keeps one.
  const session =
    sessions.get(page) ?? (await page.context().newCDPSession(page));
  sessions.set(page, session);
  await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
}

/** Lets `withTimersPaused` defer long timers, such as a toast's timeout. */
export async function installTimerGate(context: BrowserContext): Promise<void> {
  await context.addInitScript((minDelayMs) => {
    window.setTimeout = new Proxy(window.setTimeout, {
      apply(setTimer, _receiver, [callback, delayMs, ...timerArguments]) {
        if (!(delayMs >= minDelayMs)) {
          return setTimer(callback, delayMs, ...timerArguments);
        }
        return setTimer(async () => {
          await window.timerGate?.promise;
          callback(...timerArguments);
        }, delayMs);
      },
    });
  }, MIN_GATED_DELAY_MS);
}

export async function withTimersPaused(
  page: Page,
  action: () => Promise<void>,
): Promise<void> {
  await page.evaluate(() => void (window.timerGate = Promise.withResolvers()));
  await action();
  await page.evaluate(() => window.timerGate?.resolve());
}
