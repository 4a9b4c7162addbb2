import { mailboxKeys } from "../mailboxes/mailboxKeys";
import type { FolderSource } from "./listSource";

export const messageKeys = {
  all: (mailboxId: string) =>
    [...mailboxKeys.scope(mailboxId), "messages"] as const,
  lists: (mailboxId: string) =>
    [...messageKeys.all(mailboxId), "list"] as const,
  list: (mailboxId: string, { folder, filter }: FolderSource) =>
    [...messageKeys.lists(mailboxId), folder, filter] as const,
  searches: (mailboxId: string) =>
    [...messageKeys.all(mailboxId), "search"] as const,
  search: (mailboxId: string, query: string) =>
    [...messageKeys.searches(mailboxId), query] as const,
  details: (mailboxId: string) =>
    [...messageKeys.all(mailboxId), "detail"] as const,
  detail: (mailboxId: string, messageId: string) =>
    [...messageKeys.details(mailboxId), messageId] as const,
  upcoming: (mailboxId: string) =>
    [...messageKeys.all(mailboxId), "upcoming"] as const,
};
