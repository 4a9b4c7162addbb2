import { CITIZEN, DELEGATOR } from "../../../dev/seed/testLogins";
import { getServiceUrl } from "../../support/settings";
import { selectLogin } from "../../support/signIn";
import { test } from "../support/test";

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
