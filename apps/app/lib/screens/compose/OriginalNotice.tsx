import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "../../components";
import type { DraftOriginal } from "../../drafts/draft";
import { useDraftManager } from "../../drafts/DraftsProvider";
import { removeOriginal } from "../../drafts/editDraft";
import { hasErrorCode } from "../../errors";
import { useAnnouncement } from "../../hooks";
import { useMessage, useMessageHeader } from "../../messages/queries";
import { DeadlineBanner } from "../messageDetail/DeadlineBanner";

interface OriginalNoticeProps {
  draftId: string;
  original: DraftOriginal;
  /** The server refused a send because of the original. */
  isRefused: boolean;
}

/** Says that the original is gone, or else shows its reply deadline. */
export function OriginalNotice({
  draftId,
  original,
  isRefused,
}: OriginalNoticeProps): ReactElement | null {
  const { t } = useTranslation("compose");
  const manager = useDraftManager();
  const { error } = useMessage(original.messageId);
  const header = useMessageHeader(original.messageId);
  const isGone = isRefused || hasErrorCode(error, "message_not_found");
  useAnnouncement(isGone ? t("originalGone.title") : undefined);

  if (isGone) {
    return (
      <Banner
        tone="warning"
        icon="alert-circle-outline"
        title={t("originalGone.title")}
        message={t("originalGone.message")}
        action={{
          label: t("originalGone.action"),
          onPress: () => removeOriginal(manager, draftId),
        }}
      />
    );
  }

  if (original.kind !== "reply" || !header) return null;
  return <DeadlineBanner header={header} />;
}
