import { randomUUID } from "node:crypto";

import { AUTHORITIES } from "../dev/seed/authorities";
import {
  acknowledgeEntry,
  deliverMemo,
  deliverMessage,
  getInboxEntries,
} from "./support/authority";
import { createApiSession } from "./support/people";
import { signIn } from "./support/signIn";
import { expect, test } from "./support/test";

test("a reply to a MeMo letter reaches the authority with its ReplyData", async ({
  page,
  person,
}) => {
  const receipt = await deliverMemo(person, "dayCareOffer.xml");
  await signIn(page, person);

  await page
    .getByRole("button", { name: /Tilbud om plads i Børnehuset Åkanden/ })
    .click();
  await expect(
    page.getByText("Svar på dette brev, hvis du ønsker pladsen."),
  ).toBeVisible();
  await page.getByRole("button", { name: "Reply", exact: true }).click();
  await page
    .getByRole("textbox", { name: "Message" })
    .fill("Ja tak til pladsen.");
  await page.getByRole("button", { name: "Send", exact: true }).click();
  await expect(page.getByRole("heading", { name: "Sent" })).toBeVisible();

  await expect
    .poll(() => getInboxEntries(person, AUTHORITIES.memoExampleSender))
    .toMatchObject([
      {
        subject: "Re: Tilbud om plads i Børnehuset Åkanden",
        body: "Ja tak til pladsen.",
        original: {
          messageUUID: receipt.messageUUID,
          replyData: [{ caseID: "PLADS-7031" }],
        },
      },
    ]);
});

test("a reply shows as received once the authority acknowledges it", async ({
  page,
  person,
  request,
}) => {
  const message = await deliverMessage(person, { replyAllowed: true });
  const { accessToken, user } = await createApiSession(person);
  await request.post("/api/messages", {
    headers: { Authorization: `Bearer ${accessToken}` },
    data: {
      id: randomUUID(),
      mailboxId: user.mailboxId,
      submitMode: "send",
      replyToId: message.messageId,
      subject: "Re: Your parking permit",
      body: "Thank you.",
    },
    failOnStatusCode: true,
  });
  const [entry] = await getInboxEntries(person);

  await acknowledgeEntry(entry!.id);

  await signIn(page, person);
  await page.getByRole("tab", { name: "Folders" }).click();
  await page.getByRole("button", { name: /^Sent/ }).click();
  await page.getByRole("button", { name: /Re: Your parking permit/ }).click();
  await expect(
    page.getByRole("button", { name: "Share receipt" }),
  ).toBeVisible();
  await expect(
    page.getByText("Received by Aarhus Kommune").filter({ visible: true }),
  ).toBeVisible();
});
