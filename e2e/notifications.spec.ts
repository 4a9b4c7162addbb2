import { spawnEntry, waitForSuccess } from "../dev/backend/processes";
import type {} from "../dev/services/browser/createBrowserServices";
import { deliverMessage } from "./support/authority";
import { getRunSettings } from "./support/settings";
import { signIn } from "./support/signIn";
import { getRows } from "./support/steps";
import { expect, test } from "./support/test";

test("an unopened letter is announced again after 7 days, and counts in the badge until it is opened", async ({
  page,
  person,
}) => {
  const getNotifications = () =>
    page.evaluate(() => window.kuvertDev.push.getPresentedNotifications());
  const getBadgeCount = () =>
    page.evaluate(() => window.kuvertDev.push.getBadgeCount());
  const notification = { title: "New post", mailboxName: person.name };
  const registration = page.waitForResponse("**/api/devices");
  await signIn(page, person);
  await registration;
  const { messageId } = await deliverMessage(person);
  await expect.poll(getNotifications).toEqual([notification]);

  await waitForSuccess(
    spawnEntry(getRunSettings(), [
      "e2e/support/sendReminderEntry.ts",
      messageId!,
    ]),
  );

  await expect.poll(getNotifications).toEqual([notification, notification]);
  await expect.poll(getBadgeCount).toBe(1);
  await getRows(page).click();
  await expect.poll(getBadgeCount).toBe(0);
});
