import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, StatusView } from "../../components";
import { showCompose } from "../../drafts/navigation";
import { AppError, ErrorBanner, ErrorView } from "../../errors";
import { OfflineBanner } from "../../query";
import { BodySkeleton } from "./body/BodySkeleton";
import { LegalNoticeSheet } from "./LegalNoticeSheet";
import { MessageContent } from "./MessageContent";
import { OtherMailboxView } from "./OtherMailboxView";
import type { MessageView } from "./useMessageView";

interface MessageViewContentProps {
  messageId: string;
  view: MessageView;
  onClose: () => void;
}

/** What the screen shows below the heading. */
export function MessageViewContent({
  messageId,
  view,
  onClose,
}: MessageViewContentProps): ReactElement {
  const { t } = useTranslation("messageDetail");

  switch (view.status) {
    case "loading":
      return <BodySkeleton />;
    case "failed":
      return <ErrorView error={view.error} onRetry={view.retry} />;
    case "gone":
      return <ErrorView error={new AppError("message_not_found")} />;
    case "otherMailbox":
      return <OtherMailboxView mailboxId={view.mailboxId} />;
    case "draft":
      return (
        <StatusView icon="create-outline" title={t("draft.title")}>
          <Button
            label={t("draft.open")}
            onPress={() => showCompose({ draftId: messageId })}
          />
        </StatusView>
      );
    case "consentRequired":
      return (
        <LegalNoticeSheet
          senderName={view.header.senderName}
          onConsent={view.consent}
          onCancel={onClose}
        />
      );
    case "ready":
      return (
        <>
          <OfflineBanner savedAt={view.savedAt} />
          {!!view.refreshError && (
            <ErrorBanner error={view.refreshError} onRetry={view.retry} />
          )}
          <MessageContent message={view.header} />
        </>
      );
  }
}
