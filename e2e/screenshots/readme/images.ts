import path from "node:path";

import type { Locator } from "@playwright/test";

import { ROOT_DIRECTORY } from "../../../dev/backend/settings";
import { CITIZEN } from "../../../dev/seed/testLogins";
import { signInToPortal } from "../../support/portal";
import { type Picture, writeMontage } from "../support/montage";
import { waitForStableLayout } from "../support/rendering";
import { test } from "../support/test";
import { PHONE, TABLET } from "../support/variants";

const IMAGE_DIRECTORY = path.join(ROOT_DIRECTORY, "docs/images");
const PORTAL_VIEWPORT = { width: 1000, height: 680 };

async function takePicture(content: Locator): Promise<Picture> {
  await content.waitFor();
  await waitForStableLayout(content.page());
  return { content: await content.page().screenshot() };
}

test("readme", async ({ app, browser, page, text }) => {
  const canvas = await browser.newPage({
    isMobile: false,
    deviceScaleFactor: 1,
  });
  function writeImage(
    fileName: string,
    pictures: Picture[],
    pictureWidth: number,
  ): Promise<void> {
    const outputPath = path.join(IMAGE_DIRECTORY, fileName);
    return writeMontage(canvas, outputPath, pictures, {
      columnCount: pictures.length,
      pictureWidth,
      cornerRadius: 32,
    });
  }

  await signInToPortal(page, CITIZEN);
  await page.setViewportSize(PORTAL_VIEWPORT);
  const portal = await takePicture(app.findText("iPhone 16"));
  await writeImage("portal.png", [portal], PORTAL_VIEWPORT.width);

  await page.setViewportSize(PHONE);
  await page.goto("/");
  const welcome = await takePicture(app.findText(text.session.welcome.title));
  await app.signIn(CITIZEN);
  await app.findText(text.upcoming.title).waitFor();
  const row = app.findRow("Aarhus University Hospital, Your appointment");
  const inbox = await takePicture(row);
  await row.click();
  const message = await takePicture(app.findControl(text.calendar.add));

  await page.setViewportSize(TABLET);
  const tablet = await takePicture(app.findText(text.navigation.yourFolders));
  await writeImage("tablet.png", [tablet], TABLET.width);

  await app.findRow("Aarhus Kommune, Day-care place").click();
  await app.press(text.messageDetail.action.reply);
  await page.setViewportSize(PHONE);
  await page.emulateMedia({ colorScheme: "dark" });
  await app.fill(
    text.compose.fields.body,
    "Thank you. We accept the place, and Alma looks forward to starting.",
  );
  const reply = await takePicture(app.findText(text.compose.status.draft));
  await writeImage("phones.png", [welcome, inbox, message, reply], PHONE.width);
});
