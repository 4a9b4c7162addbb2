import { CITIZEN } from "../../../dev/seed/testLogins";
import { deliverMessage } from "../../support/authority";
import { swipeHorizontally } from "../../support/gestures";
import { grantReadingAccess, runCli } from "../../support/operator";
import { createPerson } from "../../support/people";
import { enterPin } from "../../support/signIn";
import { failRequests, suspendRequests } from "../support/network";
import { test } from "../support/test";

const LIST_URL = "**/api/mailboxes/*/messages?*";

test("inbox", async ({ app, capture, page, text }) => {
  const { filter, selection, refresh } = text.messageList;
  const row = app.findRow("Aarhus University Hospital, Your appointment");
  const restoreRequests = await failRequests(page, LIST_URL);
  const resumeRequests = await suspendRequests(page, LIST_URL);
  await app.signIn(CITIZEN);
  await capture("loading", app.findSkeleton());
  await resumeRequests();
  await capture("error", app.findControl(text.common.tryAgain), {
    scrollToContent: true,
  });
  await restoreRequests();
  await app.press(text.common.tryAgain);
  await row.waitFor();
  await capture("list", app.findControl(refresh), {
    includeAllSizes: true,
    scrollToContent: true,
  });
  await app.press(text.upcoming.showAll);
  await capture("upcoming", app.findDialog());
  await app.dismissOverlay();
  await capture("rows", row, { scrollToContent: true });

  await row.click({ delay: 800 });
  await capture("selection", app.findText(selection.count_one), {
    includeAllSizes: true,
  });
  await app.press(selection.cancel);

  await app.press(filter.flagged);
  await app.findRow("Child benefit").waitFor();
  await capture("flagged", app.findControl(filter.flagged));

  await page.context().setOffline(true);
  await app.press(refresh);
  await capture("offline", app.findText(text.errors.no_connection.title));
});

test("swipe", async ({ app, capture, person, text }) => {
  const { toast, filter, empty } = text.messageList;
  await deliverMessage(person, { subject: "Your new health card" });
  await deliverMessage(person);
  await app.signIn(person);
  const row = app.findRow("Your parking permit");
  const options = { isMidGesture: true };

  await app.press(filter.flagged);
  await capture("no-flagged", app.findText(empty.flagged.title), {
    scrollToContent: true,
  });
  await app.press(filter.all);
  await swipeHorizontally(row, 120, () => capture("flag", row, options));
  await app.findRow(text.messageList.row.flagged).waitFor();
  await swipeHorizontally(row, -120, () => capture("move", row, options));
  await capture("move-sheet", app.findDialog());
  await app.press(text.navigation.systemFolder.archive);
  await capture("undo", app.findText(toast.moved_one));
});

test("mailboxes", async ({ app, capture, text }) => {
  await app.signIn(CITIZEN);
  await app.findRow("eye clinic").waitFor();
  await app.press(text.mailboxes.switchLabel);
  await capture("switcher", app.findDialog(), { includeAllSizes: true });
  await app.press("Inger Holm");
  await app.findRow("Your pension").waitFor();
  await capture("read-only", app.findText(text.mailboxes.access.read));
  await app.findRow("blood test").click();
  await capture("read-only-letter", app.findText(text.messageDetail.header.to));
});

test("revoked", async ({ app, capture, person, text }) => {
  const owner = await createPerson({ name: "Erik Lund" });
  await grantReadingAccess(owner, person);
  await app.signIn(person);
  await app.press(text.mailboxes.switchLabel);
  await app.press(owner.name);
  const grants = await runCli("grant", "list", owner.nationalId);
  await runCli("grant", "revoke", /[0-9a-f-]{36}/.exec(grants)![0]);
  await app.press(text.messageList.refresh);
  await capture("dialog", app.findText(text.mailboxes.revoked.title));
});

test("other-mailbox", async ({ app, capture, page, person, text }) => {
  const owner = await createPerson({ name: "Erik Lund" });
  await grantReadingAccess(owner, person);
  await deliverMessage(owner);
  await app.signIn(person);
  await app.press(text.mailboxes.switchLabel);
  await app.press(owner.name);
  await app.findRow(text.messageList.row.unopened).click();
  await page.waitForURL("**/message/*");
  const messageUrl = page.url();
  await app.goBack();
  await app.press(text.mailboxes.switchLabel);
  await app.press(person.name);
  await app.findText(text.messageList.empty.inbox.title).waitFor();
  await page.goto(messageUrl);
  await enterPin(page);
  await capture("letter", app.findText(text.messageDetail.otherMailbox.title));
});
