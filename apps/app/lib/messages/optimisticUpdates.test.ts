import {
  createFolder,
  createHeader,
  MAILBOX_ID,
} from "../../test/mailFixtures";
import type { Folder, Mailbox, MessageHeader } from "../api/generated/schema";
import { folderKeys } from "../folders/folderKeys";
import { mailboxKeys } from "../mailboxes/mailboxKeys";
import { createQueryClient } from "../query/queryClient";
import type { ListData } from "./listData";
import type { MessageFilter } from "./listSource";
import { messageKeys } from "./messageKeys";
import { createOptimisticUpdates } from "./optimisticUpdates";
import { keepEditedCounts } from "./unreadCounts";

const first = createHeader(1);
const second = createHeader(2);
const base = {
  mailboxId: MAILBOX_ID,
  headers: [first],
  changedAt: "2027-01-10T10:00:00.000Z",
};
const openChange = { ...base, kind: "open" } as const;
const flagChange = { ...base, kind: "flag", flagged: true } as const;
const trashChange = {
  ...base,
  kind: "move",
  folder: createFolder("trash"),
} as const;

function setUp() {
  const queryClient = createQueryClient();
  const getListKey = (folder: string, filter: MessageFilter = "all") =>
    messageKeys.list(MAILBOX_ID, { folder, filter });
  const setList = (queryKey: readonly string[], items: MessageHeader[]) =>
    queryClient.setQueryData(
      queryKey,
      { items, nextPage: null },
      { updatedAt: 1 },
    );
  const detailKey = messageKeys.detail(MAILBOX_ID, first.id);

  setList(getListKey("inbox"), [first, second]);
  setList(getListKey("inbox", "unread"), [first, second]);
  setList(getListKey("inbox", "flagged"), []);
  setList(getListKey("trash"), []);
  setList(messageKeys.search(MAILBOX_ID, "subject"), [first]);
  queryClient.setQueryData(detailKey, first);
  queryClient.setQueryData(mailboxKeys.list, [
    { id: MAILBOX_ID, unreadCount: 2 },
  ]);
  queryClient.setQueryData(folderKeys.list(MAILBOX_ID), [
    createFolder("inbox", 2),
    createFolder("archive"),
    createFolder("trash"),
  ]);

  return {
    queryClient,
    updates: createOptimisticUpdates(queryClient),
    getListKey,
    getRows: (folder: string, filter?: MessageFilter) =>
      queryClient.getQueryData<ListData>(getListKey(folder, filter))?.items,
    getDetail: () => queryClient.getQueryData<MessageHeader>(detailKey),
    getAllData: () => queryClient.getQueriesData({}),
    getCounts: () =>
      [mailboxKeys.list, folderKeys.list(MAILBOX_ID)].map((queryKey) =>
        queryClient
          .getQueryData<(Mailbox | Folder)[]>(queryKey)
          ?.map(({ unreadCount }) => unreadCount),
      ),
  };
}

test("a flag reaches every list and the detail synchronously", () => {
  const { updates, queryClient, getRows, getDetail } = setUp();
  const flagged = { ...first, flagged: true };

  updates.beginUpdate(flagChange);

  expect(getRows("inbox")).toEqual([flagged, second]);
  expect(getRows("inbox", "flagged")).toEqual([flagged]);
  expect(getDetail()).toEqual(flagged);
  expect(
    queryClient.getQueryData(messageKeys.search(MAILBOX_ID, "subject")),
  ).toMatchObject({ items: [flagged] });
});

test("opening lowers the mailbox's and the folder's count by 1, once", () => {
  const { updates, getCounts } = setUp();

  updates.beginUpdate(openChange);
  updates.beginUpdate(openChange);

  expect(getCounts()).toEqual([[1], [1, 0, 0]]);
});

test("moving carries the unread count to the target folder", () => {
  const { updates, getCounts } = setUp();

  updates.beginUpdate({ ...trashChange, folder: createFolder("archive") });

  expect(getCounts()).toEqual([[2], [1, 1, 0]]);
});

test("a trashed message moves to the Trash list and is not counted", () => {
  const { updates, getRows, getCounts } = setUp();

  updates.beginUpdate(trashChange);

  expect(getRows("inbox")).toEqual([second]);
  expect(getRows("trash")).toMatchObject([
    { id: first.id, restoreFolderId: "inbox-id" },
  ]);
  expect(getCounts()).toEqual([[1], [1, 0, 0]]);
});

test.each([openChange, flagChange, trashChange])(
  "rolling back $kind restores every query",
  (change) => {
    const { updates, getAllData } = setUp();
    const expectedData = getAllData();

    updates.beginUpdate(change).rollBackUpdate();

    expect(getAllData()).toEqual(expectedData);
  },
);

test("rolling back a purge returns the row to Trash", () => {
  const { updates, getRows } = setUp();
  updates.beginUpdate(trashChange).commitUpdate();
  const headers = getRows("trash") ?? [];

  const update = updates.beginUpdate({ ...base, kind: "purge", headers });
  expect(getRows("trash")).toEqual([]);
  update.rollBackUpdate();

  expect(getRows("trash")).toEqual(headers);
});

test("a rollback leaves another pending change of the message", () => {
  const { updates, getDetail } = setUp();
  const flagUpdate = updates.beginUpdate(flagChange);
  updates.beginUpdate(openChange);

  flagUpdate.rollBackUpdate();

  expect(getDetail()).toMatchObject({
    flagged: false,
    openedAt: base.changedAt,
  });
});

test("two refused toggles return to the state before the first", () => {
  const { updates, getDetail } = setUp();
  const flagUpdate = updates.beginUpdate(flagChange);
  const headers = [{ ...first, flagged: true }];
  const unflagUpdate = updates.beginUpdate({
    ...flagChange,
    headers,
    flagged: false,
  });

  flagUpdate.rollBackUpdate();
  unflagUpdate.rollBackUpdate();

  expect(getDetail()?.flagged).toBe(false);
});

test("a request reports a change that was committed while it ran", async () => {
  const { updates } = setUp();

  const { edits } = await updates.trackRequest(async () =>
    updates.beginUpdate(flagChange).commitUpdate(),
  );

  expect(edits).toMatchObject([{ patch: { flagged: true } }]);
});

test("a request does not report a change that was rolled back", async () => {
  const { updates } = setUp();
  const update = updates.beginUpdate(flagChange);

  const { edits } = await updates.trackRequest(async () =>
    update.rollBackUpdate(),
  );

  expect(edits).toEqual([]);
});

test("a fetched count does not revert a pending opened mark", async () => {
  const { updates } = setUp();
  updates.beginUpdate(openChange);

  const { response, edits } = await updates.trackRequest(async () => [
    createFolder("inbox", 2),
  ]);

  expect(keepEditedCounts(response, [createFolder("inbox", 1)], edits)).toEqual(
    [createFolder("inbox", 1)],
  );
});

describe("after another device changed a message whose detail is cached", () => {
  function setUpWithNewerRow(changes: Partial<MessageHeader>) {
    const context = setUp();
    const header = { ...first, ...changes };
    context.queryClient.setQueryData(
      messageKeys.search(MAILBOX_ID, "subject"),
      { items: [header], nextPage: null },
      { updatedAt: Date.now() + 1000 },
    );
    return { ...context, headers: [header] };
  }

  test("deleting the opened message leaves the unread counts", () => {
    const { updates, headers, getCounts } = setUpWithNewerRow({
      openedAt: base.changedAt,
    });

    updates.beginUpdate({ ...trashChange, headers });

    expect(getCounts()).toEqual([[2], [2, 0, 0]]);
  });

  test("flagging the moved message does not list it in its old folder", () => {
    const { updates, headers, getRows, queryClient, getListKey } =
      setUpWithNewerRow({ folderId: "archive-id" });
    queryClient.setQueryData(getListKey("inbox"), {
      items: [second],
      nextPage: null,
    });

    updates.beginUpdate({ ...flagChange, headers });

    expect(getRows("inbox")).toEqual([second]);
    expect(getRows("inbox", "flagged")).toEqual([]);
  });
});
