import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "../../components";
import { SENT_FOLDER_ROUTE } from "../../drafts/navigation";
import { useFailedMailboxIds } from "../../drafts/useUnsentDrafts";
import { useActiveMailboxId } from "../../mailboxes/useActiveMailbox";
import { useMailboxControls } from "../../mailboxes/useMailboxControls";

/** Shows in every Inbox, because a send can fail after a mailbox switch. */
export function FailedMessageBanner(): ReactElement | null {
  const { t } = useTranslation("compose");
  const { switchMailbox } = useMailboxControls();
  const activeMailboxId = useActiveMailboxId();
  const mailboxIds = useFailedMailboxIds();
  if (mailboxIds.length === 0) return null;

  function showSentFolder(): void {
    if (mailboxIds[0] && !mailboxIds.includes(activeMailboxId)) {
      switchMailbox(mailboxIds[0]);
    }
    router.navigate(SENT_FOLDER_ROUTE, { withAnchor: true });
  }

  return (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      title={t("unsent.banner", { count: mailboxIds.length })}
      message={t("unsent.bannerAction")}
      onPress={showSentFolder}
    />
  );
}
