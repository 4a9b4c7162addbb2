import { expect, type Page } from "@playwright/test";

const PIN = "2580";

export async function enterPin(page: Page, pin = PIN): Promise<void> {
  for (const digit of pin) {
    await page.getByRole("button", { name: digit, exact: true }).click();
  }
}

/** Selects a login on the eID provider's page. */
export async function selectLogin(page: Page, login: string): Promise<void> {
  await page
    .getByRole("button")
    .filter({ has: page.getByText(login, { exact: true }) })
    .click({ noWaitAfter: true });
}

/** Presses a sign-in button and completes the provider's popup. */
export async function signInWithEid(
  page: Page,
  login: string,
  buttonName = "Sign in with eID",
): Promise<void> {
  const popup = page.context().waitForEvent("page");
  await page.getByRole("button", { name: buttonName }).click();
  await selectLogin(await popup, login);
}

export async function choosePin(page: Page): Promise<void> {
  await expect(
    page.getByRole("heading", { name: "Choose a PIN" }),
  ).toBeVisible();
  await enterPin(page);
  await expect(
    page.getByRole("heading", { name: "Repeat your PIN" }),
  ).toBeVisible();
  await enterPin(page);
}

/** Goes from a fresh install to the end of the set-up, allowing notifications. */
export async function completeOnboarding(
  page: Page,
  login: string,
): Promise<void> {
  // It is the last part of the screen to load.
  await page.getByRole("button", { name: "Use the older eID" }).waitFor();
  await signInWithEid(page, login);
  await choosePin(page);
  await page.getByRole("button", { name: "Turn on notifications" }).click();
}

/** Opens the app as an adult and waits for the Inbox. */
export async function signIn(
  page: Page,
  { login }: { login: string },
): Promise<void> {
  await page.goto("/");
  await completeOnboarding(page, login);
  await expect(page.getByRole("heading", { name: "Inbox" })).toBeVisible();
}

export async function unlockApp(page: Page): Promise<void> {
  await expect(
    page.getByRole("heading", { name: "Enter your PIN" }),
  ).toBeVisible();
  await enterPin(page);
}
