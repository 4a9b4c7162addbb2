import type { Mailbox } from "../api/generated/schema";
import { reportError } from "../errors/reportError";
import { useMessageSync } from "../messages/useMessageSync";
import { useServices } from "../platform/ServicesProvider";
import { removeMailboxQueries } from "../query";
import { updateQueryData } from "../query/updateQueryData";
import { useUserScope } from "../session";
import { deleteDirectoryData } from "../storage/deleteDirectoryData";
import { getMailboxDirectory } from "./getMailboxDirectory";
import { mailboxKeys } from "./mailboxKeys";

/** Returns a function that deletes what this device holds from a mailbox. */
export function useDeleteMailboxData(): (mailboxId: string) => void {
  const { queryClient, storage } = useUserScope();
  const { files, crashReporter } = useServices();
  const { queue } = useMessageSync();

  return (mailboxId) => {
    removeMailboxQueries(queryClient, mailboxId);
    updateQueryData<Mailbox[]>(queryClient, mailboxKeys.list, (mailboxes) =>
      mailboxes.filter(({ id }) => id !== mailboxId),
    );
    queue.discardMailbox(mailboxId);
    deleteDirectoryData(files, storage, getMailboxDirectory(mailboxId)).catch(
      (error: unknown) => reportError(crashReporter, error),
    );
  };
}
