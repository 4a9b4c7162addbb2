import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useErrorToast } from "../errors";
import type { MessageListState } from "../messages/useMessageList";
import { useServices } from "../platform/ServicesProvider";

export interface Refresh {
  isRefreshing: boolean;
  startRefresh(): void;
}

/** A refresh that the user asks for, which reports its outcome. */
export function useRefresh(list: MessageListState): Refresh {
  const { t } = useTranslation("messageList");
  const { screenReader } = useServices();
  const showError = useErrorToast();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh(): void {
    setIsRefreshing(true);
    list
      .refreshList()
      .then(() => screenReader.announceMessage(t("refreshed")))
      .catch((error: unknown) => showError(error, startRefresh))
      .finally(() => setIsRefreshing(false));
  }

  return { isRefreshing, startRefresh };
}
