import type { Page } from "@playwright/test";

import { renderPdf } from "../../../dev/seed/documents/renderPdf";
import { CITIZEN } from "../../../dev/seed/testLogins";
import { deliverMemo } from "../../support/authority";
import { createApiSession } from "../../support/people";
import { failRequests, suspendRequests } from "../support/network";
import { test } from "../support/test";

const SEND_URL = "**/api/messages";
const SCROLLED = { scrollToContent: true };

async function attachFile(
  page: Page,
  label: string,
  file: { name: string; mimeType: string; buffer: Buffer },
): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: label }).click();
  await (await fileChooser).setFiles(file);
}

test("compose", async ({ app, capture, page, text }) => {
  const { fields, errors, directory, close, send } = text.compose;
  await app.signIn(CITIZEN);
  await app.findRow("eye clinic").waitFor();
  await app.press(text.navigation.write);
  await capture("new", app.findControl(fields.from), { includeAllSizes: true });
  await app.press(fields.from);
  await capture("from", app.findDialog());
  await app.dismissOverlay();
  await page.evaluate(() =>
    window.kuvertDev.pickers.setCameraPermission("denied"),
  );
  await app.press(text.compose.attachments.cameraLabel);
  await capture("camera-denied", app.findDialog());
  await app.dismissOverlay();
  await app.press(send);
  await capture("invalid", app.findText(errors.subject));

  await app.press(fields.to);
  await capture("directory", app.findControl("Aarhus Kommune"));
  await page.getByRole("searchbox").fill("bank of mars");
  await capture("directory-empty", app.findText(directory.noMatchTitle));
  await page.getByRole("searchbox").fill("aarhus kommune");
  await app.press("Aarhus Kommune");
  await capture("topics", app.findControl("Day care"));
  await app.press("Day care");

  await app.fill(fields.subject, "Opening hours in the summer");
  await app.fill(fields.body, "Is the day-care centre open in week 29?");
  await page.context().setOffline(true);
  await capture("offline", app.findText(text.compose.offline));
  await app.press(text.common.close);
  await capture("close", app.findText(close.title));
  await app.press(close.keep);
  await app.openFolder(text.navigation.systemFolder.sent);
  await capture("draft", app.findText("Opening hours in the summer"));
});

test("reply", async ({ app, capture, page, person, text }) => {
  const { attachments, fields, refusal, send, toast, unsent } = text.compose;
  await deliverMemo(person, "dayCareOffer.xml");
  await app.signIn(person);
  await app.findRow(text.messageList.row.unopened).click();
  await app.press(text.messageDetail.action.reply);
  await app.fill(fields.body, "Thank you. We accept the place from 1 March.");
  await capture("form", app.findControl(send));

  await attachFile(page, attachments.filesLabel, {
    name: "Budget.xlsx",
    mimeType: "application/vnd.ms-excel",
    buffer: Buffer.from("budget"),
  });
  await capture("file-refused", app.findText(refusal.title_one));
  await app.press(text.common.ok);

  const resumeUploads = await suspendRequests(page, "**/attachments*");
  await attachFile(page, attachments.filesLabel, {
    name: "Signed form.pdf",
    mimeType: "application/pdf",
    buffer: Buffer.from(await renderPdf("Karen Lund", [["I accept."]])),
  });
  await capture("uploading", app.findText("Signed form.pdf"), SCROLLED);
  await resumeUploads();
  await app.findControl(attachments.remove).waitFor();

  const restoreSending = await failRequests(page, SEND_URL);
  const resumeSending = await suspendRequests(page, SEND_URL);
  await app.press(send);
  await capture("sending", app.findText(text.compose.status.sending));
  await resumeSending();
  await capture("failed", app.findText(text.common.errorCode));
  await app.press(text.common.close);
  await app.press(text.compose.close.keep);
  await app.goBack();
  await app.waitUntilHidden(toast.saved);
  await capture("failed-banner", app.findText(unsent.banner_one));
  await app.findText(unsent.banner_one).click();
  await capture("failed-row", app.findControl(unsent.resend), SCROLLED);
  await restoreSending();
  await app.press(unsent.resend);
  await capture("sent", app.findText(toast.sent));
});

test("forward", async ({ app, capture, person, text }) => {
  const { fields, errors, forward, send } = text.compose;
  await createApiSession(person);
  await app.signIn(CITIZEN);
  await app.openMessage("Your deed has been registered");
  await app.press(text.messageDetail.action.forward);
  await app.fill(fields.person, person.nationalId.slice(0, 9));
  await app.press(send);
  await capture("invalid-number", app.findText(errors.person));
  await capture("included", app.findText(forward.includedFiles), SCROLLED);
  await app.fill(fields.person, person.nationalId);
  await app.fill(fields.note, "Here is the deed that we talked about.");
  await app.press(send);
  await capture("confirm", app.findText(forward.confirmTitle));
  await app.press(forward.confirm);
  await app.findText(text.compose.toast.sent).waitFor();

  await app.signOut();
  await app.authenticate(person);
  await app.findRow("Your deed").click();
  await capture("received", app.findText(text.messageDetail.forward.original));
});

test("draft-notices", async ({ app, capture, page, person, text }) => {
  const { fields, send, originalGone, accessEnded, alreadySent } = text.compose;
  await deliverMemo(person, "dayCareOffer.xml");
  await app.signIn(person);
  await app.findRow(text.messageList.row.unopened).click();
  await app.press(text.messageDetail.action.reply);
  await app.fill(fields.body, "Thank you. We accept the place from 1 March.");

  const refusals = [
    ["original-gone", 404, "message_not_found", originalGone],
    ["access-ended", 403, "read_only_access", accessEnded],
  ] as const;
  for (const [state, status, code, notice] of refusals) {
    const restoreSending = await failRequests(page, SEND_URL, status, { code });
    await app.press(send);
    await capture(state, app.findText(notice.title));
    await restoreSending();
  }

  const restoreSending = await failRequests(page, SEND_URL, 409, {
    code: "message_already_sent",
    sentAt: new Date().toISOString(),
  });
  await app.press(send);
  await app.findText(alreadySent.message).waitFor();
  await restoreSending();
  await capture("already-sent", app.findText(alreadySent.message));

  await page.context().setOffline(true);
  await app.fill(fields.body, "We would rather start on 1 April.");
  await app.press(text.common.close);
  await app.press(text.compose.close.keep);
  await app.goBack();
  await app.waitUntilHidden(text.compose.toast.savedOnDevice);
  await app.openTab("settings");
  await app.press(text.settings.signOut.action);
  await capture("sign-out", app.findText(text.settings.signOut.drafts_one));
});
