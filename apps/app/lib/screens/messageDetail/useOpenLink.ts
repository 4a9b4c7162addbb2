import { useCallback } from "react";

import { toAppError, useErrorToast } from "../../errors";
import { useServices } from "../../platform/ServicesProvider";

/** Returns a function that opens a URL in the browser and shows a failure. */
export function useOpenLink(): (url: string) => void {
  const { links } = useServices();
  const showError = useErrorToast();

  return useCallback(
    (url) => {
      links
        .openUrl(url)
        .catch((error: unknown) => showError(toAppError(error, "link_failed")));
    },
    [links, showError],
  );
}
