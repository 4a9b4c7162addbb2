import type { Locator, Page } from "@playwright/test";

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole("button", { name, exact: true });
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return getButton(page, name).click();
}

export function selectTab(page: Page, name: string): Promise<void> {
  return page.getByRole("tab", { name }).click();
}

/** The rows of the message list on screen. */
export function getRows(page: Page): Locator {
  return getButton(page, /^(Opened|Unopened), /);
}
