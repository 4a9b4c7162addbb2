import { useLocalDraftIds, useServerOnlyDrafts } from "./useUnsentDrafts";

/** The active mailbox's drafts and failed messages, from any device. */
export function useUnsentCount(): number {
  const localDraftIds = useLocalDraftIds();
  const serverOnlyDrafts = useServerOnlyDrafts();
  return localDraftIds.length + serverOnlyDrafts.length;
}
