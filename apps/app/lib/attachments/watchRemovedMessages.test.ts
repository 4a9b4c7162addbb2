import { createHeader, MAILBOX_ID } from "../../test/mailFixtures";
import { AppError } from "../errors/AppError";
import { messageKeys } from "../messages/messageKeys";
import { createQueryClient } from "../query/queryClient";
import { watchRemovedMessages } from "./watchRemovedMessages";

const message = createHeader(1);
const queryKey = messageKeys.detail(MAILBOX_ID, message.id);

function setUp() {
  const queryClient = createQueryClient();
  const onRemoved = jest.fn();
  queryClient.setQueryData(queryKey, message);
  watchRemovedMessages(queryClient, onRemoved);
  const failFetch = (code, key = queryKey) =>
    queryClient.prefetchQuery({
      queryKey: key,
      staleTime: 0,
      queryFn: () => Promise.reject(new AppError(code)),
    });
  return { queryClient, onRemoved, failFetch };
}

test("reports a message that leaves the cache", () => {
  const { queryClient, onRemoved } = setUp();
  queryClient.removeQueries({ queryKey });
  expect(onRemoved.mock.calls).toEqual([[MAILBOX_ID, message.id]]);
});

test("reports a message that the server has purged", async () => {
  const { onRemoved, failFetch } = setUp();
  await failFetch("message_not_found");
  expect(onRemoved.mock.calls).toEqual([[MAILBOX_ID, message.id]]);
});

test("ignores a failed connection", async () => {
  const { onRemoved, failFetch } = setUp();
  await failFetch("no_connection");
  expect(onRemoved).not.toHaveBeenCalled();
});

test("ignores an id that only a link has named", async () => {
  const { onRemoved, failFetch } = setUp();
  await failFetch("message_not_found", messageKeys.detail(MAILBOX_ID, "../.."));
  expect(onRemoved).not.toHaveBeenCalled();
});
