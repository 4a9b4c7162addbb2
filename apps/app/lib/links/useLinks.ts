import { useMemo } from "react";

import { toAppError, useErrorToast } from "../errors";
import { useServices } from "../platform/ServicesProvider";

interface LinkActions {
  openUrl(url: string): void;
  openSystemSettings(): void;
}

/** Each action leaves the app, and shows a failure as a toast. */
export function useLinks(): LinkActions {
  const { links } = useServices();
  const showError = useErrorToast();

  return useMemo(() => {
    function showFailure(error: unknown): void {
      showError(toAppError(error, "link_failed"));
    }

    return {
      openUrl: (url) => void links.openUrl(url).catch(showFailure),
      openSystemSettings: () =>
        void links.openSystemSettings().catch(showFailure),
    };
  }, [links, showError]);
}
