import { createFolder, createHeader } from "../../test/mailFixtures";
import { getMoveTargets } from "./getMoveTargets";

const FOLDERS = ["inbox", "sent", "archive", "trash", "custom"].map((kind) =>
  createFolder(kind),
);
const createReceivedHeader = (kind) =>
  createHeader(0, { folderId: `${kind}-id` });
const createSentHeader = (kind) =>
  createHeader(1, { folderId: `${kind}-id`, direction: "out" });

test.each([
  [
    "a letter in the Inbox",
    [createReceivedHeader("inbox")],
    ["archive", "custom"],
  ],
  [
    "an archived sent message",
    [createSentHeader("archive")],
    ["sent", "custom"],
  ],
  [
    "a mixed selection",
    [createReceivedHeader("inbox"), createSentHeader("archive")],
    ["inbox", "archive", "custom"],
  ],
])("offers the folders that suit %s", (_name, messages, expected) => {
  expect(getMoveTargets(FOLDERS, messages).map(({ kind }) => kind)).toEqual(
    expected,
  );
});
