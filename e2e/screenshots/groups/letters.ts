import { readFile } from "node:fs/promises";
import path from "node:path";

import { CITIZEN } from "../../../dev/seed/testLogins";
import { deliverMessage, toPdfFile } from "../../support/authority";
import { failRequests, suspendRequests } from "../support/network";
import { test } from "../support/test";

const MESSAGE_URL = "**/api/messages/*";
const SCROLLED = { scrollToContent: true };

test("letter", async ({ app, capture, page, text }) => {
  const { calendar, messageDetail } = text;
  await app.signIn(CITIZEN);
  const resumeRequests = await suspendRequests(page, MESSAGE_URL);
  await app.openMessage("Your appointment at the eye clinic");
  await capture("loading", app.findSkeleton());
  await resumeRequests();
  await capture("appointment", app.findControl(calendar.add), {
    includeAllSizes: true,
  });
  await app.press(calendar.add);
  await capture("calendar-done", app.findText(calendar.created));
  await app.waitUntilHidden(calendar.created);
  await page.evaluate(() => window.kuvertDev.calendar.setPermission("denied"));
  await app.press(calendar.update);
  await capture("calendar-denied", app.findText(calendar.denied.title));
  await app.dismissOverlay();
  await app.goBack();

  const restoreRequests = await failRequests(page, MESSAGE_URL);
  await app.openMessage("Day-care place offered for Alma");
  await capture("error", app.findControl(text.common.tryAgain), SCROLLED);
  await restoreRequests();
  await app.press(text.common.tryAgain);
  await capture("html", app.findText(messageDetail.links));
  await capture("links", app.findText(messageDetail.links), SCROLLED);
  await app.goBack();

  await app.search("Din bil skal til syn");
  await app.findText(text.search.resultCount_one).waitFor();
  await page.context().setOffline(true);
  await app.findRow("Din bil skal til syn").click();
  await capture(
    "offline",
    app.findText(text.errors.message_not_cached.title),
    SCROLLED,
  );
});

test("letter-kinds", async ({ app, capture, text }) => {
  const { original, deadline, thread, receipt, header } = text.messageDetail;
  await app.signIn(CITIZEN);
  const messages = [
    ["pdf", "Årsopgørelse 2026", original.title],
    ["urgent", "Vi mangler oplysninger om din indkomst", deadline.urgent],
    ["deadline-passed", "Valg af valgfag for Oscar", deadline.passed],
    ["long-subject", "diget", header.to],
  ] as const;
  for (const [state, subject, content] of messages) {
    await app.openMessage(subject);
    await capture(state, app.findText(content));
    await app.goBack();
  }

  await app.openFolder(text.navigation.systemFolder.sent);
  await capture("sent-folder", app.findRow("carport"));
  await app.findRow("carport").click();
  await capture("receipt", app.findControl(receipt.share), SCROLLED);
  await capture("thread", app.findText(thread.current), SCROLLED);
});

test("legal-notice", async ({ app, capture, person, text }) => {
  const { legalNotice } = text.messageDetail;
  const subject = "Summons to appear as a witness";
  const body = "You are summoned to give evidence in case BS-4417.";
  await deliverMessage(person, { subject, body, legalNotification: true });
  await app.signIn(person);
  await app.findRow(subject).click();
  await capture("consent", app.findText(legalNotice.title), {
    includeAllSizes: true,
  });
  await app.press(legalNotice.open);
  await capture("served", app.findText(legalNotice.served));
});

test("viewer", async ({ app, capture, page, text }) => {
  const { download, zoomIn, noPreview } = text.attachments;
  const fileUrl = "**/api/attachments/*";
  await app.signIn(CITIZEN);
  await app.findRow("Aarhus University Hospital, Your appointment").click();
  await capture("attachments", app.findRow(".pdf"), SCROLLED);

  const restoreRequests = await failRequests(page, fileUrl);
  await app.findRow("Before your examination").click();
  await capture("error", app.findControl(text.common.tryAgain));
  await restoreRequests();
  const resumeRequests = await suspendRequests(page, fileUrl);
  await app.press(text.common.tryAgain);
  await capture("downloading", app.findText(download.title));
  await resumeRequests();
  await capture("pdf", app.findText(text.attachments.page), {
    includeAllSizes: true,
  });
  await app.goBack();
  await app.goBack();

  await app.openMessage("diget");
  await app.findRow(".png").click();
  await capture("image", app.findControl(zoomIn));
  await app.goBack();
  await app.goBack();

  await app.openMessage("Valg af valgfag for Oscar");
  await app.findRow(".docx").click();
  await capture("no-preview", app.findText(noPreview.title));
});

test("pdf-password", async ({ app, capture, page, person, text }) => {
  const { password } = text.attachments;
  // One page, with the password "kuvert".
  const pdf = await readFile(
    path.join(__dirname, "../../fixtures/passwordProtected.pdf"),
  );
  await deliverMessage(person, { files: [toPdfFile("Permit.pdf", pdf)] });
  await app.signIn(person);
  await app.findRow(text.messageList.row.unopened).click();
  await app.findRow("Permit.pdf").click();
  await capture("prompt", app.findText(password.title));
  await page.getByLabel(password.label, { exact: true }).fill("wrong");
  await app.press(password.submit);
  await capture(
    "wrong",
    app.findText(text.errors.file_password_wrong.title),
    SCROLLED,
  );
  await page.getByLabel(password.label, { exact: true }).fill("kuvert");
  await app.press(password.submit);
  await capture("opened", app.findText(text.attachments.page));
});
