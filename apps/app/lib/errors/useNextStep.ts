import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import type { LabelledAction } from "../components/labelledAction";
import { useSession } from "../session/SessionProvider";
import { useOpenSupport } from "../support/supportContext";
import { describeError } from "./describeError";

type GetNextStep = (error: unknown, onRetry?: () => void) => LabelledAction;

/** Returns a function that gives the action to offer beside an error. */
export function useNextStep(): GetNextStep {
  const { t } = useTranslation(["session", "common"]);
  const session = useSession();
  const openSupport = useOpenSupport();

  return useCallback(
    (error, onRetry) => {
      const { nextStep, supportCode } = describeError(error);
      if (nextStep === "retry" && onRetry) {
        return { label: t("common:tryAgain"), onPress: () => onRetry() };
      }
      if (nextStep === "signIn") {
        return {
          label: t("signInAgain"),
          onPress: () => void session.expireSession(),
        };
      }
      return {
        label: t("support.contact"),
        onPress: () => openSupport(supportCode),
      };
    },
    [t, session, openSupport],
  );
}
