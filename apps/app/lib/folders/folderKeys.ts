import { mailboxKeys } from "../mailboxes/mailboxKeys";

export const folderKeys = {
  list: (mailboxId: string) =>
    [...mailboxKeys.scope(mailboxId), "folders"] as const,
};
