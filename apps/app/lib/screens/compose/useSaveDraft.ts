import { useTranslation } from "react-i18next";

import { useToast } from "../../components";
import { isPristine } from "../../drafts/draft";
import { editDraft } from "../../drafts/editDraft";
import { syncDraft } from "../../drafts/syncDraft";
import { useDraftManager } from "../../drafts/useDraftManager";
import { AppError, useErrorToast } from "../../errors";

/** Saves without the usual pause, and says where the draft is saved. */
export function useSaveDraft(draftId: string): () => void {
  const { t } = useTranslation("compose");
  const { showToast } = useToast();
  const showError = useErrorToast();
  const manager = useDraftManager();

  return () => {
    if (isPristine(manager.store.getDraft(draftId))) {
      editDraft(manager, draftId, {});
    }
    void syncDraft(manager, draftId);
    const { hasWriteFailed } = manager.store.state.getState();
    if (hasWriteFailed[draftId]) {
      return showError(new AppError("storage_failed"));
    }

    const isOffline = manager.connectivity.isOffline();
    showToast({
      message: t(isOffline ? "toast.savedOnDevice" : "toast.saved"),
    });
  };
}
