import { CITIZEN, DELEGATOR } from "../../../dev/seed/testLogins";
import { deliverMessage } from "../../support/authority";
import { createApiSession } from "../../support/people";
import { getServiceUrl } from "../../support/settings";
import { selectLogin } from "../../support/signIn";
import { failDeviceUpdate } from "../support/database";
import { test } from "../support/test";

const HOURLY_EXPORT_LIMIT = 10;

test("portal", async ({ app, capture, page, portalText }) => {
  const { welcome, devices, access, activity, errors } = portalText;
  const portalUrl = `${getServiceUrl("server")}/portal`;
  await page.goto(portalUrl);
  await capture("welcome", app.findText(welcome.title));
  await app.press(welcome.signIn.current, "link");
  await selectLogin(page, CITIZEN.login);
  await page.waitForURL("**/portal/devices");
  await capture("devices", app.findText(devices.introduction));
  await capture("blocked-devices", app.findText("Pixel 8"), {
    scrollToContent: true,
  });
  await app.press(`${devices.block} iPhone 16`, "link");
  await capture("block", app.findText(devices.confirmTitle));

  await app.press(access.navigation, "link");
  await capture("access-empty", app.findText(access.emptyTitle));
  await page.getByLabel(access.nationalId).fill("12345");
  await page.getByLabel(access.name).fill("Inger Holm");
  await app.press(access.submit);
  await capture("access-error", app.findText(access.errors.invalidNationalId), {
    scrollToContent: true,
  });

  await app.press(portalText.export.navigation, "link");
  await capture("export", app.findText(portalText.export.title));
  await page.goto(`${portalUrl}/unknown`);
  await capture("not-found", app.findText(errors.notFound.title));

  await page.context().clearCookies();
  await page.goto(portalUrl);
  await app.press(welcome.signIn.legacy, "link");
  await selectLogin(page, DELEGATOR.login);
  await page.waitForURL("**/portal/devices");
  await capture("devices-empty", app.findText(devices.introduction));
  await app.press(access.navigation, "link");
  await capture("access", app.findText(access.introduction));
  await app.press(activity.navigation, "link");
  await capture("activity", app.findText(activity.introduction));
});

test("portal-errors", async ({ app, capture, page, person, portalText }) => {
  const { welcome, errors } = portalText;
  const { navigation, submit } = portalText.export;
  const portalUrl = `${getServiceUrl("server")}/portal`;
  await deliverMessage(person);
  await page.goto(portalUrl);
  await app.press(welcome.signIn.current, "link");
  await selectLogin(page, person.login);
  await app.press(navigation, "link");
  await page
    .locator("main [name=csrfToken]")
    .evaluate((input) => input.remove());
  await app.press(submit);
  await capture("out-of-date", app.findText(errors.invalidRequest.title));

  await page.goto(`${portalUrl}/export`);
  for (let count = 0; count < HOURLY_EXPORT_LIMIT; count += 1) {
    await Promise.all([page.waitForEvent("download"), app.press(submit)]);
  }
  await app.press(submit);
  await capture("rate-limited", app.findText(errors.rateLimited.title));
});

test("portal-sign-in", async ({ app, capture, page, portalText }) => {
  const { welcome, notices, errors } = portalText;
  const portalUrl = `${getServiceUrl("server")}/portal`;
  await page.goto(portalUrl);
  await app.press(welcome.signIn.current, "link");
  await selectLogin(page, "no-national-id");
  await capture("refused", app.findText(notices.nationalIdMissing));
  await page.goto(`${portalUrl}/sign-in/interrupted`);
  await capture("interrupted", app.findText(errors.signInInterrupted.title));
});

test("portal-block", async ({ app, capture, page, person, portalText }) => {
  const { welcome, devices, notices, errors } = portalText;
  const { deviceId } = await createApiSession(person);
  await page.goto(`${getServiceUrl("server")}/portal`);
  await app.press(welcome.signIn.current, "link");
  await selectLogin(page, person.login);
  await app.press(`${devices.block} {{name}}`, "link");
  await app.findText(devices.confirmTitle).waitFor();
  const confirmationUrl = page.url();

  await failDeviceUpdate(deviceId, () => app.press(devices.block));
  await capture("unavailable", app.findText(errors.unavailable.title));
  await page.goto(confirmationUrl);
  await app.press(devices.block);
  await capture("done", app.findText(notices.deviceBlocked));
});
