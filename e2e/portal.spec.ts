import { readFile } from "node:fs/promises";

import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";

import { deliverMessage } from "./support/authority";
import { createApiSession, createPerson } from "./support/people";
import { signInToPortal } from "./support/portal";
import { getServiceUrl } from "./support/settings";
import { expect, test } from "./support/test";

async function expectAccessiblePage(page: Page, heading: string) {
  await expect(
    page.getByRole("heading", { name: heading, level: 1 }),
  ).toBeVisible();
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .analyze();
  expect(violations).toEqual([]);
}

function requestMailboxes({ accessToken }: { accessToken: string }) {
  return fetch(`${getServiceUrl("server")}/mailboxes`, {
    headers: { Authorization: `Bearer ${accessToken}` },
  });
}

async function countMailboxes(session: { accessToken: string }) {
  const { items } = await (await requestMailboxes(session)).json();
  return items.length;
}

test("a citizen blocks a device, finds the block in Activity and signs out", async ({
  page,
  person,
}) => {
  const session = await createApiSession(person);
  await signInToPortal(page, person);
  await expectAccessiblePage(page, "Your devices");

  await page.getByRole("link", { name: /^Block device/ }).click();
  await expectAccessiblePage(page, "Block this device?");
  await page.getByRole("button", { name: "Block device" }).click();

  await expect(
    page.getByText("Waiting for the device to go online"),
  ).toBeVisible();
  await expectAccessiblePage(page, "Your devices");
  expect((await requestMailboxes(session)).status).toBe(403);

  await page.getByRole("link", { name: "Activity" }).click();
  await expectAccessiblePage(page, "Activity");
  await expect(page.getByText(/was blocked/)).toBeVisible();

  await page.getByRole("button", { name: "Sign out" }).click();
  await expectAccessiblePage(page, "Keep your post safe");
});

test("an owner gives and ends reading access, in dark mode", async ({
  page,
  person,
}) => {
  const delegate = await createPerson({ name: "Søren Åby" });
  const delegateSession = await createApiSession(delegate);
  await page.emulateMedia({ colorScheme: "dark" });
  await signInToPortal(page, person);

  await page.getByRole("link", { name: "Reading access" }).click();
  await page
    .getByLabel("Their CPR number")
    .fill(delegate.nationalId.replace(/^\d{6}/, "$&-"));
  await page.getByLabel("Their name").fill("Signe Åby");
  await page.getByRole("button", { name: "Give access" }).click();
  await expect(page.getByRole("alert")).toContainText("We found nobody");
  await expectAccessiblePage(page, "Reading access");

  await page.getByLabel("Their name").fill("søren aaby");
  await page.getByRole("button", { name: "Give access" }).click();
  await page.getByRole("link", { name: "End access Søren Åby" }).click();
  await expectAccessiblePage(page, "End this reading access?");
  expect(await countMailboxes(delegateSession)).toBe(2);

  await page.getByRole("button", { name: "End access" }).click();
  await expect(page.getByText("Only you can read your post")).toBeVisible();
  expect(await countMailboxes(delegateSession)).toBe(1);
});

test("an owner downloads the mailbox", async ({ page, person }) => {
  await deliverMessage(person, { body: "Your permit is valid for one year." });
  await signInToPortal(page, person);
  await page.getByRole("link", { name: "Export" }).click();
  await expectAccessiblePage(page, "Download your post");

  const downloadStarted = page.waitForEvent("download");
  await page.getByRole("button", { name: "Download" }).click();

  const download = await downloadStarted;
  expect(download.suggestedFilename()).toMatch(/^Kuvert [\d-]+\.zip$/);
  // The archive stores its entries uncompressed.
  expect(await readFile(await download.path(), "utf8")).toContain(
    "Your permit is valid for one year.",
  );
});

test("an unknown sign-in ends on a readable page", async ({ page }) => {
  await page.goto(`${getServiceUrl("server")}/auth/callback?state=unknown`);

  await expectAccessiblePage(page, "The sign-in did not finish");
});

test.describe("without JavaScript", () => {
  test.use({ javaScriptEnabled: false });

  test("a citizen blocks all devices", async ({ page, person }) => {
    const sessions = [
      await createApiSession(person),
      await createApiSession(person),
    ];
    await signInToPortal(page, person);

    await page.getByRole("link", { name: "Block all devices" }).click();
    await page.getByRole("button", { name: "Block all devices" }).click();

    await expect(page.getByRole("status")).toContainText(
      "All your devices are blocked",
    );
    const responses = await Promise.all(sessions.map(requestMailboxes));
    expect(responses.map(({ status }) => status)).toEqual([403, 403]);
  });
});
