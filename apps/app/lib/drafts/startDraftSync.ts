import { AppError } from "../errors/AppError";
import type { Unsubscribe } from "../platform/subscription";
import type { DraftManager } from "./draftManager";
import { refreshDrafts } from "./refreshDrafts";
import { settleSend } from "./sendDraft";
import { syncDraft } from "./syncDraft";

async function syncAllDrafts(manager: DraftManager): Promise<void> {
  await Promise.all([
    refreshDrafts(manager),
    ...manager.store.listDrafts().map(({ id }) => syncDraft(manager, id)),
  ]);
}

/** Synchronizes now, on reconnect and on resume. It never sends a draft. */
export function startDraftSync(manager: DraftManager): Unsubscribe {
  // A stored "sending" status means that the process ended during the send.
  for (const { id, status } of manager.store.listDrafts()) {
    if (status === "sending") {
      void settleSend(manager, id, new AppError("send_interrupted"));
    }
  }
  void syncAllDrafts(manager);

  const stopOnReconnect = manager.connectivity.subscribe(
    () => void syncAllDrafts(manager),
  );
  const stopOnResume = manager.services.appState.subscribe((status) => {
    if (status === "active") void syncAllDrafts(manager);
  });

  return () => {
    stopOnReconnect();
    stopOnResume();
    for (const timer of manager.saveTimers.values()) clearTimeout(timer);
  };
}
