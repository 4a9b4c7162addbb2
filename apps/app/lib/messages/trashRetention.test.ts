import { createHeader, MAILBOX_ID } from "../../test/mailFixtures";
import { mailboxKeys } from "../mailboxes/mailboxKeys";
import { createQueryClient } from "../query/queryClient";
import { messageKeys } from "./messageKeys";
import { removeExpiredTrash } from "./trashRetention";

const NOW = Date.parse("2027-01-31T12:00:00Z");

test.each([
  { trashedAt: "2027-01-01T12:00:00Z", expected: "removed" },
  { trashedAt: "2027-01-01T12:00:01Z", expected: "kept" },
  { trashedAt: null, expected: "kept" },
])(
  "a message trashed at $trashedAt is $expected",
  ({ trashedAt, expected }) => {
    const queryClient = createQueryClient();
    const message = createHeader(1, { trashedAt });
    const queryKey = messageKeys.detail(MAILBOX_ID, message.id);
    queryClient.setQueryData(mailboxKeys.list, [{ id: MAILBOX_ID }]);
    queryClient.setQueryData(queryKey, message);

    removeExpiredTrash(queryClient, NOW);

    expect(queryClient.getQueryData(queryKey) ? "kept" : "removed").toBe(
      expected,
    );
  },
);
