import { useMutation } from "@tanstack/react-query";

import { toAppError, useErrorToast } from "../errors";

/** Wraps `share` so that it ignores a second tap and shows a failure. */
export function useShareAction(share: () => Promise<void>): () => void {
  const showError = useErrorToast();
  const mutation = useMutation({
    mutationFn: share,
    onError(error): void {
      showError(toAppError(error, "share_failed"), () => mutation.mutate());
    },
  });

  return () => {
    if (!mutation.isPending) mutation.mutate();
  };
}
