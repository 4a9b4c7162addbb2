import { createHeader } from "../../test/mailFixtures";
import {
  getFreshItems,
  type ListData,
  mergeFirstPage,
  mergeNextPage,
} from "./listData";

function createPage(indexes: number[], nextCursor: string | null) {
  return { items: indexes.map((index) => createHeader(index)), nextCursor };
}

function getIndexes({ items }: Pick<ListData, "items">) {
  return items.map(({ id }) => Number(id.replace("message-", "")));
}

const firstPage = mergeFirstPage(undefined, createPage([2, 3], "after-3"));
const twoPages = mergeNextPage(
  firstPage,
  createPage([4, 5], "after-5"),
  "after-3",
);

test("appends the next page", () => {
  expect(getIndexes(twoPages)).toEqual([2, 3, 4, 5]);
});

test("a refresh keeps the rows of later pages, as stale rows", () => {
  const list = mergeFirstPage(twoPages, createPage([1, 2], "after-2"));

  expect(getIndexes(list)).toEqual([1, 2, 3, 4, 5]);
  expect(getIndexes({ items: getFreshItems(list) })).toEqual([1, 2]);
});

test("a page that loads again replaces its stale rows", () => {
  const refreshed = mergeFirstPage(twoPages, createPage([1, 2], "after-2"));
  const list = mergeNextPage(
    refreshed,
    createPage([2.5, 4], "after-4"),
    "after-2",
  );

  expect(getIndexes(list)).toEqual([1, 2, 2.5, 4, 5]);
});

test("a refresh drops stale rows that unknown messages may precede", () => {
  const list = mergeFirstPage(twoPages, createPage([-5, -4], "after--4"));

  expect(getIndexes(list)).toEqual([-5, -4]);
});

test("the last page removes every stale row", () => {
  expect(mergeFirstPage(twoPages, createPage([3], null))).toEqual({
    items: [createHeader(3)],
    nextPage: null,
  });
});

test("ignores a page whose cursor a refresh has replaced", () => {
  const refreshed = mergeFirstPage(firstPage, createPage([1, 2], "after-2"));

  expect(mergeNextPage(refreshed, createPage([4, 5], null), "after-3")).toBe(
    refreshed,
  );
});

test("keeps messages with the same time on both sides of a page boundary", () => {
  const { receivedAt } = createHeader(0);
  const headers = [1, 2, 3].map((index) => createHeader(index, { receivedAt }));
  const list = mergeFirstPage(undefined, {
    items: headers.slice(0, 2),
    nextCursor: "next",
  });

  const page = { items: headers.slice(2), nextCursor: null };
  expect(getIndexes(mergeNextPage(list, page, "next"))).toEqual([1, 2, 3]);
});
