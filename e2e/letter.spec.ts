import { readFile } from "node:fs/promises";

import { renderPdf } from "../dev/seed/documents/renderPdf";
import type {} from "../dev/services/browser/createBrowserServices";
import {
  deliverMessage,
  getInboxEntries,
  toPdfFile,
} from "./support/authority";
import { createApiSession, createPerson } from "./support/people";
import { signIn } from "./support/signIn";
import { getButton, getRows, pressButton, selectTab } from "./support/steps";
import { expect, test } from "./support/test";

const BODY = "We have approved your appeal.";
const FILE_NAME = "Afgørelse på klage (1).pdf";

async function deliverMessageWithPdf(person) {
  const pdf = Buffer.from(await renderPdf("Aarhus Kommune", [["Medhold."]]));
  await deliverMessage(person, { files: [toPdfFile(FILE_NAME, pdf)] });
  return pdf;
}

/** From a list with one letter to the download that stands in for the share sheet. */
async function shareAttachment(page) {
  await getRows(page).click();
  await pressButton(page, /^Afgørelse på klage/);
  await expect(page.getByText("Page 1 of 1")).toBeVisible();
  const downloadStarted = page.waitForEvent("download");
  await pressButton(page, "Share");
  const download = await downloadStarted;
  return {
    fileName: download.suggestedFilename(),
    content: await readFile(await download.path()),
  };
}

test("acceptance check 4: a letter that allows no reply has no Reply action", async ({
  page,
  person,
}) => {
  await deliverMessage(person, { body: BODY, replyAllowed: false });
  await signIn(page, person);

  await getRows(page).click();

  await expect(page.getByText(BODY)).toBeVisible();
  await expect(getButton(page, "Forward")).toBeVisible();
  await expect(getButton(page, "Reply")).toBeHidden();
});

test.describe("on a device in New York", () => {
  test.use({ timezoneId: "America/New_York" });

  test("acceptance check 10: Add to calendar creates an event with the start, end and location", async ({
    page,
    person,
  }) => {
    const title = "Eye examination";
    const location = "Eye clinic, entrance J3";
    const date = `${new Date().getFullYear() + 2}-01-26`;
    const start = `${date}T10:30:00+01:00`;
    const end = `${date}T11:15:00+01:00`;
    await deliverMessage(person, {
      appointments: [{ title, location, start, end }],
    });
    await signIn(page, person);
    await getRows(page).click();

    await pressButton(page, "Add to calendar");

    await expect(getButton(page, "Update in calendar")).toBeVisible();
    await expect(page.getByText(/10:30.*11:15.*Danish time/)).toBeVisible();
    expect(
      await page.evaluate(() => window.kuvertDev.calendar.getEvents()),
    ).toMatchObject([
      {
        title,
        location,
        start: `${date}T09:30:00.000Z`,
        end: `${date}T10:15:00.000Z`,
      },
    ]);
  });
});

test("a file keeps its name and bytes from delivery to the share sheet", async ({
  page,
  person,
}) => {
  const content = await deliverMessageWithPdf(person);
  await signIn(page, person);

  expect(await shareAttachment(page)).toEqual({ fileName: FILE_NAME, content });
});

test("a forwarded PDF stays readable after the forwarder deletes the original for good", async ({
  browser,
  page,
  person,
}) => {
  const recipient = await createPerson({ name: "Inger Holm" });
  await createApiSession(recipient);
  const content = await deliverMessageWithPdf(person);
  await signIn(page, person);
  await getRows(page).click();
  await pressButton(page, "Forward");
  await page
    .getByRole("textbox", { name: "CPR number" })
    .fill(recipient.nationalId.replace(/^\d{6}/, "$&-"));
  await pressButton(page, "Send");
  await pressButton(page, "Forward");
  await expect(getButton(page, /Fwd: Your parking permit/)).toBeVisible();

  await selectTab(page, "Inbox");
  await getRows(page).click();
  await pressButton(page, "Delete");
  await selectTab(page, "Folders");
  await pressButton(page, "Back");
  await pressButton(page, /^Trash/);
  await getRows(page).click();
  await pressButton(page, "Delete for good");
  await page
    .getByRole("dialog")
    .getByRole("button", { name: "Delete for good" })
    .click();
  await expect(page.getByText("Letter deleted for good")).toBeVisible();

  const recipientPage = await browser.newPage();
  await signIn(recipientPage, recipient);
  expect(await shareAttachment(recipientPage)).toEqual({
    fileName: FILE_NAME,
    content,
  });
  await recipientPage.close();
});

test("a legal notice is served once, and not by Cancel", async ({
  page,
  person,
}) => {
  const { messageId } = await deliverMessage(person, {
    body: BODY,
    legalNotification: true,
  });
  await signIn(page, person);

  await getRows(page).click();
  await pressButton(page, "Cancel");
  await expect(getRows(page)).toHaveAccessibleName(/^Unopened/);
  expect(await getInboxEntries(person)).toEqual([]);

  await getRows(page).click();
  await pressButton(page, "Open the letter");
  await expect(page.getByText(/Served \d/)).toBeVisible();
  await pressButton(page, "Back");
  await getRows(page).click();
  await expect(page.getByText(BODY)).toBeVisible();

  expect(await getInboxEntries(person)).toMatchObject([
    { type: "service", messageId },
  ]);
});
