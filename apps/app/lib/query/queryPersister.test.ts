import { QueryObserver } from "@tanstack/react-query";

import { createFakeServices } from "../../../../dev/services/createFakeServices";
import type { KeyValueStore } from "../platform/cacheStorage";
import { removeMailboxQueries } from "./mailboxQueries";
import { createQueryClient, TRANSIENT_QUERY_OPTIONS } from "./queryClient";
import { startQueryPersister } from "./queryPersister";
import type { QueryStoreLimits } from "./queryStore";

const TWO_ENTRIES = { maxEntryCount: 2, maxCharacterCount: 1000 };
let storage: KeyValueStore;

beforeEach(() => {
  jest.useFakeTimers();
  const { cacheStorage } = createFakeServices({ apiUrl: "" }).services;
  storage = cacheStorage.openEncryptedStore("key");
});
afterEach(() => void jest.useRealTimers());

function startCache(limits?: QueryStoreLimits) {
  const client = createQueryClient();
  const persister = startQueryPersister(client, storage, jest.fn(), limits);
  const observeQuery = (queryKey: string[]) =>
    new QueryObserver(client, { queryKey, enabled: false }).subscribe(() => {});
  return { client, observeQuery, ...persister };
}

function getRestoredKeys() {
  const queries = startCache().client.getQueryCache().getAll();
  return queries.map(({ queryKey }) => queryKey.join("/")).sort();
}

test("2,000 headers and 200 bodies survive a restart", () => {
  const { client, stopPersisting } = startCache();
  const headers = Array.from({ length: 2000 }, (_value, id) => ({
    id,
    fields: "h".repeat(1000),
  }));
  const body = "b".repeat(40_000);
  client.setQueryData(["list"], headers);
  for (let id = 0; id < 200; id += 1) client.setQueryData(["detail", id], body);
  stopPersisting();

  const restored = startCache().client;

  expect(restored.getQueryData(["list"])).toEqual(headers);
  const details = restored.getQueriesData({ queryKey: ["detail"] });
  expect(details.filter(([, data]) => data === body)).toHaveLength(200);
});

test("stores a change without an explicit flush", () => {
  startCache().client.setQueryData(["list"], "rows");

  jest.runOnlyPendingTimers();

  expect(getRestoredKeys()).toEqual(["list"]);
});

test("restores data as stale, with the time that it was fetched", () => {
  const { client, stopPersisting } = startCache();
  const updatedAt = Date.now() - 1000;
  client.setQueryData(["list"], "rows", { updatedAt });
  stopPersisting();

  expect(startCache().client.getQueryState(["list"])).toMatchObject({
    dataUpdatedAt: updatedAt,
    isInvalidated: true,
  });
});

test("keeps data whose refetch failed", async () => {
  const { client, stopPersisting } = startCache();
  client.setQueryData(["list"], "rows");
  const queryFn = () => Promise.reject(new Error());
  await client.prefetchQuery({ queryKey: ["list"], queryFn, staleTime: 0 });
  stopPersisting();

  expect(startCache().client.getQueryData(["list"])).toBe("rows");
});

test("rewrites only the query that changed", () => {
  const { client, flushChanges } = startCache();
  client.setQueryData(["first"], "unchanged text");
  flushChanges();
  const setItem = jest.spyOn(storage, "setItem");

  client.setQueryData(["second"], "new text");
  flushChanges();

  expect(JSON.stringify(setItem.mock.calls)).not.toContain("unchanged text");
});

test("does not store a transient query", async () => {
  const { client, stopPersisting } = startCache();
  await client.prefetchQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: ["search"],
    queryFn: () => "results",
  });
  stopPersisting();

  expect(getRestoredKeys()).toEqual([]);
});

test("evicts the least recently used entry, also across a restart", () => {
  const before = startCache(TWO_ENTRIES);
  before.client.setQueryData(["a"], "text");
  before.client.setQueryData(["b"], "text");
  before.flushChanges();
  before.observeQuery(["a"])();
  before.stopPersisting();

  const after = startCache(TWO_ENTRIES);
  after.client.setQueryData(["c"], "text");
  after.stopPersisting();

  expect(getRestoredKeys()).toEqual(["a", "c"]);
});

test("never evicts a query that is on screen", () => {
  const { client, observeQuery, stopPersisting } = startCache(TWO_ENTRIES);
  observeQuery(["a"]);
  for (const key of ["a", "b", "c"]) client.setQueryData([key], "text");
  stopPersisting();

  expect(getRestoredKeys()).toEqual(["a", "c"]);
});

test("one oversized entry does not evict the others", () => {
  const { client, stopPersisting } = startCache(TWO_ENTRIES);
  client.setQueryData(["a"], "text");
  client.setQueryData(["b"], "x".repeat(2000));
  stopPersisting();

  expect(getRestoredKeys()).toEqual(["a"]);
});

test("a damaged entry costs only that entry", () => {
  const { client, stopPersisting } = startCache();
  client.setQueryData(["a"], "text");
  stopPersisting();
  storage.setItem('query:["b"]', '{"queryKey":["b"],"da');

  expect(getRestoredKeys()).toEqual(["a"]);
});

test("removing a mailbox deletes its queries and no others", () => {
  const { client, flushChanges } = startCache();
  client.setQueryData(["mailbox", "revoked", "list"], "rows");
  client.setQueryData(["message"], { mailboxId: "revoked" });
  client.setQueryData(["mailbox", "own", "list"], "rows");
  flushChanges();

  removeMailboxQueries(client, "revoked");

  expect(getRestoredKeys()).toEqual(["mailbox/own/list"]);
});
