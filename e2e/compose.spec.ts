import type { Page } from "@playwright/test";

import { deliverMessage, getInboxEntries } from "./support/authority";
import { createApiSession, createPerson } from "./support/people";
import { signIn } from "./support/signIn";
import { pressButton } from "./support/steps";
import { expect, test } from "./support/test";

async function writeMessage(page: Page): Promise<void> {
  await pressButton(page, "Write");
  await pressButton(page, /^To, /);
  await page.getByRole("searchbox").fill("århus kommune");
  await pressButton(page, /^Aarhus Kommune/);
  await pressButton(page, "Day care");
  await page.getByRole("textbox", { name: "Subject" }).fill("Appeal");
  await page.getByRole("textbox", { name: "Message" }).fill("I appeal.");
}

test("acceptance checks 5 and 6: a message is sent with 10 files, and an 11th is rejected", async ({
  page,
  person,
}) => {
  const files = Array.from({ length: 11 }, (_, index) => ({
    name: `Afgørelse (${index + 1}).pdf`,
    mimeType: "application/pdf",
    buffer: Buffer.from("%PDF-1.4\n%%EOF"),
  }));
  await signIn(page, person);
  await writeMessage(page);

  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, "Attach a file");
  await (await fileChooser).setFiles(files);
  await expect(page.getByRole("dialog")).toContainText(
    "Afgørelse (11).pdfYou can attach at most 10 files.",
  );
  await pressButton(page, "OK");
  await pressButton(page, "Send");

  await expect(
    page.getByRole("heading", { name: "Sent", exact: true }),
  ).toBeVisible();
  await expect(page.getByText("Message sent")).toBeVisible();
  await expect(
    page.getByRole("button", { name: /Aarhus Kommune, Appeal/ }),
  ).toBeVisible();
  expect(await getInboxEntries(person)).toMatchObject([
    {
      topic: "Day care",
      body: "I appeal.",
      attachments: files.slice(0, 10).map(({ name }) => ({ fileName: name })),
    },
  ]);
});

test("a send whose response is lost reaches the authority once", async ({
  page,
  person,
}) => {
  await signIn(page, person);
  await writeMessage(page);
  await page.route("**/api/messages", async (route) => {
    if (route.request().postDataJSON().submitMode !== "send") {
      return route.continue();
    }
    await route.fetch();
    await route.abort();
  });

  await pressButton(page, "Send");

  await expect(page.getByText("Message sent")).toBeVisible();
  expect(await getInboxEntries(person)).toHaveLength(1);
});

test("acceptance check 7: a 9-digit ID blocks a forward until it is corrected", async ({
  page,
  person,
}) => {
  const recipient = await createPerson();
  await createApiSession(recipient);
  await deliverMessage(person);
  await signIn(page, person);
  await pressButton(page, /Your parking permit/);
  await pressButton(page, "Forward");
  const numberField = page.getByRole("textbox", { name: "CPR number" });

  await numberField.fill(recipient.nationalId.slice(0, 9));
  await pressButton(page, "Send");
  await expect(page.getByText("A CPR number has 10 digits.")).toBeVisible();
  await expect(page.getByRole("dialog")).toBeHidden();

  await numberField.fill(recipient.nationalId.replace(/^\d{6}/, "$& "));
  await pressButton(page, "Send");
  await pressButton(page, "Forward");
  await expect(
    page.getByRole("button", { name: /Fwd: Your parking permit/ }),
  ).toBeVisible();
});
