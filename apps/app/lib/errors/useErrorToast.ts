import { useCallback } from "react";

import { useToast } from "../components";
import { useServices } from "../platform/ServicesProvider";
import { hasErrorCode } from "./AppError";
import { describeError } from "./describeError";
import { reportError } from "./reportError";
import { useNextStep } from "./useNextStep";

type ShowError = (error: unknown, onRetry?: () => void) => void;

/** Returns a function that shows a failed action's error as a toast. */
export function useErrorToast(): ShowError {
  const { crashReporter } = useServices();
  const { showToast } = useToast();
  const getNextStep = useNextStep();

  return useCallback(
    (error, onRetry) => {
      if (hasErrorCode(error, "cancelled")) return;
      reportError(crashReporter, error);
      const { title, supportCode, icon } = describeError(error);
      const action = getNextStep(error, onRetry);
      showToast({ message: title, supportCode, icon, action });
    },
    [crashReporter, showToast, getNextStep],
  );
}
