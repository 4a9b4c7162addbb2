import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "../../components";
import type { DraftOriginal } from "../../drafts/draft";
import { removeOriginal } from "../../drafts/editDraft";
import { useDraftManager } from "../../drafts/useDraftManager";
import { type AppError, describeError, hasErrorCode } from "../../errors";
import { useAnnouncement } from "../../hooks";
import { useMessage, useMessageHeader } from "../../messages/queries";
import { DeadlineBanner } from "../messageDetail/DeadlineBanner";

interface OriginalNoticeProps {
  draftId: string;
  original: DraftOriginal;
  /** Set if the server refused a send because of the original. */
  refusal: AppError | null;
}

/** Says that the original is gone, or else shows its reply deadline. */
export function OriginalNotice({
  draftId,
  original,
  refusal,
}: OriginalNoticeProps): ReactElement | null {
  const { t } = useTranslation("compose");
  const manager = useDraftManager();
  const { error } = useMessage(original.messageId);
  const header = useMessageHeader(original.messageId);
  const isGone = !!refusal || hasErrorCode(error, "message_not_found");
  useAnnouncement(isGone ? t("originalGone.title") : undefined);

  if (isGone) {
    return (
      <Banner
        tone="warning"
        icon="alert-circle-outline"
        title={t("originalGone.title")}
        message={t("originalGone.message")}
        supportCode={describeError(refusal ?? error).supportCode}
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
