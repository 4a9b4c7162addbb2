import { MINOR } from "../../../dev/seed/testLogins";
import { deliverMessage } from "../../support/authority";
import { runCli } from "../../support/operator";
import { enterPin, selectLogin } from "../../support/signIn";
import { test } from "../support/test";

const WRONG_PIN = "1357";

test("sign-in", async ({ app, capture, page, person, text }) => {
  const { welcome, pin, biometrics, notifications } = text.session;
  await page.goto("/");
  await capture("welcome", app.findText(welcome.title), {
    includeAllSizes: true,
  });

  const eidPage = await app.openEidPage();
  await capture("in-progress", app.findText(welcome.title));
  await capture("eid-page", eidPage.getByRole("heading").first());
  await selectLogin(eidPage, "no-national-id");
  await capture("error", app.findText(text.errors.national_id_missing.title), {
    scrollToContent: true,
  });

  await page.reload();
  await app.findText(welcome.title).waitFor();
  await page.evaluate(() =>
    window.kuvertDev.biometrics.setAvailableKind("fingerprint"),
  );
  await selectLogin(await app.openEidPage(), person.login);
  await capture("choose-pin", app.findText(pin.choose));
  await enterPin(page);
  await app.findText(pin.repeat).waitFor();
  await enterPin(page, WRONG_PIN);
  await capture("pin-mismatch", app.findText(pin.mismatch));
  await enterPin(page);
  await app.findText(pin.repeat).waitFor();
  await enterPin(page);
  await capture("biometrics", app.findText(biometrics.title));
  await app.press(biometrics.enable);
  await capture("notifications", app.findText(notifications.title));
});

test("lock", async ({ app, capture, page, person, text }) => {
  const { pin } = text.session;
  await app.signIn(person);
  await app.findText(text.messageList.empty.inbox.title).waitFor();
  await page.reload();
  await capture("unlock", app.findText(pin.enter), { includeAllSizes: true });

  await app.press(pin.forgot);
  await capture("forgot-pin", app.findDialog());
  await app.dismissOverlay();

  for (const attemptCount of ["4", "3", "2"]) {
    await enterPin(page, WRONG_PIN);
    await app
      .findText(pin.wrong_other.replace("{{count}}", attemptCount))
      .waitFor();
  }
  await enterPin(page, WRONG_PIN);
  await capture("last-attempt", app.findText(pin.wrong_one));
  await enterPin(page, WRONG_PIN);
  await capture(
    "signed-out",
    app.findText(text.errors.pin_attempts_exceeded.title),
    { scrollToContent: true },
  );
});

test("blocked", async ({ app, capture, page, person, text }) => {
  await app.signIn(person);
  await capture(
    "empty-inbox",
    app.findText(text.messageList.empty.inbox.title),
  );
  await runCli("device", "block", person.nationalId);
  await page.reload();
  await capture("blocked", app.findText(text.errors.device_blocked.title));
  await app.press(text.session.support.contact);
  await capture("support", app.findDialog());
});

test("minor", async ({ app, capture, text }) => {
  await app.signIn(MINOR);
  await capture("notice", app.findDialog());
  await app.press(text.session.minor.confirm);
  await capture("banner", app.findRow("school dentist"));
});

test("app-switcher", async ({ app, capture, page, person, text }) => {
  await app.signIn(person);
  await app.findText(text.messageList.empty.inbox.title).waitFor();
  await page.evaluate(() => window.kuvertDev.appState.setStatus("inactive"));
  await capture("privacy-cover", page.getByTestId("privacy-cover"));
});

test("crash", async ({ app, capture, page, person, text }) => {
  await deliverMessage(person);
  await app.signIn(person);
  // A letter without its attachment list throws during rendering.
  await page.route("**/api/messages/*", async (route) => {
    const message = await (await route.fetch()).json();
    await route.fulfill({ json: { ...message, attachments: null } });
  });
  await app.findRow(text.messageList.row.unopened).click();
  await capture("screen", app.findText(text.errors.unexpected.title));
});

/** Runs in the page. */
function rejectStorageWrites(): void {
  Storage.prototype.setItem = (key) => {
    // The fake operating system stores its own state under this prefix.
    if (!key.startsWith("system:")) throw new Error(`No space for ${key}.`);
  };
}

test("full-storage", async ({ app, capture, page, text }) => {
  await page.addInitScript(rejectStorageWrites);
  await page.goto("/");
  await capture("launch", app.findText(text.errors.storage_failed.title));
});

test("full-storage-draft", async ({ app, capture, page, person, text }) => {
  await app.signIn(person);
  await app.press(text.navigation.write);
  await page.evaluate(rejectStorageWrites);
  await app.fill(text.compose.fields.subject, "Opening hours");
  await capture("notice", app.findText(text.errors.storage_failed.title));
});
