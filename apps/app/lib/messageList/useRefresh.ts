import { useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";

import { useErrorToast } from "../errors";
import type { MessageListState } from "../messages/useMessageList";

export interface Refresh {
  isRefreshing: boolean;
  startRefresh(): void;
}

/** A refresh that the user asks for, which reports its outcome. */
export function useRefresh(list: MessageListState): Refresh {
  const { t } = useTranslation("messageList");
  const showError = useErrorToast();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh(): void {
    setIsRefreshing(true);
    list
      .refresh()
      .then(() => AccessibilityInfo.announceForAccessibility(t("refreshed")))
      .catch((error: unknown) => showError(error, startRefresh))
      .finally(() => setIsRefreshing(false));
  }

  return { isRefreshing, startRefresh };
}
