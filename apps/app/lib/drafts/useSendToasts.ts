import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useToast } from "../components";
import { ERROR_TABLE } from "../errors/errorTable";
import { useMailboxControls } from "../mailboxes/useMailboxControls";
import type { DraftManager } from "./draftManager";
import { showCompose } from "./navigation";

/** Reports the outcome of a send on whichever screen the user has moved to. */
export function useSendToasts({ events, openDraftIds }: DraftManager): void {
  const { t } = useTranslation("compose");
  const { showToast } = useToast();
  const { switchMailbox } = useMailboxControls();

  useEffect(
    () =>
      events.subscribe(({ type, draft }) => {
        if (type === "sent") {
          showToast({ message: t("toast.sent") });
          return;
        }
        // An open form shows the other outcomes itself.
        if (openDraftIds.has(draft.id)) return;
        showToast({
          message: t(`toast.${type}`),
          icon: "alert-circle-outline",
          supportCode:
            ERROR_TABLE[draft.failure?.code ?? "message_already_sent"]
              .supportCode,
          action: {
            label: t("toast.open"),
            onPress() {
              // The form reads the original from the active mailbox.
              switchMailbox(draft.mailboxId);
              showCompose({ draftId: draft.id });
            },
          },
        });
      }),
    [events, openDraftIds, showToast, switchMailbox, t],
  );
}
