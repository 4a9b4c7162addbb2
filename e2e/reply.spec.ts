import { AUTHORITIES } from "../dev/seed/authorities";
import { deliverMemo, getInboxEntries } from "./support/authority";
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
