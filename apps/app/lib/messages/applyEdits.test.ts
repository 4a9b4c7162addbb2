import { createHeader, MAILBOX_ID } from "../../test/mailFixtures";
import { applyEditsToFolderList } from "./applyEdits";
import { createEdits } from "./messageChange";

const flagEdits = createEdits({
  kind: "flag",
  mailboxId: MAILBOX_ID,
  headers: [createHeader(1)],
  flagged: true,
});

function applyFlagToEmptyList(filter: string) {
  return applyEditsToFolderList({ items: [], nextPage: null }, flagEdits, {
    folderId: "inbox-id",
    filter,
  }).items;
}

test("a pending flag adds its message to the Flagged list", () => {
  expect(applyFlagToEmptyList("flagged")).toHaveLength(1);
});

test("a pending flag does not return a message to a folder that it has left", () => {
  expect(applyFlagToEmptyList("all")).toEqual([]);
});
