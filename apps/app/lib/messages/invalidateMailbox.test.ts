import { QueryObserver } from "@tanstack/react-query";

import { MAILBOX_ID } from "../../test/mailFixtures";
import type { Mailbox } from "../api/generated/schema";
import { createQueryClient } from "../query/queryClient";
import {
  invalidateMailbox,
  invalidateMailboxesWithNewPost,
} from "./invalidateMailbox";
import { messageKeys } from "./messageKeys";

const listKey = messageKeys.list(MAILBOX_ID, {
  folder: "inbox",
  filter: "all",
});

function createMailbox(unreadCount: number): Mailbox {
  return {
    id: MAILBOX_ID,
    ownerName: "Mette Holm",
    ownerType: "self",
    accessLevel: "full",
    unreadCount,
  };
}

test.each([
  { unreadCount: 3, expected: true },
  { unreadCount: 2, expected: false },
  { unreadCount: 1, expected: false },
])(
  "a count that goes from 2 to $unreadCount invalidates the lists: $expected",
  ({ unreadCount, expected }) => {
    const queryClient = createQueryClient();
    queryClient.setQueryData(listKey, { items: [], nextPage: null });

    invalidateMailboxesWithNewPost(
      queryClient,
      [createMailbox(2)],
      [createMailbox(unreadCount)],
    );

    expect(queryClient.getQueryState(listKey)?.isInvalidated).toBe(expected);
  },
);

test("a list that is loading for the first time is fetched again", async () => {
  const queryClient = createQueryClient();
  const queryFn = jest
    .fn<Promise<string>, []>()
    .mockResolvedValueOnce("before the change")
    .mockResolvedValueOnce("after the change");
  const observer = new QueryObserver(queryClient, {
    queryKey: listKey,
    queryFn,
  });
  const unsubscribe = observer.subscribe(jest.fn());

  await invalidateMailbox(queryClient, MAILBOX_ID);
  unsubscribe();

  expect(queryClient.getQueryData(listKey)).toBe("after the change");
});
