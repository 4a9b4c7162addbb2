import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "../../components";
import type { DraftOriginal } from "../../drafts/draft";
import { moveDraft, removeOriginal } from "../../drafts/editDraft";
import { useDraft, useDraftManager } from "../../drafts/useDraftManager";
import { useWritableMailboxes } from "../../drafts/useWritableMailboxes";
import {
  AppError,
  describeError,
  ErrorBanner,
  hasErrorCode,
} from "../../errors";
import { useAnnouncement } from "../../hooks";
import { useFormatter } from "../../i18n";
import { OfflineBanner, useIsOffline } from "../../query";
import { useCurrentUser } from "../../session";
import { OriginalNotice } from "./OriginalNotice";

interface ComposeNoticesProps {
  draftId: string;
  original: DraftOriginal | null;
  onRetry: () => void;
}

/** The banners above the form. */
export function ComposeNotices({
  draftId,
  original,
  onRetry,
}: ComposeNoticesProps): ReactElement {
  const { t } = useTranslation("compose");
  const isOffline = useIsOffline();
  const mailboxes = useWritableMailboxes();
  const { mailboxId, failure, earlierVersionSentAt } = useDraft(
    draftId,
    (draft) => ({
      mailboxId: draft.mailboxId,
      failure: draft.failure,
      earlierVersionSentAt: draft.earlierVersionSentAt,
    }),
  );

  const error = failure && new AppError(failure.code);
  const hasAccessEnded =
    hasErrorCode(error, "mailbox_not_found", "read_only_access") ||
    mailboxes?.every(({ id }) => id !== mailboxId);
  if (hasAccessEnded) return <AccessEndedNotice draftId={draftId} />;

  const isOriginalRefused = hasErrorCode(
    error,
    "message_not_found",
    "reply_not_allowed",
  );
  const isErrorShownElsewhere =
    isOffline ||
    (isOriginalRefused && !!original) ||
    !!failure?.fieldErrors.length;

  return (
    <>
      <OfflineBanner message={t("offline")} />
      {error && !isErrorShownElsewhere && (
        <ErrorBanner error={error} onRetry={onRetry} />
      )}
      {earlierVersionSentAt && (
        <AlreadySentNotice sentAt={earlierVersionSentAt} />
      )}
      {original && (
        <OriginalNotice
          draftId={draftId}
          original={original}
          refusal={isOriginalRefused ? error : null}
        />
      )}
    </>
  );
}

function AlreadySentNotice({ sentAt }: { sentAt: string }): ReactElement {
  const { t } = useTranslation("compose");
  const { formatDateTime } = useFormatter();
  const message = t("alreadySent.message", { date: formatDateTime(sentAt) });
  useAnnouncement(message);
  return (
    <Banner
      tone="primary"
      icon="information-circle-outline"
      title={t("alreadySent.title")}
      message={message}
    />
  );
}

function AccessEndedNotice({ draftId }: { draftId: string }): ReactElement {
  const { t } = useTranslation("compose");
  const manager = useDraftManager();
  const user = useCurrentUser();
  useAnnouncement(t("accessEnded.title"));

  function moveToOwnMailbox(): void {
    removeOriginal(manager, draftId);
    void moveDraft(manager, draftId, user.mailboxId);
  }

  return (
    <Banner
      tone="warning"
      icon="lock-closed-outline"
      title={t("accessEnded.title")}
      message={t("accessEnded.message")}
      supportCode={describeError(new AppError("read_only_access")).supportCode}
      action={{ label: t("accessEnded.action"), onPress: moveToOwnMailbox }}
    />
  );
}
