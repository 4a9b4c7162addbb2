import { useEffect } from "react";

import { useAuthorities } from "../authorities/queries";
import { startDraftSync } from "./startDraftSync";
import { useDraftManager } from "./useDraftManager";
import { useSendToasts } from "./useSendToasts";

/** Synchronizes drafts and reports the outcome of sends while it is mounted. */
export function DraftSync(): null {
  const manager = useDraftManager();

  // Caches the directory before the user needs it without a connection.
  useAuthorities();
  useSendToasts(manager);
  useEffect(() => startDraftSync(manager), [manager]);

  return null;
}
