import { CITIZEN } from "../../../dev/seed/testLogins";
import { failRequests, suspendRequests } from "../support/network";
import { test } from "../support/test";

test("settings", async ({ app, capture, page, text }) => {
  const { notifications, pin, language, signOut } = text.settings;
  await app.signIn(CITIZEN);
  await app.findRow("eye clinic").waitFor();
  await page.evaluate(() =>
    window.kuvertDev.biometrics.setAvailableKind("face"),
  );
  await app.openTab("settings");
  await capture("overview", app.findControl(notifications.mailboxes), {
    includeAllSizes: true,
  });

  await capture("toggles", app.findText(notifications.remindersHint), {
    scrollToContent: true,
  });

  await app.press(notifications.mailboxes);
  await capture("mailboxes", app.findText(notifications.mailboxesHint));
  await app.goBack();
  await app.press(pin.change);
  await capture("change-pin", app.findText(text.session.pin.enterCurrent));
  await app.goBack();
  await app.press(language);
  await capture("language", app.findDialog());
  await app.dismissOverlay();
  await app.press(signOut.action);
  await capture("sign-out", app.findDialog());
  await app.press(text.common.cancel);

  await page.evaluate(() => {
    window.kuvertDev.push.setPermissionStatus("denied");
    window.kuvertDev.appState.setStatus("background");
    window.kuvertDev.appState.setStatus("active");
  });
  await capture("notifications-off", app.findText(notifications.offTitle), {
    scrollToContent: true,
  });
});

test("security", async ({ app, capture, page, person, text }) => {
  const { security } = text.settings;
  const devicesUrl = "**/api/devices";
  await app.signIn(person);
  await app.openTab("settings");

  const restoreRequests = await failRequests(page, devicesUrl);
  const resumeRequests = await suspendRequests(page, devicesUrl);
  await app.press(security.title);
  await capture("loading", app.findSkeleton());
  await resumeRequests();
  await capture("error", app.findControl(text.common.tryAgain));
  await restoreRequests();
  await app.press(text.common.tryAgain);
  await capture("devices", app.findText(security.thisDevice));
  await capture("lost-device", app.findText(security.openPortal), {
    scrollToContent: true,
  });
  await page.context().setOffline(true);
  await capture("offline", app.findText(security.offline), {
    scrollToContent: true,
  });
});
