import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "../../components";
import { MailboxHeader } from "../../mailboxes/MailboxHeader";
import { FolderMessageList } from "../../messageList/FolderMessageList";
import { UpcomingCard } from "../../upcoming/UpcomingCard";
import { FailedMessageBanner } from "../drafts/FailedMessageBanner";
import { MinorBanner } from "../minor/MinorBanner";

export function InboxScreen(): ReactElement {
  const { t } = useTranslation("navigation");
  return (
    <Screen>
      <FolderMessageList
        folder="inbox"
        title={t("systemFolder.inbox")}
        header={<MailboxHeader />}
        notices={
          <>
            <FailedMessageBanner />
            <MinorBanner />
          </>
        }
        pinnedContent={<UpcomingCard />}
      />
    </Screen>
  );
}
