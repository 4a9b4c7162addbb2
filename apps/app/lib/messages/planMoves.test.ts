import { createFolder, createHeader } from "../../test/mailFixtures";
import { planMoves } from "./planMoves";

const folders = (["inbox", "sent", "custom", "trash"] as const).map((kind) =>
  createFolder(kind),
);

test.each([
  ["in", "custom-id", "custom"],
  ["in", null, "inbox"],
  ["in", "deleted-id", "inbox"],
  ["out", null, "sent"],
] as const)(
  "restores direction %s with restoreFolderId %s to %s",
  (direction, restoreFolderId, expectedKind) => {
    const header = createHeader(1, { folderId: "trash-id", direction });

    const moves = planMoves([header], folders, () => restoreFolderId);

    expect(moves).toEqual([
      { folder: createFolder(expectedKind), headers: [header] },
    ]);
  },
);

test("skips a message that is already in the target folder", () => {
  const headers = [createHeader(1), createHeader(2, { folderId: "trash-id" })];

  expect(planMoves(headers, folders, () => "trash")).toEqual([
    { folder: createFolder("trash"), headers: [headers[0]] },
  ]);
});
