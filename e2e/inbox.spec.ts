import type {} from "../dev/services/browser/createBrowserServices";
import { deliverMessage } from "./support/authority";
import { swipeHorizontally } from "./support/gestures";
import { grantReadingAccess } from "./support/operator";
import { createApiSession, createPerson } from "./support/people";
import { signIn } from "./support/signIn";
import { expect, test } from "./support/test";

test("acceptance check 3: an opened letter shows as opened and the unread count drops by 1", async ({
  page,
  person,
}) => {
  await deliverMessage(person, {
    subject: "Pension",
    body: "Your pension is paid.",
  });
  await deliverMessage(person, { subject: "Property tax" });
  await signIn(page, person);
  await expect(page.getByRole("button", { name: "Unread, 2" })).toBeVisible();

  await page.getByRole("button", { name: /^Unopened, .*Pension/ }).click();
  await expect(page.getByText("Your pension is paid.")).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();

  await expect(
    page.getByRole("button", { name: /^Opened, .*Pension/ }),
  ).toBeVisible();
  await expect(page.getByRole("button", { name: "Unread, 1" })).toBeVisible();
});

test("acceptance check 9: a delegated mailbox lists its post, says Reading access only and hides Write", async ({
  page,
  person,
}) => {
  const owner = await createPerson({ name: "Inger Holm" });
  await Promise.all([owner, person].map(createApiSession));
  await deliverMessage(owner, { subject: "Home care" });
  await grantReadingAccess(owner, person);
  await signIn(page, person);

  await page.getByRole("button", { name: /switch mailbox$/ }).click();
  await page.getByRole("button", { name: /^Inger Holm/ }).click();

  await expect(page.getByRole("button", { name: /Home care/ })).toBeVisible();
  await expect(page.getByText("Reading access only")).toHaveCount(1);
  await expect(page.getByRole("button", { name: "Write" })).toBeHidden();
});

test("acceptance check 11: a refresh offline says No connection and keeps the rows", async ({
  page,
  person,
}) => {
  await deliverMessage(person, { subject: "Pension" });
  await signIn(page, person);
  const row = page.getByRole("button", { name: /Pension/ });
  await expect(row).toBeVisible();
  await page.context().setOffline(true);

  // A browser has no pull to refresh; the button runs the same refresh.
  await page.getByRole("button", { name: "Refresh" }).click();

  await expect(page.getByText("No connection Error code NET-01")).toBeVisible();
  await expect(row).toBeVisible();
});

test("a swipe past the threshold plays one haptic and flags the letter", async ({
  page,
  person,
}) => {
  await deliverMessage(person, { subject: "Pension" });
  await signIn(page, person);
  const change = page.waitForResponse(
    (response) => response.request().method() === "PATCH",
  );

  await swipeHorizontally(page.getByRole("button", { name: /Pension/ }), 160);

  await expect(
    page.getByRole("button", { name: /Pension.*Flagged/ }),
  ).toBeVisible();
  expect(await (await change).json()).toMatchObject({
    flagged: true,
    openedAt: null,
  });
  const effects = await page.evaluate(() =>
    window.kuvertDev.haptics.getPlayedEffects(),
  );
  expect(effects.filter((effect) => effect === "impact")).toHaveLength(1);
});

test("a 120-character sender and a 200-character subject keep the date on screen", async ({
  page,
  person,
}) => {
  await deliverMessage(person, { subject: "W".repeat(200) });
  // The sender's name comes from the directory, which has no name this long.
  await page.route("**/api/mailboxes/*/messages?*", async (route) => {
    const list = await (await route.fetch()).json();
    for (const header of list.items) header.senderName = "M".repeat(120);
    await route.fulfill({ json: list });
  });
  await signIn(page, person);

  const row = page.getByRole("button", { name: /M{120}, W{200}/ });

  // After midnight the row shows the date instead of the time.
  await expect(row.getByText(/^(\d\d:\d\d|\d+ \w+)$/)).toBeInViewport({
    ratio: 1,
  });
});
