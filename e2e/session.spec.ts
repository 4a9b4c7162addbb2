import type {} from "../dev/services/browser/createBrowserServices";
import { deliverMessage } from "./support/authority";
import { createPerson } from "./support/people";
import { signInToPortal } from "./support/portal";
import { completeOnboarding, signIn, unlockApp } from "./support/signIn";
import { expect, test } from "./support/test";

test("acceptance check 1: the first sign-in leads to the Inbox, where a push brings new post", async ({
  page,
  person,
}) => {
  const registration = page.waitForResponse("**/api/devices");
  await signIn(page, person);
  await expect(page.getByText("No post yet")).toBeVisible();
  await registration;

  await deliverMessage(person, { subject: "Pension" });

  await expect(page.getByRole("button", { name: /Pension/ })).toBeVisible();
});

test("acceptance check 2: a 14-year-old sees the notice once, before the Inbox", async ({
  page,
}) => {
  const minor = await createPerson({ age: 14 });
  const notice = page.getByRole("dialog", { name: "You are under 15" });
  const inboxHeading = page.getByRole("heading", { name: "Inbox" });
  await page.goto("/");

  await completeOnboarding(page, minor.login);

  await expect(notice).toBeVisible();
  await expect(inboxHeading).toBeHidden();
  await notice.getByRole("button", { name: "I understand" }).click();
  await page.reload();
  await unlockApp(page);
  await expect(inboxHeading).toBeVisible();
  await expect(notice).toBeHidden();
});

test("acceptance check 12: a block in the portal wipes the app on resume", async ({
  browser,
  page,
  person,
}) => {
  await deliverMessage(person, { subject: "Pension" });
  await signIn(page, person);
  await expect(page.getByRole("button", { name: /Pension/ })).toBeVisible();
  await page.evaluate(() => window.kuvertDev.appState.setStatus("background"));
  const portal = await browser.newPage();
  await signInToPortal(portal, person);
  await portal.getByRole("link", { name: /^Block device/ }).click();
  await portal.getByRole("button", { name: "Block device" }).click();
  await expect(portal.getByText(/Waiting for the device/)).toBeVisible();

  await page.evaluate(() => window.kuvertDev.appState.setStatus("active"));

  await expect(
    page.getByRole("heading", { name: "This device is blocked" }),
  ).toBeVisible();
  await expect
    .poll(() =>
      page.evaluate(() => ({
        ...window.kuvertDev.secureStorage.getEntries(),
        ...window.kuvertDev.cacheStorage.getEncryptedEntries(),
      })),
    )
    .toEqual({});
  await portal.reload();
  await expect(portal.getByText(/Post erased/)).toBeVisible();
  await portal.close();
});
