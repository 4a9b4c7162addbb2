import type { ReactElement } from "react";

import { useDraftManager, useDraftState } from "../../drafts/useDraftManager";
import { AppError, ErrorBanner } from "../../errors";

const STORAGE_ERROR = new AppError("storage_failed");

/** Warns that the device could not store the latest edit. */
export function StorageNotice({
  draftId,
}: {
  draftId: string;
}): ReactElement | null {
  const { store } = useDraftManager();
  const hasWriteFailed = useDraftState(
    (state) => state.hasWriteFailed[draftId],
  );
  if (!hasWriteFailed) return null;

  return (
    <ErrorBanner
      error={STORAGE_ERROR}
      onRetry={() => store.setDraft(store.getDraft(draftId))}
    />
  );
}
