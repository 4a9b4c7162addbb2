import type { Mailbox } from "../../api/generated/schema";
import { groupMailboxes } from "./groupMailboxes";

function createMailbox(
  ownerType: Mailbox["ownerType"],
  ownerName: string,
): Mailbox {
  return {
    id: ownerName,
    ownerType,
    ownerName,
    accessLevel: "full",
    unreadCount: 0,
  };
}

const mailboxes = [
  createMailbox("self", "Mette Holm"),
  ...Array.from({ length: 498 }, (_, index) =>
    createMailbox("organisation", `Firma ${index}`),
  ),
  createMailbox("delegated", "Søren Ågård"),
];

test("lists people before companies, up to the limit", () => {
  const { groups, remainingCount } = groupMailboxes(mailboxes, "", 5);

  expect(
    groups.map((group) => [group.ownerType, group.mailboxes.length]),
  ).toEqual([
    ["self", 1],
    ["delegated", 1],
    ["organisation", 3],
  ]);
  expect(remainingCount).toBe(495);
});

test("finds a name by folded words in any order", () => {
  const { groups } = groupMailboxes(mailboxes, " AAGAARD soeren ", 5);

  expect(groups).toEqual([
    { ownerType: "delegated", mailboxes: [mailboxes.at(-1)] },
  ]);
});
