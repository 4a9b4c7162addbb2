import { renderPdf } from "../dev/seed/documents/renderPdf";
import { deliverMessage, toPdfFile } from "./support/authority";
import { swipeHorizontally } from "./support/gestures";
import { createApiSession } from "./support/people";
import { signIn } from "./support/signIn";
import { getButton, getRows, pressButton, selectTab } from "./support/steps";
import { expect, test } from "./support/test";

test("acceptance check 8: a deleted folder's 3 messages appear in the Inbox", async ({
  page,
  person,
}) => {
  for (const number of [1, 2, 3]) {
    await deliverMessage(person, { subject: `Assessment ${number}` });
  }
  await signIn(page, person);
  await getRows(page).first().click({ delay: 800 });
  await page.getByText("Assessment 2").click();
  await page.getByText("Assessment 1").click();
  await pressButton(page, "Move");
  await pressButton(page, "New folder");
  await page.getByLabel("Folder name").fill("Tax");
  await pressButton(page, "Create and move");
  await expect(page.getByText("3 letters moved to Tax")).toBeVisible();

  await selectTab(page, "Folders");
  await pressButton(page, "Edit Tax");
  await pressButton(page, "Delete folder");
  await page
    .getByRole("dialog", { name: "Delete “Tax”?" })
    .getByRole("button", { name: "Delete folder" })
    .click();
  await selectTab(page, "Inbox");

  await expect(getRows(page)).toHaveCount(3);
});

test("Undo brings back a letter that was moved by swipe", async ({
  page,
  person,
}) => {
  await deliverMessage(person);
  await signIn(page, person);
  await swipeHorizontally(getRows(page), -200);
  await pressButton(page, "Archive");
  await expect(page.getByText("No post yet")).toBeVisible();

  await pressButton(page, "Undo");

  await expect(getRows(page)).toHaveCount(1);
});

test("a double tap in the Move sheet does not open the letter behind it", async ({
  page,
  person,
}) => {
  // Enough rows to reach the bottom of the screen.
  await Promise.all(Array.from({ length: 10 }, () => deliverMessage(person)));
  await page.clock.install();
  await signIn(page, person);
  await swipeHorizontally(getRows(page).first(), -200);
  const folder = getButton(page, "Archive");
  await folder.tap({ trial: true });
  const { x, y, width, height } = (await folder.boundingBox())!;

  // No time passes between the taps, however busy the machine is.
  await page.clock.pauseAt(Date.now() + 10_000);
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await expect(page.getByText("Move letter to")).toHaveCount(0);
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.clock.resume();

  // Undo ends after any navigation that the second tap started.
  await pressButton(page, "Undo");
  await expect(page.getByText("Letter moved to Inbox")).toBeVisible();
  await expect(getButton(page, "Unread, 10")).toBeVisible();
});

test("a word that is only on page 3 of a PDF finds its letter", async ({
  page,
  person,
  request,
}) => {
  const pdf = await renderPdf("Aarhus Kommune", [
    ["Side et."],
    ["Side to."],
    ["Du har ret til kørselsgodtgørelse."],
  ]);
  const { messageId } = await deliverMessage(person, {
    subject: "Afgørelse",
    body: "",
    files: [toPdfFile("Afgørelse.pdf", pdf, "main")],
  });
  await deliverMessage(person);
  const headers = {
    Authorization: `Bearer ${(await createApiSession(person)).accessToken}`,
  };
  const getMessage = async () =>
    (await request.get(`/api/messages/${messageId}`, { headers })).json();
  await expect
    .poll(getMessage, { timeout: 60_000 })
    .toMatchObject({ bodyPending: false });
  await signIn(page, person);

  await selectTab(page, "Search");
  await page.getByLabel("Search your post").fill("godtgørelse");

  await expect(getRows(page)).toContainText([
    "Du har ret til kørselsgodtgørelse.",
  ]);
});

test("a deadline leaves Upcoming when the user has replied", async ({
  page,
  person,
}) => {
  const replyDeadline = new Date(Date.now() + 5 * 86_400_000).toISOString();
  await deliverMessage(person, { replyAllowed: true, replyDeadline });
  await signIn(page, person);
  await page.getByRole("button", { name: /^In \d days, Reply by/ }).click();
  await pressButton(page, "Reply");
  await page.getByRole("textbox", { name: "Message" }).fill("I agree.");
  await pressButton(page, "Send");
  await expect(page.getByText("Message sent")).toBeVisible();

  await selectTab(page, "Inbox");

  await expect(getRows(page)).toContainText(["Replied"]);
  await expect(page.getByText("Upcoming")).toBeHidden();
});
