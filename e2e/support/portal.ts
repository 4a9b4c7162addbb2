import { expect, type Page } from "@playwright/test";

import type { Person } from "./people";
import { getServiceUrl } from "./settings";
import { selectLogin } from "./signIn";

export async function signInToPortal(
  page: Page,
  person: Person,
): Promise<void> {
  await page.goto(`${getServiceUrl("server")}/portal`);
  await page.getByRole("link", { name: "Sign in with eID" }).click();
  await selectLogin(page, person.login);
  await expect(
    page.getByRole("heading", { name: "Your devices" }),
  ).toBeVisible();
}
