import type { BrowserContext, Page } from "@playwright/test";

declare global {
  interface Window {
    timerGate?: PromiseWithResolvers<void>;
  }
}

const IDLE_FRAME_COUNT = 5;
const MIN_GATED_DELAY_MS = 4000;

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

/** Emulates the system text size. Icons and avatar initials do not scale. */
export async function setTextScale(page: Page, scale: number): Promise<void> {
  await page.evaluate((factor) => {
    const sheet = new CSSStyleSheet();
    document.adoptedStyleSheets = [sheet];
    if (factor === 1) return;

    function isScalable(element: Element): boolean {
      if (element.matches("input, textarea")) return true;
      const isIconOrInitials =
        element.closest("[aria-hidden=true]") &&
        /^(\p{Private_Use}|\p{Lu}{1,2})$/u.test(element.textContent);
      const nodes = [...element.childNodes];
      return !isIconOrInitials && nodes.some((node) => node instanceof Text);
    }

    const elements = [...document.body.querySelectorAll("*")].filter(
      isScalable,
    );
    const rules = elements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const metrics = `${fontSize}/${lineHeight}`;
      element.setAttribute("data-font-metrics", metrics);
      return `[data-font-metrics="${metrics}"] {
        font-size: calc(${fontSize} * ${factor}) !important;
        line-height: calc(${lineHeight} * ${factor}) !important;
      }`;
    });
    sheet.replaceSync([...new Set(rules)].join("\n"));
  }, scale);
  await waitForStableLayout(page);
}

/** Reserves the space of a status bar and a home indicator. */
export async function emulateSafeArea(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send("Emulation.setSafeAreaInsetsOverride", {
    insets: { top: 24, bottom: 20 },
  });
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
