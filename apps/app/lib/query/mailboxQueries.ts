import type { QueryClient } from "@tanstack/react-query";

function hasMailboxId(data: unknown, mailboxId: string): boolean {
  return (
    typeof data === "object" &&
    data !== null &&
    "mailboxId" in data &&
    data.mailboxId === mailboxId
  );
}

/** Removes a mailbox's cached data from memory and from the device. */
export function removeMailboxQueries(
  queryClient: QueryClient,
  mailboxId: string,
): void {
  queryClient.removeQueries({
    predicate: ({ queryKey, state }) =>
      queryKey.includes(mailboxId) || hasMailboxId(state.data, mailboxId),
  });
}
